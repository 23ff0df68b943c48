import type { ReactElement } from 'react';

import { LabelList } from '../labels/LabelList';
import { ShelfRow } from '../ShelfRow';

export function CollectionsTab(): ReactElement {
  return (
    <LabelList
      kind="collection"
      renderLabel={label => (
        <ShelfRow
          key={label.id}
          name={label.name}
          criteria={{ labelIds: [label.id] }}
          shelf={{ type: 'label', label }}
        />
      )}
    />
  );
}
