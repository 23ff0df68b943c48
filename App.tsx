import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { memoize } from 'lodash-es';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppThemeProvider } from '@components/AppThemeProvider';
import { EnvironmentContext } from '@hooks/useServices';
import { StartupGate } from '@navigators/StartupGate';
import type { PlatformAdapters } from '@platform/adapters';
import type { Environment } from '@services/createServices';
import { createPreferences } from '@services/preferences/preferences';
import { INTERFACE_FONT_ASSETS } from '@theme/fontAssets';

void preventAutoHideAsync();

/** Android mounts `App` again in the same JavaScript runtime when it recreates the Activity. */
export const getEnvironment = memoize((adapters: PlatformAdapters): Environment => ({
  ...adapters,
  preferences: createPreferences(adapters.preferenceStore),
}));

export function App({ adapters }: { adapters: PlatformAdapters }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(INTERFACE_FONT_ASSETS);
  const environment = getEnvironment(adapters);

  return (
    <EnvironmentContext value={environment}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <AppThemeProvider>
            <StartupGate areFontsReady={areFontsLoaded || fontError !== null} />
          </AppThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </EnvironmentContext>
  );
}
