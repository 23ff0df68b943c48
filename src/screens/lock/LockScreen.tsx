import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Button } from '@components/Button';
import { ConfirmDialog } from '@components/ConfirmDialog';
import { Icon } from '@components/Icon';
import { ScreenSurface } from '@components/Screen';
import { SerifTitle } from '@components/Typography';
import { useServices } from '@hooks/useServices';
import type { LockRecord } from '@services/lock/appLock';
import { requestWipe } from '@services/startup/wipe';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SPACING } from '@theme/tokens';

import { CredentialForm } from './components/CredentialForm';
import { PinDots, PinPad } from './components/PinPad';
import { useBiometricKind } from './hooks/useBiometricKind';
import { useCredentialCheck } from './hooks/useCredentialCheck';

export function LockScreen({ record }: { record: LockRecord }): ReactElement {
  const { colors } = useAppTheme();
  const { checkCredential, isDisabled, errorText } = useCredentialCheck(record);
  const [pin, setPin] = useState('');
  const isPin = record.kind === 'pin';

  function submitPin(): void {
    checkCredential(pin);
    setPin('');
  }

  return (
    <ScreenSurface>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <View style={styles.columns}>
          <View style={[styles.column, styles.prompt]}>
            <View style={[styles.badge, { backgroundColor: colors.primaryContainer }]}>
              <Icon name="lock-outline" size={36} color={colors.onPrimaryContainer} />
            </View>
            <SerifTitle role="heading" variant="headlineSmall" style={styles.title}>
              {getMessage(`lock.${record.kind}.prompt`)}
            </SerifTitle>
            {isPin && <PinDots digitCount={pin.length} />}
            <Text
              aria-live="polite"
              variant="bodyMedium"
              style={[styles.error, { color: colors.error }]}
            >
              {errorText}
            </Text>
          </View>
          <View style={styles.column}>
            {isPin ? (
              <PinPad pin={pin} isDisabled={isDisabled} onChange={setPin} onSubmit={submitPin} />
            ) : (
              <CredentialForm kind="password" isDisabled={isDisabled} onSubmit={checkCredential} />
            )}
          </View>
        </View>
        <View style={styles.actions}>
          {record.isBiometricEnabled && <BiometricButton />}
          <ForgotButton label={getMessage(`lock.${record.kind}.forgot`)} />
        </View>
      </ScrollView>
    </ScreenSurface>
  );
}

/** Prompts once by itself, and again on each press. */
function BiometricButton(): ReactElement | null {
  const { appLock } = useServices();
  const kind = useBiometricKind();

  useEffect(() => {
    if (kind) {
      void appLock.verifyBiometric();
    }
  }, [appLock, kind]);

  if (!kind) {
    return null;
  }
  return (
    <Button
      icon={kind === 'face' ? 'face-recognition' : 'fingerprint'}
      label={getMessage(`lock.${kind}.use`)}
      onPress={appLock.verifyBiometric}
    />
  );
}

function ForgotButton({ label }: { label: string }): ReactElement {
  const services = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const wipe = useMutation({ mutationFn: () => requestWipe(services) });
  return (
    <>
      <Button label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={getMessage('lock.wipeTitle')}
          message={getMessage(wipe.isError ? 'common.saveFailed' : 'lock.wipeMessage')}
          confirmLabel={getMessage('lock.wipe')}
          isDestructive
          onConfirm={wipe.mutate}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { textAlign: 'center' },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  // In landscape the prompt and the keypad fit side by side.
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  column: { width: 300 },
  prompt: { alignItems: 'center', gap: SPACING.md },
  badge: { padding: SPACING.lg, borderRadius: RADIUS.pill },
  error: { minHeight: 20, textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
  },
});
