import { useQuery } from '@tanstack/react-query';
import prettyBytes from 'pretty-bytes';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { ConfirmDialog } from '@components/ConfirmDialog';
import { IconAction } from '@components/IconAction';
import { InlineError } from '@components/InlineError';
import { ListRow } from '@components/ListRow';
import { useImportModelMutation } from '@hooks/useAssistantModels';
import { useServiceMutation } from '@hooks/useServiceMutation';
import { useServices } from '@hooks/useServices';
import { deleteModelFile, findModelFile, type ModelFile } from '@services/assistant/modelFile';
import { describeAssistantError, formatModelRecommendation } from '@strings/assistantLabels';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

export function LocalModelRows(): ReactElement {
  const { fileSystem, localModel } = useServices();
  const { data: file } = useQuery({
    queryKey: ['assistantModels', 'file'],
    queryFn: () => findModelFile(fileSystem),
  });
  const { mutate: importModel, isPending, error } = useImportModelMutation();
  return (
    <>
      <ListRow
        icon="cellphone"
        title={getMessage('assistant.settings.systemModel')}
        description={getMessage(
          localModel.getSystemModel()
            ? 'assistant.settings.systemModelReady'
            : 'assistant.settings.systemModelMissing',
        )}
      />
      {file && <ModelFileRow file={file} />}
      <ListRow
        icon="file-import-outline"
        title={getMessage(
          isPending ? 'assistant.settings.importing' : 'assistant.settings.importModel',
        )}
        description={formatModelRecommendation(localModel.getMemorySizeBytes())}
        onPress={isPending ? undefined : () => importModel()}
      >
        {isPending && <ActivityIndicator />}
      </ListRow>
      {error && (
        <View style={styles.error}>
          <InlineError {...describeAssistantError(error)} />
        </View>
      )}
    </>
  );
}

function ModelFileRow({ file }: { file: ModelFile }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteMutation = useServiceMutation(deleteModelFile);
  return (
    <>
      <ListRow
        icon="check-circle-outline"
        tone="accent"
        title={file.name}
        description={prettyBytes(file.sizeBytes)}
      >
        <IconAction
          icon="delete-outline"
          label={getMessage('assistant.settings.deleteModel')}
          onPress={() => setIsConfirming(true)}
        />
      </ListRow>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={getMessage('assistant.settings.deleteTitle')}
          message={getMessage('assistant.settings.deleteMessage')}
          confirmLabel={getMessage('common.delete')}
          onConfirm={() => deleteMutation.mutate(file)}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { padding: SPACING.lg },
});
