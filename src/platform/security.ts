/** The system's encrypted storage. A key has only letters, digits, `.`, `_` and `-`. */
export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export type BiometricKind = 'fingerprint' | 'face';

export interface Biometrics {
  /** Returns null without hardware or enrolment. */
  getAvailableKind(): Promise<BiometricKind | null>;
  /** Returns true if the user passed. The phone's own passcode is not accepted. */
  authenticateUser(prompt: string, cancelLabel: string): Promise<boolean>;
}

export interface ScreenPrivacy {
  /** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
