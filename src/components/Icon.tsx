import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';

import { useAppTheme } from '@theme/appTheme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 24, color }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.onSurfaceVariant}
    />
  );
}
