import { useState, type ReactElement } from 'react';

import type { CountedLabel } from '@database/queries/labels';
import type { LabelKind } from '@database/tables/labels';
import { useLabelsQuery } from '@hooks/useShelves';
import { getMessage } from '@strings/messages';

import { LabelNameDialog } from './LabelNameDialog';
import { ShelfList } from '../ShelfList';

interface LabelListProps {
  kind: LabelKind;
  renderLabel(label: CountedLabel): ReactElement;
}

export function LabelList({ kind, renderLabel }: LabelListProps): ReactElement {
  const labelsQuery = useLabelsQuery(kind);
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      <ShelfList
        query={labelsQuery}
        emptyState={{
          icon: kind === 'tag' ? 'tag-multiple-outline' : 'folder-multiple-outline',
          title: getMessage(`shelves.${kind}.emptyTitle`),
          message: getMessage(`shelves.${kind}.emptyMessage`),
        }}
        createLabel={getMessage(`shelves.${kind}.new`)}
        onCreate={() => setIsCreating(true)}
        renderShelf={renderLabel}
      />
      {isCreating && <LabelNameDialog kind={kind} onDismiss={() => setIsCreating(false)} />}
    </>
  );
}
