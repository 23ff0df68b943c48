import { useQuery } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator, Text } from 'react-native-paper';

import { EmptyState } from '@components/EmptyState';
import { ErrorState } from '@components/ErrorState';
import { InlineError } from '@components/InlineError';
import { SecondaryText } from '@components/Typography';
import { listAssistantMessages } from '@database/queries/assistantMessages';
import { useServices } from '@hooks/useServices';
import type { AssistantProgress } from '@services/assistant/answerRequest';
import { AssistantError } from '@services/assistant/assistantError';
import { describeAssistantError } from '@strings/assistantLabels';
import { formatPercent } from '@strings/formatting';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { AnswerCard } from './AnswerCard';
import { AnswerMessage, QuestionMessage } from './Messages';
import { UnavailableNotice } from './UnavailableNotice';
import type { AssistantChat } from './useAssistantChat';
import { useReader } from '../../hooks/useReader';

interface ChatListProps {
  chat: AssistantChat;
  isModelMissing: boolean;
  onChooseCharacter(name: string): void;
}

export function ChatList({ chat, isModelMissing, onChooseCharacter }: ChatListProps): ReactElement {
  const { database } = useServices();
  const { book } = useReader();
  const scrollViewRef = useRef<ScrollView>(null);
  /** The offset of the latest question, or null once the user has touched the list. */
  const scrollTargetRef = useRef<number>(null);
  const messagesQuery = useQuery({
    queryKey: ['assistantMessages', book.id],
    queryFn: () => listAssistantMessages(database, book.id),
  });

  const messages = messagesQuery.data ?? [];
  const latestQuestion = messages.findLast(message => message.role === 'user');
  const isEmpty = messagesQuery.isSuccess && messages.length === 0 && !chat.isAnswering;
  const isModelRequired = chat.error instanceof AssistantError && chat.error.code === 'unavailable';
  const isNoticeShown = isModelMissing && (isEmpty || isModelRequired);

  function scrollToOffset(y: number | null): void {
    scrollTargetRef.current = y;
    if (y !== null) {
      scrollViewRef.current?.scrollTo({ y, animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollToOffset(scrollTargetRef.current)}
      onTouchStart={() => scrollToOffset(null)}
      contentContainerStyle={styles.content}
    >
      {messagesQuery.isError && <ErrorState onRetry={messagesQuery.refetch} />}
      {isEmpty && !isModelMissing && (
        <EmptyState
          icon="creation-outline"
          title={getMessage('assistant.emptyTitle')}
          message={getMessage('assistant.emptyMessage')}
        />
      )}
      {messages.map((message, index) => (
        <View
          key={message.id}
          onLayout={({ nativeEvent }) =>
            message === latestQuestion && scrollToOffset(nativeEvent.layout.y)
          }
        >
          {message.role === 'user' ? (
            <QuestionMessage message={message} />
          ) : (
            <AnswerMessage
              message={message}
              question={messages[index - 1]}
              onChooseCharacter={onChooseCharacter}
            />
          )}
        </View>
      ))}
      {chat.isAnswering && <PendingAnswer progress={chat.progress} />}
      {isNoticeShown && <UnavailableNotice />}
      {chat.error && !isNoticeShown && (
        <AnswerCard>
          <InlineError {...describeAssistantError(chat.error)} onRetry={chat.retryAnswer} />
        </AnswerCard>
      )}
    </ScrollView>
  );
}

function describeProgress(progress: AssistantProgress | null): string {
  if (progress?.stage === 'loadingModel') {
    return getMessage('assistant.loadingModel', { percent: formatPercent(progress.fraction) });
  }
  return progress && progress.partCount > 1
    ? getMessage('assistant.part', { number: progress.partIndex + 1, total: progress.partCount })
    : getMessage('assistant.working');
}

function PendingAnswer({ progress }: { progress: AssistantProgress | null }): ReactElement {
  return (
    <AnswerCard>
      {progress?.stage === 'writing' && progress.text !== '' && (
        <Text variant="bodyLarge">{progress.text}</Text>
      )}
      <View style={styles.status}>
        <ActivityIndicator size={16} />
        <SecondaryText>{describeProgress(progress)}</SecondaryText>
      </View>
    </AnswerCard>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
