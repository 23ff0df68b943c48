import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Text } from 'react-native-paper';

import { Button } from '@components/Button';
import { IconAction } from '@components/IconAction';
import { Touchable } from '@components/Touchable';
import type { BookCharacter } from '@database/tables/assistantMessages';
import { summarizePosition } from '@services/publication/progress';
import { formatPercent } from '@strings/formatting';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { SERIF_FONT, SPACING } from '@theme/tokens';

import { useReader } from '../../hooks/useReader';

const PREVIEW_COUNT = 5;
/** Extends a 24 dp link to a 48 dp target. */
const LINK_HIT_SLOP = { top: SPACING.lg, bottom: SPACING.sm };

interface CharacterListProps {
  characters: BookCharacter[];
  onChoose(name: string): void;
}

export function CharacterList({ characters, onChoose }: CharacterListProps): ReactElement {
  const { colors } = useAppTheme();
  const [shownCount, setShownCount] = useState(PREVIEW_COUNT);
  return (
    <>
      {characters.slice(0, shownCount).map(character => (
        <View key={character.name} style={styles.row}>
          <Avatar.Text
            aria-hidden
            size={40}
            maxFontSizeMultiplier={1}
            label={character.name.charAt(character.name.lastIndexOf(' ') + 1)}
            color={colors.onTertiaryContainer}
            labelStyle={styles.initial}
            style={{ backgroundColor: colors.tertiaryContainer }}
          />
          <View style={styles.details}>
            <Text variant="titleMedium">{character.name}</Text>
            <View style={styles.mentions}>
              <MentionLink character={character} mention="firstMention" />
              <MentionLink character={character} mention="latestMention" />
            </View>
          </View>
          <IconAction
            icon="chat-outline"
            color={colors.primary}
            label={getMessage('assistant.chatWith', { name: character.name })}
            onPress={() => onChoose(character.name)}
          />
        </View>
      ))}
      {shownCount < characters.length && (
        <Button
          variant="tonal"
          label={getMessage('assistant.showAll', { count: characters.length })}
          onPress={() => setShownCount(characters.length)}
        />
      )}
    </>
  );
}

function MentionLink({
  character,
  mention,
}: {
  character: BookCharacter;
  mention: 'firstMention' | 'latestMention';
}): ReactElement {
  const { colors } = useAppTheme();
  const { publication, closePanel, jumpToLocator } = useReader();
  const { chapter, progress } = summarizePosition(publication.getIndex(), character[mention]);

  function showMention(): void {
    closePanel();
    jumpToLocator(character[mention], { placement: 'within', isProvisional: true });
  }

  return (
    <Touchable role="link" hitSlop={LINK_HIT_SLOP} onPress={showMention} style={styles.link}>
      <Text variant="bodySmall" numberOfLines={1} style={{ color: colors.primary }}>
        {getMessage(`assistant.${mention}`, {
          position: chapter?.title ?? formatPercent(progress),
        })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginRight: -SPACING.md },
  initial: { fontFamily: SERIF_FONT.regular, fontSize: 18 },
  details: { flex: 1 },
  mentions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  link: { flexShrink: 1, paddingVertical: SPACING.xs },
});
