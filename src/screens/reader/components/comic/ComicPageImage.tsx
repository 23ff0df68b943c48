import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { EmptyState } from '@components/EmptyState';
import { getBookOpenErrorCode } from '@formats/bookOpenError';
import { getMessage } from '@strings/messages';

import { useComicPageQuery } from './useComicPageQuery';

/** Fills its parent with one page at full resolution. */
export function ComicPageImage({ pageIndex }: { pageIndex: number }): ReactElement {
  const { data: page, error } = useComicPageQuery(pageIndex);
  const [hasDecodeFailed, setHasDecodeFailed] = useState(false);

  if (error || hasDecodeFailed) {
    const code = getBookOpenErrorCode(error);
    return (
      <EmptyState
        icon="image-broken-variant"
        title={getMessage('comic.pageFailedTitle')}
        message={getMessage(
          code === 'corrupt-file' ? 'comic.pageFailedMessage' : `bookErrors.${code}.detail`,
        )}
      />
    );
  }
  if (!page) {
    return (
      <View style={styles.page}>
        <ActivityIndicator aria-label={getMessage('common.loading')} />
      </View>
    );
  }
  return (
    <Image
      source={page.uri}
      accessibilityLabel={getMessage('reader.pageNumber', { number: pageIndex + 1 })}
      cachePolicy="none"
      loading="eager"
      allowDownscaling={false}
      draggable={false}
      contentFit="contain"
      onError={() => setHasDecodeFailed(true)}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
});
