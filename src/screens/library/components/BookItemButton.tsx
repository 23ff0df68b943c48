import type { ReactElement, ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { Touchable } from '@components/Touchable';
import { useIsFileMissing } from '@hooks/useSync';
import { getMessage } from '@strings/messages';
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
  const isMissing = useIsFileMissing(book.filePath);
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={describeBookItem(book).accessibleLabel}
      accessibilityHint={isMissing ? getMessage('sync.book.remoteHint') : undefined}
      style={[style, isSelected && { backgroundColor: colors.secondaryContainer }]}
      {...props}
    />
  );
}
