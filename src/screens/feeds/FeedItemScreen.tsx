import { useNavigation } from '@react-navigation/native';
import { compact } from 'lodash-es';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { ErrorState } from '@components/ErrorState';
import { IconAction } from '@components/IconAction';
import { ListSkeleton } from '@components/ListSkeleton';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { Quotation, SecondaryText, SerifTitle } from '@components/Typography';
import type { FeedItem } from '@database/queries/feedItems';
import { extractPlainText } from '@formats/html/sanitizeMarkup';
import { useServiceMutation } from '@hooks/useServiceMutation';
import { useServices } from '@hooks/useServices';
import type { RootScreenProps } from '@navigators/routes';
import { setItemRead } from '@services/feeds/readMarks';
import { formatDay } from '@strings/dates';
import { getMessage } from '@strings/messages';
import { CONTENT_COLUMN_STYLE, SPACING } from '@theme/tokens';

import { useFeedItemQuery } from './hooks/useFeedQueries';
import { useSavedArticle } from './hooks/useSavedArticle';

export function FeedItemScreen({ route }: RootScreenProps<'FeedItem'>): ReactElement {
  const navigation = useNavigation();
  const { itemId } = route.params;
  const { data: item, status, refetch } = useFeedItemQuery(itemId);
  const { mutate: setRead } = useServiceMutation(setItemRead, {
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen>
      <ScreenHeader title={item?.feedTitle ?? ''}>
        {item && (
          <IconAction
            icon="email-mark-as-unread"
            label={getMessage('feeds.markUnread')}
            onPress={() => setRead({ itemId, isRead: false })}
          />
        )}
      </ScreenHeader>
      {item && <ItemText item={item} />}
      {status === 'pending' && <ListSkeleton />}
      {status === 'error' && <ErrorState onRetry={refetch} />}
      {item === null && (
        <EmptyState
          icon="rss-off"
          title={getMessage('feeds.missingItemTitle')}
          message={getMessage('feeds.missingItemMessage')}
        />
      )}
    </Screen>
  );
}

/** Shows the feed's content as plain text, so that opening an item sends no request. */
function ItemText({ item }: { item: FeedItem }): ReactElement {
  const { urlOpener } = useServices();
  const { isSaving, saveOrOpen } = useSavedArticle(item);
  const { link, savedBookId } = item;
  const paragraphs = compact(extractPlainText(item.content).split('\n'));

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {!!item.title && (
        <SerifTitle role="heading" variant="headlineSmall">
          {item.title}
        </SerifTitle>
      )}
      <SecondaryText>
        {compact([item.author, formatDay(item.publishedAt)]).join(' · ')}
      </SecondaryText>
      <View style={styles.actions}>
        <Button
          variant="filled"
          icon={savedBookId ? 'book-open-page-variant-outline' : 'clock-plus-outline'}
          label={getMessage(savedBookId ? 'feeds.openSaved' : 'feeds.save')}
          isLoading={isSaving}
          onPress={saveOrOpen}
        />
        {link && (
          <Button
            icon="open-in-new"
            label={getMessage('feeds.openSite')}
            onPress={() => urlOpener.openUrl(link)}
          />
        )}
      </View>
      {paragraphs.map((paragraph, index) => (
        <Quotation key={index} selectable style={styles.paragraph}>
          {paragraph}
        </Quotation>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN_STYLE,
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginBottom: SPACING.sm },
  paragraph: { fontSize: 17, lineHeight: 27 },
});
