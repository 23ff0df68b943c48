import type { ReactElement } from 'react';

import { ChoiceRow } from '@components/ChoiceRow';
import { Sheet } from '@components/Sheet';
import { BOOK_STATUSES } from '@database/tables/readingStates';
import { useServiceMutation } from '@hooks/useServiceMutation';
import { setBookStatus } from '@services/library/setBookStatus';
import { getMessage } from '@strings/messages';

import type { BookActionProps } from './BookActionPanel';
import { SheetHeading } from './SheetHeading';

export function StatusSheet({ bookIds, book, onDismiss }: BookActionProps): ReactElement {
  const { mutate: saveStatus } = useServiceMutation(setBookStatus);
  const title = getMessage('library.actions.status');
  return (
    <Sheet label={title} onDismiss={() => onDismiss(false)}>
      <SheetHeading title={title} />
      {BOOK_STATUSES.map(status => (
        <ChoiceRow
          key={status}
          role="radio"
          title={getMessage(`library.statuses.${status}`)}
          description={status === 'unread' ? getMessage('library.unreadHint') : undefined}
          checked={status === book?.status}
          onPress={() => {
            saveStatus({ bookIds, status });
            onDismiss(true);
          }}
        />
      ))}
    </Sheet>
  );
}
