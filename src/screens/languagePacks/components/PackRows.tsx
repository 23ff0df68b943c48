import prettyBytes from 'pretty-bytes';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '@components/ConfirmDialog';
import { Icon } from '@components/Icon';
import { IconAction } from '@components/IconAction';
import { InlineError } from '@components/InlineError';
import { ListRow } from '@components/ListRow';
import { PackProgress } from '@components/PackProgress';
import { usePackDownload } from '@hooks/useLanguagePacks';
import { useServiceMutation } from '@hooks/useServiceMutation';
import { isTaskActive } from '@services/tasks/taskQueue';
import { deletePack, type InstalledPack } from '@services/translation/installedPacks';
import type { LanguagePair } from '@services/translation/languages';
import { describeError } from '@strings/describeError';
import { formatLanguagePair } from '@strings/languageLabels';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

export function InstalledPackRow({ pack }: { pack: InstalledPack }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteMutation = useServiceMutation(deletePack);
  const name = formatLanguagePair(pack);
  return (
    <>
      <ListRow
        icon="check-circle-outline"
        tone="accent"
        title={name}
        description={prettyBytes(pack.sizeBytes)}
      >
        <IconAction
          icon="delete-outline"
          label={getMessage('translation.packs.delete', { pack: name })}
          onPress={() => setIsConfirming(true)}
        />
      </ListRow>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={getMessage('translation.packs.deleteTitle')}
          message={getMessage('translation.packs.deleteMessage', { pack: name })}
          confirmLabel={getMessage('common.delete')}
          onConfirm={() => deleteMutation.mutate(pack)}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function AvailablePackRow({ pack }: { pack: LanguagePair }): ReactElement {
  const { task, startDownload } = usePackDownload(pack);
  if (task && isTaskActive(task)) {
    return (
      <View style={styles.status}>
        <PackProgress task={task} />
      </View>
    );
  }
  return (
    <>
      <ListRow title={formatLanguagePair(pack)} onPress={startDownload}>
        <Icon name="download-outline" />
      </ListRow>
      {task?.status === 'failed' && (
        <View style={styles.status}>
          <InlineError {...describeError(task.error)} onRetry={startDownload} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
