import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import { useAppearance } from '@hooks/useAppearance';
import { createAppTheme } from '@theme/appTheme';

import { Icon, type IconName } from './Icon';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { seedColor, isDark, isPureBlack } = useAppearance();
  return (
    <PaperProvider theme={createAppTheme(seedColor, isDark, isPureBlack)} settings={PAPER_SETTINGS}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
