import { useState, type ReactElement } from 'react';

import { Button } from '@components/Button';
import { ChoiceRow } from '@components/ChoiceRow';
import { ErrorState } from '@components/ErrorState';
import { ListRow } from '@components/ListRow';
import { Sheet } from '@components/Sheet';
import type { LabelKind } from '@database/tables/labels';
import { useServiceMutation } from '@hooks/useServiceMutation';
import { useLabelsQuery } from '@hooks/useShelves';
import { setLabelAssigned } from '@services/library/labels';
import { getMessage } from '@strings/messages';

import { LabelFinder } from './LabelFinder';
import { LabelNameDialog } from './LabelNameDialog';
import type { BookActionProps } from '../actions/BookActionPanel';
import { SheetHeading } from '../actions/SheetHeading';

/** Adds books to collections or tags, and removes them. Each tap is saved at once. */
export function AssignLabelsSheet({
  kind,
  bookIds,
  onDismiss,
}: BookActionProps & { kind: LabelKind }): ReactElement {
  const labelsQuery = useLabelsQuery(kind, bookIds);
  const [isCreating, setIsCreating] = useState(false);
  const [hasChanged, setHasChanged] = useState(false);
  const assignment = useServiceMutation(setLabelAssigned, { onSuccess: () => setHasChanged(true) });
  const title = getMessage(`shelves.${kind}.title`);

  return (
    <>
      <Sheet label={title} onDismiss={() => onDismiss(hasChanged)}>
        <SheetHeading title={title}>
          <Button label={getMessage('common.done')} onPress={() => onDismiss(hasChanged)} />
        </SheetHeading>
        <ListRow
          icon="plus"
          tone="accent"
          title={getMessage(`shelves.${kind}.new`)}
          onPress={() => setIsCreating(true)}
        />
        {labelsQuery.isError && <ErrorState onRetry={labelsQuery.refetch} />}
        <LabelFinder
          labels={labelsQuery.data ?? []}
          isPrioritized={label => label.bookCount > 0}
          renderLabels={labels =>
            labels.map(({ id, name, bookCount }) => {
              const hasAllBooks = bookCount === bookIds.length;
              return (
                <ChoiceRow
                  key={id}
                  role="checkbox"
                  title={name}
                  checked={bookCount > 0 && !hasAllBooks ? 'mixed' : hasAllBooks}
                  onPress={() =>
                    assignment.mutate({ labelId: id, bookIds, isAssigned: !hasAllBooks })
                  }
                />
              );
            })
          }
        />
      </Sheet>
      {isCreating && (
        <LabelNameDialog
          kind={kind}
          bookIds={bookIds}
          onSaved={() => setHasChanged(true)}
          onDismiss={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
