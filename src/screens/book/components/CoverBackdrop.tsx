import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Book } from '@database/queries/books';
import { useServices } from '@hooks/useServices';
import { useAppTheme } from '@theme/appTheme';
import { setColorAlpha } from '@theme/palette';

const HEIGHT = 300;
const BLUR_RADIUS = 24;
/** High enough that text keeps a contrast of 4.5 over a black or a white cover. */
const SCRIM_OPACITY = 0.75;

/** The blurred cover, fading into the surface. It extends under the status bar. */
export function CoverBackdrop({ book }: { book: Book }): ReactElement {
  const { colors } = useAppTheme();
  const { fileSystem } = useServices();
  const { top, left, right } = useSafeAreaInsets();
  const frame = { top: -top, left: -left, right: -right, height: HEIGHT + top };

  return (
    <View aria-hidden style={[styles.backdrop, frame, { backgroundColor: colors.inversePrimary }]}>
      {book.coverPath && (
        <Image
          source={fileSystem.getUri(book.coverPath)}
          blurRadius={BLUR_RADIUS}
          cachePolicy="memory"
          style={styles.image}
        />
      )}
      <LinearGradient
        colors={[setColorAlpha(colors.surface, SCRIM_OPACITY), colors.surface]}
        locations={[0.3, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
  image: { position: 'absolute', inset: -2 * BLUR_RADIUS },
});
