import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { IconAction } from '@components/IconAction';
import { useBackButton } from '@hooks/useBackButton';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { useReader } from '../../hooks/useReader';

const MAX_SCALE = 5;

interface ImageViewerProps {
  uri: string;
  description: string;
}

/** Shows one of the book's images over the whole screen, with pinch and double-tap zoom. */
export function ImageViewer({ uri, description }: ImageViewerProps): ReactElement {
  const { closePanel } = useReader();
  const frame = useSafeAreaFrame();
  const { top, right } = useSafeAreaInsets();
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  useBackButton(closePanel);

  return (
    <View role="dialog" aria-modal aria-label={getMessage('reader.image')} style={styles.viewer}>
      <ResumableZoom maxScale={MAX_SCALE} extendGestures>
        <Image
          source={uri}
          accessibilityLabel={description}
          cachePolicy="none"
          allowDownscaling={false}
          draggable={false}
          contentFit="contain"
          onLoad={({ source }) => setAspectRatio(source.width / source.height || 1)}
          style={[fitContainer(aspectRatio ?? 1, frame), aspectRatio !== null && styles.image]}
        />
      </ResumableZoom>
      <View style={[styles.closeButton, { top, right }]}>
        <IconAction isTonal icon="close" label={getMessage('common.close')} onPress={closePanel} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { position: 'absolute', inset: 0, backgroundColor: '#000000' },
  // Line art on a transparent background would be invisible on black.
  image: { backgroundColor: '#e6e6e6' },
  closeButton: { position: 'absolute', margin: SPACING.md },
});
