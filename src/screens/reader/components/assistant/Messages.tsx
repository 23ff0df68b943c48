import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Button } from '@components/Button';
import { Touchable } from '@components/Touchable';
import { Quotation, SecondaryText } from '@components/Typography';
import type { AssistantMessage } from '@database/queries/assistantMessages';
import type { CardDraft } from '@database/tables/assistantMessages';
import { useServiceMutation } from '@hooks/useServiceMutation';
import { saveCardDrafts } from '@services/flashcards/saveCardDrafts';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@theme/tokens';

import { AnswerCard } from './AnswerCard';
import { CharacterList } from './CharacterList';
import { useReader } from '../../hooks/useReader';

export function QuestionMessage({
  message: { content, attachment },
}: {
  message: AssistantMessage;
}): ReactElement {
  const { colors } = useAppTheme();
  const textStyle = { color: colors.onPrimaryContainer };
  return (
    <View style={[styles.question, { backgroundColor: colors.primaryContainer }]}>
      {!!attachment.quote && (
        <Quotation
          variant="bodyMedium"
          numberOfLines={3}
          style={textStyle}
        >{`“${attachment.quote}”`}</Quotation>
      )}
      <Text variant="bodyMedium" style={textStyle}>
        {content}
      </Text>
    </View>
  );
}

interface AnswerMessageProps {
  message: AssistantMessage;
  question: AssistantMessage | undefined;
  onChooseCharacter(name: string): void;
}

export function AnswerMessage({
  message: { content, attachment, boundary },
  question,
  onChooseCharacter,
}: AnswerMessageProps): ReactElement {
  const reader = useReader();
  const { characterName, characters, cards } = attachment;
  const {
    mutate: saveCards,
    isPending,
    isSuccess,
  } = useServiceMutation((drafts: CardDraft[], services) =>
    saveCardDrafts(reader, drafts, services),
  );
  const front = question?.attachment.quote ?? question?.content ?? reader.book.title;

  if (cards?.length === 0) {
    return (
      <AnswerCard>
        <SecondaryText>
          {getMessage(characters ? 'assistant.noCharacters' : 'assistant.noCards')}
        </SecondaryText>
      </AnswerCard>
    );
  }
  return (
    <AnswerCard>
      {!!characterName && <SecondaryText variant="labelLarge">{characterName}</SecondaryText>}
      {content !== '' && (
        <Text selectable variant="bodyLarge">
          {content}
        </Text>
      )}
      {characters ? (
        <CharacterList characters={characters} onChoose={onChooseCharacter} />
      ) : (
        cards?.map((card, index) => <CardRow key={index} card={card} />)
      )}
      <Button
        icon={isSuccess ? 'check' : 'cards-outline'}
        label={getMessage(isSuccess ? 'assistant.cardsSaved' : 'assistant.saveCards')}
        isLoading={isPending}
        onPress={() => saveCards(cards ?? [{ front, back: content, locator: boundary }])}
        style={styles.save}
      />
    </AnswerCard>
  );
}

function CardRow({ card }: { card: CardDraft }): ReactElement {
  const { colors } = useAppTheme();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Touchable
      aria-expanded={isRevealed}
      onPress={() => setIsRevealed(!isRevealed)}
      style={styles.card}
    >
      <Text variant="titleMedium">{card.front}</Text>
      <SecondaryText style={isRevealed && { color: colors.onSurface }}>
        {isRevealed ? card.back : getMessage('assistant.showAnswer')}
      </SecondaryText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  question: {
    alignSelf: 'flex-end',
    gap: SPACING.xs,
    maxWidth: '85%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: SPACING.xs,
  },
  card: { justifyContent: 'center', minHeight: MIN_TOUCH_TARGET },
  save: { alignSelf: 'flex-start', marginLeft: -SPACING.md, marginBottom: -SPACING.sm },
});
