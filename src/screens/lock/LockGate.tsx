import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useIsForeground } from '@hooks/useIsForeground';
import { useServices } from '@hooks/useServices';
import { useAppTheme } from '@theme/appTheme';

import { LockScreen } from './LockScreen';

/** Unmounts `children` while locked, so that no screen, sheet or dialog remains to be reached. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  const { appLock, screenPrivacy } = useServices();
  const { record, isLocked } = useStore(appLock.store);
  const isForeground = useIsForeground();
  const hasLock = record !== null;

  useEffect(() => {
    if (hasLock) {
      void screenPrivacy.setEnabled(true);
      return () => void screenPrivacy.setEnabled(false);
    }
  }, [hasLock, screenPrivacy]);

  if (hasLock && isLocked) {
    return <LockScreen record={record} />;
  }
  return (
    <>
      {children}
      {/* On return, the system shows the last frame before the lock screen can render. */}
      {hasLock && !isForeground && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]} />
      )}
    </>
  );
}
