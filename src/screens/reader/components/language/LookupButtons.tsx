import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@components/Button';
import { useServices } from '@hooks/useServices';
import type { TextSelection } from '@platform/viewer';
import { saveCardDrafts } from '@services/flashcards/saveCardDrafts';
import { findSentenceAt } from '@services/text/sentenceRanges';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { useBookLanguages } from './useBookLanguages';
import { useReader } from '../../hooks/useReader';

interface LookupButtonsProps {
  selection: TextSelection;
  front: string;
  /** Undefined while it is loading. */
  back: string | undefined;
}

/** Save as card and Explain. */
export function LookupButtons({ selection, front, back }: LookupButtonsProps): ReactElement {
  const services = useServices();
  const reader = useReader();
  const { pair } = useBookLanguages();

  async function saveCard(cardBack: string): Promise<void> {
    const locator = selection.range.start;
    const { text } = await reader.publication.loadSection(locator.sectionIndex);
    const sentence = findSentenceAt(text, locator.offset, pair.source);
    const context = sentence && sentence.length > front.length ? sentence : null;
    await saveCardDrafts(reader, [{ front, back: cardBack, context, locator }], services);
  }
  const saveMutation = useMutation({ mutationFn: saveCard });
  const isSaved = saveMutation.isSuccess && saveMutation.variables === back;

  return (
    <View style={styles.row}>
      <Button
        variant="filled"
        icon={isSaved ? 'check' : 'cards-outline'}
        label={getMessage(isSaved ? 'dictionary.cardSaved' : 'dictionary.saveCard')}
        isDisabled={!back}
        onPress={() => back && saveMutation.mutate(back)}
        style={styles.button}
      />
      <Button
        variant="tonal"
        icon="creation-outline"
        label={getMessage('assistant.chips.explain')}
        onPress={() =>
          reader.openPanel({ name: 'assistant', selectedText: selection.text, shouldExplain: true })
        }
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  button: { flexGrow: 1, flexBasis: 156 },
});
