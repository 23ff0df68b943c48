import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@components/Touchable';
import { useServices } from '@hooks/useServices';
import { loadComicThumbnail } from '@services/publication/comicPages';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { RADIUS } from '@theme/tokens';

import { useReader } from '../../hooks/useReader';

const RING_WIDTH = 2;
const THUMBNAIL_ASPECT_RATIO = 0.72;

interface PageThumbnailProps {
  pageIndex: number;
  width: number;
  isCurrent: boolean;
  onPress(pageIndex: number): void;
}

export function PageThumbnail({
  pageIndex,
  width,
  isCurrent,
  onPress,
}: PageThumbnailProps): ReactElement {
  const { colors } = useAppTheme();
  const services = useServices();
  const { book, publication } = useReader();
  const { data: uri } = useQuery({
    queryKey: ['comicThumbnail', book.id, pageIndex],
    queryFn: ({ signal }) => loadComicThumbnail(publication, pageIndex, services, signal),
    gcTime: 0,
  });
  return (
    <Touchable
      aria-label={getMessage('reader.pageNumber', { number: pageIndex + 1 })}
      aria-selected={isCurrent}
      onPress={() => onPress(pageIndex)}
      style={[styles.ring, { width, borderColor: isCurrent ? colors.primary : 'transparent' }]}
    >
      <Image
        source={uri}
        recyclingKey={String(pageIndex)}
        cachePolicy="memory"
        contentPosition="top"
        draggable={false}
        style={[styles.image, { backgroundColor: colors.surfaceVariant }]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: RADIUS.chip,
  },
  image: { flex: 1, borderRadius: RADIUS.chip - 2 * RING_WIDTH },
});
