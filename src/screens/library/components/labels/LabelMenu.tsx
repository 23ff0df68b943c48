import { useState, type ReactElement } from 'react';

import type { Label } from '@database/queries/labels';
import { useServiceMutation } from '@hooks/useServiceMutation';
import { deleteLabel } from '@services/library/labels';
import { getMessage } from '@strings/messages';

import { LabelNameDialog } from './LabelNameDialog';
import { ShelfMenu } from '../ShelfMenu';

interface LabelMenuProps {
  label: Label;
  onRenamed?(label: Label): void;
  onDeleted?(): void;
}

export function LabelMenu({ label, onRenamed, onDeleted }: LabelMenuProps): ReactElement {
  const [isRenaming, setIsRenaming] = useState(false);
  const deletion = useServiceMutation(deleteLabel, { onSuccess: onDeleted });
  return (
    <>
      <ShelfMenu
        name={label.name}
        editLabel={getMessage('shelves.rename')}
        onEdit={() => setIsRenaming(true)}
        onDelete={() => deletion.mutate(label.id)}
      />
      {isRenaming && (
        <LabelNameDialog
          kind={label.kind}
          label={label}
          onSaved={onRenamed}
          onDismiss={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
