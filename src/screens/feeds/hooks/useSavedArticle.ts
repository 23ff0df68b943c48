import { useNavigation } from '@react-navigation/native';

import type { ListedFeedItem } from '@database/queries/feedItems';
import { useServices } from '@hooks/useServices';
import { useActiveTask, useBookTaskAnnouncer } from '@hooks/useTasks';
import { getArticleTaskKey, saveArticle } from '@services/feeds/saveArticle';
import { getMessage } from '@strings/messages';

/** `saveOrOpen` saves the item, or opens its book if it has been saved. */
export function useSavedArticle(item: ListedFeedItem): { isSaving: boolean; saveOrOpen(): void } {
  const navigation = useNavigation();
  const services = useServices();
  const announceTask = useBookTaskAnnouncer(getMessage('feeds.saved'));
  const activeTask = useActiveTask(getArticleTaskKey(item));

  function saveOrOpen(): void {
    if (item.savedBookId) {
      navigation.navigate('Reader', { bookId: item.savedBookId });
    } else {
      void saveArticle(item, services).then(announceTask);
    }
  }

  return { isSaving: activeTask !== undefined, saveOrOpen };
}
