import type { ReactElement, ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { Touchable } from '@components/Touchable';
import { useAppTheme } from '@theme/appTheme';

import { describeBookItem, type BookItemProps } from './describeBookItem';

interface BookItemButtonProps extends BookItemProps {
  style: ViewProps['style'];
  children: ReactNode;
}

/** The touch target of a grid or list item. During multi-select it is a checkbox. */
export function BookItemButton({
  book,
  isSelected,
  style,
  ...props
}: BookItemButtonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={describeBookItem(book).accessibleLabel}
      style={[style, isSelected && { backgroundColor: colors.secondaryContainer }]}
      {...props}
    />
  );
}
