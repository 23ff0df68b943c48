import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { ConfirmDialog } from '@components/ConfirmDialog';
import { Icon } from '@components/Icon';
import { OverflowMenu } from '@components/OverflowMenu';
import { SecondaryText } from '@components/Typography';
import { useServiceMutation } from '@hooks/useServiceMutation';
import type { ModelSource } from '@services/assistant/assistantModels';
import { clearChat } from '@services/assistant/chat';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import type { AssistantChat } from './useAssistantChat';
import { useReader } from '../../hooks/useReader';

interface AssistantHeaderProps {
  source: ModelSource | undefined;
  chat: AssistantChat;
}

export function AssistantHeader({ source, chat }: AssistantHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { book, closePanel } = useReader();
  const [isConfirming, setIsConfirming] = useState(false);
  const clearMutation = useServiceMutation(clearChat, { onSuccess: chat.dismissError });

  function openSettings(): void {
    closePanel();
    navigation.navigate('AssistantSettings');
  }

  function confirmClear(): void {
    setIsConfirming(false);
    clearMutation.mutate(book.id);
  }

  const settingsItem = {
    icon: 'cog-outline',
    title: getMessage('assistant.settings.open'),
    onPress: openSettings,
  } as const;
  const clearItem = {
    icon: 'delete-outline',
    title: getMessage('assistant.clear'),
    onPress: () => setIsConfirming(true),
  } as const;

  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <Text role="heading" variant="titleLarge">
          {getMessage('assistant.title')}
        </Text>
        {source && <Destination source={source} />}
      </View>
      <OverflowMenu items={chat.isAnswering ? [settingsItem] : [settingsItem, clearItem]} />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={getMessage('assistant.clearTitle')}
          message={getMessage('assistant.clearMessage')}
          confirmLabel={getMessage('assistant.clear')}
          onConfirm={confirmClear}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

/** States where the book's text goes. */
function Destination({ source }: { source: ModelSource }): ReactElement {
  const isRemote = source.kind === 'endpoint';
  const destination = isRemote
    ? getMessage('assistant.sendsTo', { host: new URL(source.endpoint.address).host })
    : getMessage('assistant.onDevice');
  return (
    <View style={styles.destination}>
      <Icon name={isRemote ? 'cloud-upload-outline' : 'shield-check-outline'} size={14} />
      <SecondaryText
        variant="bodySmall"
        style={styles.text}
      >{`${destination} · ${getMessage('assistant.knowsUpTo')}`}</SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  text: { flex: 1 },
  destination: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
