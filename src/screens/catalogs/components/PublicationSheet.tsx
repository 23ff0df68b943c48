import { compact } from 'lodash-es';
import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { Acquisition } from '@api/opds/catalogPage';
import { Button } from '@components/Button';
import { ListRow } from '@components/ListRow';
import { Sheet } from '@components/Sheet';
import { SecondaryText, SectionHeading, SerifTitle } from '@components/Typography';
import type { SourceEntry } from '@services/catalogs/downloadEntry';
import { formatBookFormat } from '@strings/bookLabels';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { EntryCover } from './EntryCover';
import { useEntryDownload } from '../hooks/useEntryDownload';

/** The server's title is shown only where it tells two files of one format apart. */
function describeFile({ format, title, sizeBytes }: Acquisition, allFiles: Acquisition[]): string {
  const isAmbiguous = allFiles.filter(file => file.format === format).length > 1;
  return compact([isAmbiguous && title, sizeBytes && prettyBytes(sizeBytes)]).join(' · ');
}

export function PublicationSheet({
  sourceId,
  entry,
  onDismiss,
}: SourceEntry & { onDismiss(): void }): ReactElement {
  const { openBook, startDownload } = useEntryDownload({ sourceId, entry });
  const { title, author, summary, acquisitions } = entry;

  function dismissAndRun(action: () => void): void {
    action();
    onDismiss();
  }

  return (
    <Sheet label={title} onDismiss={onDismiss}>
      <View style={styles.header}>
        <EntryCover sourceId={sourceId} entry={entry} width={96} />
        <View style={styles.heading}>
          <SerifTitle role="heading">{title}</SerifTitle>
          <SecondaryText>{author}</SecondaryText>
          {openBook && (
            <Button
              variant="filled"
              label={getMessage('common.open')}
              onPress={() => dismissAndRun(openBook)}
            />
          )}
        </View>
      </View>
      <SectionHeading>{getMessage('catalogs.formats')}</SectionHeading>
      {acquisitions.map((file, index) => (
        <ListRow
          key={index}
          icon="download"
          tone="accent"
          title={formatBookFormat(file)}
          description={describeFile(file, acquisitions)}
          onPress={() => dismissAndRun(() => startDownload(file))}
        />
      ))}
      {acquisitions.length === 0 && (
        <ListRow icon="download-off-outline" title={getMessage('catalogs.noFormats')} />
      )}
      {!!summary && (
        <Text variant="bodyMedium" style={styles.summary}>
          {summary}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  heading: { flex: 1, alignItems: 'flex-start', gap: SPACING.sm },
  summary: { padding: SPACING.lg },
});
