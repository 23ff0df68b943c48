import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ServicesProvider } from '@components/ServicesProvider';
import { WorkerPageHost } from '@components/WorkerPageHost';
import { useEnvironment } from '@hooks/useServices';
import { LockGate } from '@screens/lock/LockGate';
import { CrashScreen } from '@screens/recovery/CrashScreen';
import { RecoveryScreen } from '@screens/recovery/RecoveryScreen';
import { createServices, type Environment, type Services } from '@services/createServices';
import { rebuildLibrary } from '@services/startup/rebuildLibrary';

import { RootNavigator } from './RootNavigator';

type StartupResult = { services: Services } | { error: unknown };

/** The services outlive an Android Activity, so a later mount must not start a second set. */
const latestStartups = new WeakMap<Environment, Promise<StartupResult>>();

function runStartup(
  startServices: typeof createServices,
  environment: Environment,
): Promise<StartupResult> {
  const startup = startServices(environment).then(
    services => ({ services }),
    error => ({ error }),
  );
  latestStartups.set(environment, startup);
  return startup;
}

/** Keeps the splash screen up while the services start, then shows the app or the recovery screen. */
export function StartupGate({ areFontsReady }: { areFontsReady: boolean }): ReactElement | null {
  const environment = useEnvironment();
  const [result, setResult] = useState<StartupResult | null>(null);
  const isReady = areFontsReady && result !== null;

  useEffect(() => {
    const startup = latestStartups.get(environment) ?? runStartup(createServices, environment);
    void startup.then(setResult);
  }, [environment]);

  useEffect(() => {
    if (isReady) {
      void hideAsync();
    }
  }, [isReady]);

  function restartWith(startServices: typeof createServices): void {
    setResult(null);
    void runStartup(startServices, environment).then(setResult);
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
