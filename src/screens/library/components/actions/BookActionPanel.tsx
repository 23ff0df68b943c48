import type { ReactElement } from 'react';

import type { Book } from '@database/queries/books';
import type { LabelKind } from '@database/tables/labels';

import { DeleteBooksDialog } from './DeleteBooksDialog';
import { StatusSheet } from './StatusSheet';
import { AssignLabelsSheet } from '../labels/AssignLabelsSheet';

export type BookActionName = LabelKind | 'status' | 'delete';

export interface BookActionProps {
  bookIds: string[];
  /** Given when the action is on one book, so that the panel can name it and show its status. */
  book?: Book;
  /** `wasApplied` is false if the user left without changing anything. */
  onDismiss(wasApplied: boolean): void;
}

/** The sheet or dialog of an action that applies to one book or to a selection. */
export function BookActionPanel({
  actionName,
  ...props
}: BookActionProps & { actionName: BookActionName }): ReactElement {
  switch (actionName) {
    case 'collection':
    case 'tag':
      return <AssignLabelsSheet kind={actionName} {...props} />;
    case 'status':
      return <StatusSheet {...props} />;
    case 'delete':
      return <DeleteBooksDialog {...props} />;
  }
}
