import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ServicesProvider } from '@components/ServicesProvider';
import { WorkerPageHost } from '@components/WorkerPageHost';
import { useEnvironment } from '@hooks/useServices';
import { LockGate } from '@screens/lock/LockGate';
import { CrashScreen } from '@screens/recovery/CrashScreen';
import { RecoveryScreen } from '@screens/recovery/RecoveryScreen';
import { createServices, type Services } from '@services/createServices';
import { rebuildLibrary } from '@services/startup/rebuildLibrary';

import { RootNavigator } from './RootNavigator';

type StartupResult = { services: Services } | { error: unknown };

function settleStartup(startup: Promise<Services>): Promise<StartupResult> {
  return startup.then(
    services => ({ services }),
    error => ({ error }),
  );
}

/** Keeps the splash screen up while the services start, then shows the app or the recovery screen. */
export function StartupGate({ areFontsReady }: { areFontsReady: boolean }): ReactElement | null {
  const environment = useEnvironment();
  const [result, setResult] = useState<StartupResult | null>(null);
  const isReady = areFontsReady && result !== null;

  useEffect(() => {
    void settleStartup(createServices(environment)).then(setResult);
  }, [environment]);

  useEffect(() => {
    if (isReady) {
      void hideAsync();
    }
  }, [isReady]);

  function restartWith(startServices: typeof createServices): void {
    setResult(null);
    void settleStartup(startServices(environment)).then(setResult);
  }

  if (!isReady) {
    return null;
  }
  if ('error' in result) {
    return (
      <RecoveryScreen
        error={result.error}
        onRetry={() => restartWith(createServices)}
        onRebuild={() => restartWith(rebuildLibrary)}
      />
    );
  }
  return (
    <ServicesProvider services={result.services}>
      <WorkerPageHost />
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <LockGate>
          <RootNavigator />
        </LockGate>
      </ErrorBoundary>
    </ServicesProvider>
  );
}
