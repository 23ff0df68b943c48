import { noop } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@components/Button';
import { InlineError } from '@components/InlineError';
import { LanguagePairPicker } from '@components/LanguagePairPicker';
import { Sheet } from '@components/Sheet';
import { SecondaryText, SerifTitle } from '@components/Typography';
import { useServiceMutation } from '@hooks/useServiceMutation';
import type { ExternalFile } from '@platform/documentPicker';
import { importPack, inferPackLanguages } from '@services/translation/installPack';
import { listRequiredPacks, type LanguagePair } from '@services/translation/languages';
import { describeError } from '@strings/describeError';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

interface ImportPackSheetProps {
  files: ExternalFile[];
  onDismiss(): void;
}

const DEFAULT_PACK: LanguagePair = { source: 'en', target: 'es' };

export function ImportPackSheet({ files, onDismiss }: ImportPackSheetProps): ReactElement {
  const [pack, setPack] = useState(inferPackLanguages(files) ?? DEFAULT_PACK);
  const importMutation = useServiceMutation(importPack, { onSuccess: onDismiss, onError: noop });
  const title = getMessage('translation.packs.importFiles');
  return (
    <Sheet label={title} onDismiss={onDismiss}>
      <View style={styles.content}>
        <SerifTitle role="heading">{title}</SerifTitle>
        <SecondaryText variant="bodySmall">{files.map(file => file.name).join('\n')}</SecondaryText>
        <SecondaryText>{getMessage('translation.packs.importHint')}</SecondaryText>
        <LanguagePairPicker pair={pack} onChange={changes => setPack({ ...pack, ...changes })} />
        {importMutation.isError && <InlineError {...describeError(importMutation.error)} />}
        <Button
          variant="filled"
          label={getMessage('translation.packs.import')}
          isDisabled={listRequiredPacks(pack).length !== 1}
          isLoading={importMutation.isPending}
          onPress={() => importMutation.mutate({ pack, files })}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
