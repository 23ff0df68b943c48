import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { Book } from '@database/queries/books';
import { useServices } from '@hooks/useServices';
import { useIsFileMissing } from '@hooks/useSync';
import { COVER_ASPECT_RATIO, RADIUS, SERIF_FONT, SHADOW } from '@theme/tokens';

const CLOTH_COLORS = [
  '#27406e',
  '#1f5551',
  '#3d5230',
  '#7a4a1c',
  '#7d2f2a',
  '#632a4c',
  '#43356e',
  '#37424d',
];
const LETTERING_COLOR = '#f7efdc';

interface CoverProps {
  book: Pick<Book, 'title' | 'author'>;
  width: number;
  /** Badges, positioned absolutely. */
  children?: ReactNode;
}

interface BookCoverProps extends CoverProps {
  book: Pick<Book, 'title' | 'author' | 'coverPath' | 'sha256'>;
}

export function BookCover(props: BookCoverProps): ReactElement {
  const { coverPath, sha256 } = props.book;
  const { fileSystem } = useServices();
  const isCoverMissing = useIsFileMissing(coverPath);
  const uri = coverPath && !isCoverMissing ? fileSystem.getUri(coverPath) : null;
  return <Cover {...props} uri={uri} colorSeed={parseInt(sha256.slice(0, 2), 16)} />;
}

/** Without `uri`, it generates a cover in the colour that the integer `colorSeed` selects. */
export function Cover({
  book,
  uri,
  colorSeed,
  width,
  children,
}: CoverProps & { uri: string | null; colorSeed: number }): ReactElement {
  const backgroundColor = CLOTH_COLORS[colorSeed % CLOTH_COLORS.length];
  return (
    <View
      aria-hidden
      style={[styles.cover, { width, height: width / COVER_ASPECT_RATIO, backgroundColor }]}
    >
      {uri ? (
        <Image
          source={uri}
          recyclingKey={uri}
          cachePolicy="memory"
          draggable={false}
          style={styles.image}
        />
      ) : (
        <GeneratedCover book={book} width={width} />
      )}
      {children}
    </View>
  );
}

function GeneratedCover({ book, width }: CoverProps): ReactElement {
  return (
    <View
      style={[styles.frame, { margin: width * 0.06, padding: width * 0.05, gap: width * 0.06 }]}
    >
      <Text
        allowFontScaling={false}
        numberOfLines={4}
        style={[styles.title, { fontSize: width * 0.115, lineHeight: width * 0.145 }]}
      >
        {book.title}
      </Text>
      <View style={styles.rule} />
      <Text
        allowFontScaling={false}
        numberOfLines={2}
        style={[styles.author, { fontSize: width * 0.085 }]}
      >
        {book.author}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden', borderRadius: RADIUS.cover, boxShadow: SHADOW.cover },
  image: { flex: 1 },
  frame: {
    flex: 1,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: `${LETTERING_COLOR}55`,
    borderRadius: 2,
  },
  title: { color: LETTERING_COLOR, fontFamily: SERIF_FONT.semiBold, textAlign: 'center' },
  rule: { alignSelf: 'center', width: '24%', height: 1, backgroundColor: LETTERING_COLOR },
  author: { color: LETTERING_COLOR, fontFamily: SERIF_FONT.italic, textAlign: 'center' },
});
