import type { BiometricKind, Biometrics, ScreenPrivacy } from '@platform/security';

interface SecurityState {
  biometricKind: BiometricKind | null;
  /** What the next biometric prompt answers. */
  isBiometricAccepted: boolean;
  isScreenPrivate: boolean;
}

export interface SimulatedSecurity {
  state: SecurityState;
  adapters: { biometrics: Biometrics; screenPrivacy: ScreenPrivacy };
  updateState(changes: Partial<SecurityState>): void;
}

export function createSimulatedSecurity(): SimulatedSecurity {
  const state: SecurityState = {
    biometricKind: 'fingerprint',
    isBiometricAccepted: false,
    isScreenPrivate: false,
  };

  function updateState(changes: Partial<SecurityState>): void {
    Object.assign(state, changes);
  }

  return {
    state,
    updateState,
    adapters: {
      biometrics: {
        getAvailableKind: async () => state.biometricKind,
        authenticateUser: async () => state.isBiometricAccepted,
      },
      screenPrivacy: { setEnabled: async isScreenPrivate => updateState({ isScreenPrivate }) },
    },
  };
}
