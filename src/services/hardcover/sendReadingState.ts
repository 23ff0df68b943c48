import { HardcoverRefusalError, type OperationRunner } from '@api/hardcover/hardcoverClient';
import { OPERATIONS } from '@api/hardcover/operations';
import type { HardcoverLink } from '@database/queries/hardcoverLinks';
import type { BookStatus } from '@database/tables/readingStates';

export interface HardcoverAccount {
  token: string;
  userId: number;
  username: string;
  privacySettingId: number;
  isTokenExpired: boolean;
}

const STATUS_IDS: Record<BookStatus, number> = { unread: 1, reading: 2, finished: 3, abandoned: 5 };

// Hardcover marks a book as read on its last page, which only the status may do.
function getPageNumber(progress: number, pageCount: number | null): number | null {
  return pageCount ? Math.min(Math.round(progress * pageCount), pageCount - 1) : null;
}

export function getStateToSend({
  status,
  progress,
  pageCount,
}: HardcoverLink): Pick<HardcoverLink, 'sentStatusId' | 'sentPageNumber'> {
  return {
    sentStatusId: STATUS_IDS[status],
    sentPageNumber: status === 'reading' ? getPageNumber(progress, pageCount) : null,
  };
}

export function isLinkPending(link: HardcoverLink): boolean {
  const { sentStatusId, sentPageNumber } = getStateToSend(link);
  return sentStatusId !== link.sentStatusId || sentPageNumber !== link.sentPageNumber;
}

/** It reads the server's state before each write, so repeating it after a failure is safe. */
export async function sendReadingState(
  runOperation: OperationRunner,
  { userId, privacySettingId }: HardcoverAccount,
  { hardcoverId, editionId, pageCount, status, progress }: HardcoverLink,
): Promise<void> {
  const statusId = STATUS_IDS[status];
  const variables = { userId, bookId: hardcoverId };

  async function runMutation(
    operation: typeof OPERATIONS.setStatus,
    mutationVariables: object,
  ): Promise<void> {
    const { result } = await runOperation(operation, mutationVariables);
    if (result.error) {
      throw new HardcoverRefusalError(result.error);
    }
  }

  let userBook = (await runOperation(OPERATIONS.getUserBook, variables)).user_books.at(0);
  if (!userBook) {
    const input = {
      book_id: hardcoverId,
      edition_id: editionId,
      status_id: statusId,
      privacy_setting_id: privacySettingId,
    };
    await runMutation(OPERATIONS.createUserBook, { input });
  } else if (userBook.status_id !== statusId && status !== 'unread') {
    // An unopened copy says nothing about a book that the user has already shelved on Hardcover.
    await runMutation(OPERATIONS.setStatus, { id: userBook.id, statusId });
  }
  if (status !== 'reading') {
    return;
  }

  // Setting the status to reading has opened a read.
  if (userBook?.status_id !== statusId) {
    userBook = (await runOperation(OPERATIONS.getUserBook, variables)).user_books.at(0);
  }
  const pageNumber = getPageNumber(progress, userBook?.edition?.pages ?? pageCount);
  if (userBook && pageNumber !== null) {
    const openRead = userBook.user_book_reads.at(0);
    const input = { progress_pages: pageNumber, edition_id: userBook.edition?.id ?? editionId };
    await runMutation(openRead ? OPERATIONS.updateRead : OPERATIONS.createRead, {
      id: (openRead ?? userBook).id,
      input,
    });
  }
}
