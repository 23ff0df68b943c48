import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@components/Icon';
import { IconAction } from '@components/IconAction';
import { SecondaryText } from '@components/Typography';
import type { AssistantRequest } from '@services/assistant/answerRequest';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@theme/tokens';

import type { AssistantChat } from './useAssistantChat';

/** What the next question is about, or to whom it is addressed. */
export type ChatSubject = Pick<AssistantRequest, 'selectedText' | 'characterName'>;

interface ComposerProps {
  chat: AssistantChat;
  subject: ChatSubject;
  onClearSubject(): void;
}

const MAX_QUESTION_LENGTH = 500;

function getPlaceholder({ characterName, selectedText }: ChatSubject): string {
  if (characterName) {
    return getMessage('assistant.characterPlaceholder', { name: characterName });
  }
  return getMessage(selectedText ? 'assistant.selectionPlaceholder' : 'assistant.placeholder');
}

export function Composer({ chat, subject, onClearSubject }: ComposerProps): ReactElement {
  const { colors, fonts } = useAppTheme();
  const [text, setText] = useState('');
  const { characterName, selectedText } = subject;
  const subjectLabel = characterName
    ? getMessage('assistant.chattingWith', { name: characterName })
    : selectedText;
  const canSend = text.trim() !== '' && !chat.isAnswering;

  function submitText(): void {
    if (canSend) {
      chat.sendQuestion({ action: 'chat', text: text.trim(), ...subject });
      setText('');
    }
  }

  return (
    <View style={[styles.composer, { backgroundColor: colors.secondaryContainer }]}>
      {!!subjectLabel && (
        <View style={styles.row}>
          <Icon
            name={characterName ? 'account-outline' : 'format-quote-open'}
            size={18}
            color={colors.primary}
          />
          <SecondaryText numberOfLines={1} style={styles.subject}>
            {subjectLabel}
          </SecondaryText>
          <IconAction
            icon="close"
            label={getMessage(
              characterName ? 'assistant.endCharacterChat' : 'assistant.removeSelection',
            )}
            onPress={onClearSubject}
          />
        </View>
      )}
      <View style={styles.row}>
        <BottomSheetTextInput
          aria-label={getPlaceholder(subject)}
          placeholder={getPlaceholder(subject)}
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={colors.primary}
          enterKeyHint="send"
          maxLength={MAX_QUESTION_LENGTH}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitText}
          style={[
            styles.input,
            { color: colors.onSurface, fontFamily: fonts.bodyLarge.fontFamily },
          ]}
        />
        {chat.isAnswering ? (
          <IconAction
            icon="stop-circle-outline"
            label={getMessage('assistant.stop')}
            onPress={chat.stopAnswer}
          />
        ) : (
          <IconAction
            icon="send-outline"
            label={getMessage('assistant.send')}
            isDisabled={!canSend}
            onPress={submitText}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  subject: { flex: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET + SPACING.xs,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
