import prettyBytes from 'pretty-bytes';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@components/Button';
import { InlineError } from '@components/InlineError';
import { PackProgress } from '@components/PackProgress';
import { SecondaryText } from '@components/Typography';
import { useIsOnline } from '@hooks/useIsOnline';
import { usePackDownload, useRegistryHost } from '@hooks/useLanguagePacks';
import { isTaskActive } from '@services/tasks/taskQueue';
import { TYPICAL_PACK_SIZE_BYTES } from '@services/translation/installPack';
import { getPackId, type LanguagePair } from '@services/translation/languages';
import { describeError } from '@strings/describeError';
import { formatLanguagePair } from '@strings/languageLabels';
import { getMessage } from '@strings/messages';

/** Offers each pack for download. The parent sets the gap between the elements. */
export function MissingPacks({ packs }: { packs: LanguagePair[] }): ReactNode {
  const isOnline = useIsOnline();
  if (packs.length > 0 && !isOnline) {
    return (
      <InlineError
        title={getMessage('translation.offline')}
        message={packs.map(formatLanguagePair).join(', ')}
      />
    );
  }
  return packs.map(pack => <PackOffer key={getPackId(pack)} pack={pack} />);
}

function PackOffer({ pack }: { pack: LanguagePair }): ReactElement {
  const host = useRegistryHost();
  const { task, startDownload } = usePackDownload(pack);
  if (task && isTaskActive(task)) {
    return <PackProgress task={task} />;
  }
  if (task?.status === 'failed') {
    return <InlineError {...describeError(task.error)} onRetry={startDownload} />;
  }
  return (
    <>
      <SecondaryText>
        {getMessage('translation.offer', {
          host,
          pack: formatLanguagePair(pack),
          size: prettyBytes(TYPICAL_PACK_SIZE_BYTES),
        })}
      </SecondaryText>
      <Button
        variant="filled"
        icon="download-outline"
        label={getMessage('translation.downloadPack')}
        onPress={startDownload}
      />
    </>
  );
}
