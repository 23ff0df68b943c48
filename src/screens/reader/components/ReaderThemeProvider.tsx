import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { useAppearance } from '@hooks/useAppearance';
import { createReaderTheme } from '@theme/readerTheme';

import { useReadingColors } from '../hooks/useReadingColors';
import { WarmLightOverlay } from './comfort/WarmLightOverlay';

/** Gives everything in the reader the colours of the page. */
export function ReaderThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { seedColor } = useAppearance();
  const colors = useReadingColors();
  return (
    <ThemeProvider theme={createReaderTheme(colors, seedColor)}>
      <View style={[styles.screen, { backgroundColor: colors.background }]}>
        {children}
        <WarmLightOverlay />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
