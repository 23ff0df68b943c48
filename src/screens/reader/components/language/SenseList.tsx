import { sumBy } from 'lodash-es';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Button } from '@components/Button';
import { SecondaryText, SectionHeading } from '@components/Typography';
import type { DictionaryEntry } from '@services/dictionary/dictionary';
import { getMessage } from '@strings/messages';
import { SERIF_FONT, SPACING } from '@theme/tokens';

/** By entry index. They keep the sheet low enough to leave the page in view. */
const PREVIEW_SENSE_COUNTS = [2, 1];

function countSenses(entries: DictionaryEntry[]): number {
  return sumBy(entries, entry => entry.senses.length);
}

export function SenseList({ entries }: { entries: DictionaryEntry[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const previewEntries = entries.slice(0, PREVIEW_SENSE_COUNTS.length).map((entry, index) => ({
    ...entry,
    senses: entry.senses.slice(0, PREVIEW_SENSE_COUNTS[index]),
  }));
  const shownEntries = isExpanded ? entries : previewEntries;

  return (
    <>
      {shownEntries.map(({ lemma, partOfSpeech, senses }) => (
        <Fragment key={`${partOfSpeech} ${lemma}`}>
          <SectionHeading style={styles.heading}>
            {lemma === entries[0].lemma ? partOfSpeech : `${partOfSpeech} · ${lemma}`}
          </SectionHeading>
          {senses.map(({ definition, example }, index) => (
            <View key={index} style={styles.sense}>
              <SecondaryText variant="bodyLarge">{index + 1}.</SecondaryText>
              <View style={styles.definition}>
                <Text variant="bodyLarge">{definition}</Text>
                {isExpanded && !!example && (
                  <SecondaryText style={styles.example}>{example}</SecondaryText>
                )}
              </View>
            </View>
          ))}
        </Fragment>
      ))}
      {countSenses(shownEntries) < countSenses(entries) && (
        <Button
          label={getMessage('dictionary.showAll', { count: countSenses(entries) })}
          onPress={() => setIsExpanded(true)}
          style={styles.expand}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.sm },
  sense: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  definition: { flex: 1 },
  example: { fontFamily: SERIF_FONT.italic },
  expand: { alignSelf: 'flex-start', marginLeft: SPACING.xs },
});
