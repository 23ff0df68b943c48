import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@components/ConfirmDialog';
import { OverflowMenu } from '@components/OverflowMenu';
import { getMessage } from '@strings/messages';

interface ShelfMenuProps {
  name: string;
  editLabel: string;
  onEdit(): void;
  /** Called once the user has confirmed. */
  onDelete(): void;
}

/** Edits or deletes a collection, a tag or a smart shelf. */
export function ShelfMenu({ name, editLabel, onEdit, onDelete }: ShelfMenuProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <OverflowMenu
        label={getMessage('shelves.optionsFor', { name })}
        items={[
          { icon: 'pencil-outline', title: editLabel, onPress: onEdit },
          {
            icon: 'trash-can-outline',
            title: getMessage('common.delete'),
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      {isConfirming && (
        <ConfirmDialog
          title={getMessage('shelves.deleteTitle', { name })}
          message={getMessage('shelves.deleteMessage')}
          confirmLabel={getMessage('common.delete')}
          isDestructive
          onConfirm={() => {
            setIsConfirming(false);
            onDelete();
          }}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
