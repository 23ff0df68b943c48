import { updateAllAsRead, updateFeedItem } from '@database/queries/feedItems';

import type { Services } from '../createServices';

export async function setItemRead(
  { itemId, isRead }: { itemId: number; isRead: boolean },
  { database, dataChanges }: Services,
): Promise<void> {
  await updateFeedItem(database, itemId, { isRead });
  dataChanges.notifyChange('feeds');
}

/** A null `feedId` stands for all feeds. */
export async function markAllRead(
  feedId: string | null,
  { database, dataChanges }: Services,
): Promise<void> {
  await updateAllAsRead(database, feedId);
  dataChanges.notifyChange('feeds');
}
