import { compact, uniq } from 'lodash-es';
import prettyBytes from 'pretty-bytes';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Button } from '@components/Button';
import { IconAction } from '@components/IconAction';
import { ProgressBar } from '@components/ProgressBar';
import { Touchable } from '@components/Touchable';
import { SecondaryText } from '@components/Typography';
import { useServices } from '@hooks/useServices';
import type { SourceEntry } from '@services/catalogs/downloadEntry';
import { getTaskFraction } from '@services/tasks/taskQueue';
import { formatBookFormat } from '@strings/bookLabels';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { EntryCover } from './EntryCover';
import { useEntryDownload } from '../hooks/useEntryDownload';

export function PublicationRow({
  sourceId,
  entry,
  onPress,
}: SourceEntry & { onPress(): void }): ReactElement {
  const { taskQueue } = useServices();
  const { activeTask, openBook, startDownload } = useEntryDownload({ sourceId, entry });
  const { title, author, acquisitions } = entry;
  const preferredFile = acquisitions.at(0);
  const details = compact([
    uniq(acquisitions.map(formatBookFormat)).join(', '),
    preferredFile?.sizeBytes && prettyBytes(preferredFile.sizeBytes),
  ]);

  function renderAction(): ReactNode {
    if (activeTask) {
      return (
        <IconAction
          isTonal
          icon="close"
          label={getMessage('tasks.cancel', { subject: title })}
          onPress={() => taskQueue.cancelTask(activeTask.id)}
        />
      );
    }
    if (openBook) {
      return <Button label={getMessage('common.open')} onPress={openBook} />;
    }
    return (
      preferredFile && (
        <IconAction
          isTonal
          icon="download"
          label={getMessage('catalogs.download', { title })}
          onPress={() => startDownload(preferredFile)}
        />
      )
    );
  }

  return (
    <View role="listitem" style={styles.row}>
      <Touchable onPress={() => onPress()} style={styles.button}>
        <EntryCover sourceId={sourceId} entry={entry} width={60} />
        <View style={styles.text}>
          <Text variant="titleMedium" numberOfLines={2}>
            {title}
          </Text>
          {!!author && <SecondaryText numberOfLines={1}>{author}</SecondaryText>}
          <SecondaryText variant="bodySmall">{details.join(' · ')}</SecondaryText>
          {activeTask && (
            <ProgressBar progress={getTaskFraction(activeTask)} style={styles.progress} />
          )}
        </View>
      </Touchable>
      {renderAction()}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.md },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, gap: 2 },
  progress: { marginTop: SPACING.xs },
});
