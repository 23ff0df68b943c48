import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { BookCover } from '@components/BookCover';
import { IconAction } from '@components/IconAction';
import { Touchable } from '@components/Touchable';
import { SecondaryText } from '@components/Typography';
import { usePlayback } from '@hooks/useReadAloud';
import { useServices } from '@hooks/useServices';
import { getPlaybackSubtitle } from '@services/readAloud/mirrorToMediaSession';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { SPACING } from '@theme/tokens';

/** The book that is being read aloud, for the screens outside the reader. */
export function MiniPlayer(): ReactElement | null {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const { readAloud } = useServices();
  const book = usePlayback(playback => playback.book);
  const subtitle = usePlayback(getPlaybackSubtitle);
  const isPlaying = usePlayback(playback => playback.status === 'playing');

  if (!book) {
    return null;
  }
  return (
    <SafeAreaView
      role="region"
      aria-label={getMessage('readAloud.title')}
      edges={['left', 'right']}
      style={[styles.player, { backgroundColor: colors.card, borderColor: colors.surfaceVariant }]}
    >
      <Touchable
        onPress={() => navigation.navigate('Reader', { bookId: book.id }, { pop: true })}
        style={styles.book}
      >
        <BookCover book={book} width={30} />
        <View style={styles.text}>
          <Text variant="titleSmall" numberOfLines={1}>
            {book.title}
          </Text>
          <SecondaryText variant="bodySmall" numberOfLines={1}>
            {subtitle}
          </SecondaryText>
        </View>
      </Touchable>
      <IconAction
        isTonal
        icon={isPlaying ? 'pause' : 'play'}
        label={getMessage(isPlaying ? 'readAloud.pause' : 'readAloud.play')}
        onPress={isPlaying ? readAloud.pauseListening : readAloud.resumeListening}
      />
      <IconAction
        icon="close"
        label={getMessage('readAloud.stop')}
        onPress={readAloud.stopListening}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderTopWidth: 1,
  },
  book: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
