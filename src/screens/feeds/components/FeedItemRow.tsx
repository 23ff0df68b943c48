import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { IconAction } from '@components/IconAction';
import { Touchable } from '@components/Touchable';
import { SecondaryText, SerifTitle } from '@components/Typography';
import type { ListedFeedItem } from '@database/queries/feedItems';
import { useServiceMutation } from '@hooks/useServiceMutation';
import { setItemRead } from '@services/feeds/readMarks';
import { getItemTitle } from '@services/feeds/saveArticle';
import { formatRelativeTime } from '@strings/formatting';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@theme/tokens';

import { useSavedArticle } from '../hooks/useSavedArticle';

export function FeedItemRow({ item }: { item: ListedFeedItem }): ReactElement {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const { isSaving, saveOrOpen } = useSavedArticle(item);
  const { mutate: setRead } = useServiceMutation(setItemRead);
  const { id: itemId, isRead, savedBookId } = item;
  const title = getItemTitle(item);

  function openItem(): void {
    setRead({ itemId, isRead: true });
    navigation.navigate('FeedItem', { itemId });
  }

  return (
    <View role="listitem" style={styles.row}>
      <Touchable onPress={openItem} style={styles.button}>
        <View style={styles.source}>
          {!isRead && (
            <View
              role="img"
              aria-label={getMessage('feeds.unread')}
              style={[styles.unreadMark, { backgroundColor: colors.primary }]}
            />
          )}
          <SecondaryText variant="bodySmall" numberOfLines={1} style={styles.sourceText}>
            {item.feedTitle} · {formatRelativeTime(item.publishedAt)}
          </SecondaryText>
        </View>
        <SerifTitle
          variant="titleMedium"
          numberOfLines={3}
          style={[styles.title, isRead && { color: colors.onSurfaceVariant }]}
        >
          {title}
        </SerifTitle>
        {!!item.title && !!item.summary && (
          <SecondaryText numberOfLines={2}>{item.summary}</SecondaryText>
        )}
      </Touchable>
      {isSaving ? (
        <ActivityIndicator
          aria-label={getMessage('feeds.saving', { title })}
          size={20}
          style={styles.spinner}
        />
      ) : (
        <IconAction
          icon={savedBookId ? 'clock-check' : 'clock-plus-outline'}
          color={savedBookId ? colors.primary : undefined}
          label={getMessage(savedBookId ? 'feeds.openItem' : 'feeds.saveItem', { title })}
          onPress={saveOrOpen}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  button: {
    flex: 1,
    gap: 2,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  source: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  sourceText: { flexShrink: 1 },
  unreadMark: { width: 8, height: 8, borderRadius: RADIUS.pill },
  title: { fontSize: 18, lineHeight: 24 },
  spinner: { width: MIN_TOUCH_TARGET },
});
