import type { ReactElement } from 'react';

import type { IconName } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

export type CheckedState = boolean | 'mixed';

interface ChoiceRowProps extends Pick<ListRowProps, 'title' | 'description' | 'children'> {
  role: 'checkbox' | 'radio';
  checked: CheckedState;
  onPress(): void;
}

function getIconName(role: ChoiceRowProps['role'], checked: CheckedState): IconName {
  if (role === 'radio') {
    return checked ? 'radiobox-marked' : 'radiobox-blank';
  }
  if (checked === 'mixed') {
    return 'minus-box';
  }
  return checked ? 'checkbox-marked' : 'checkbox-blank-outline';
}

/** A checkbox or a radio button. The whole row is the control. */
export function ChoiceRow({ role, checked, ...rowProps }: ChoiceRowProps): ReactElement {
  const tone = checked ? 'accent' : 'neutral';
  return (
    <ListRow
      role={role}
      aria-checked={checked}
      icon={getIconName(role, checked)}
      tone={tone}
      {...rowProps}
    />
  );
}
