import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import type { Biometrics, ScreenPrivacy, SecretStore } from '@platform/security';

// Readable while the phone is locked, as when listening pauses, and never copied to another phone.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const FULL_BLUR_INTENSITY = 1;

export const secretStore: SecretStore = {
  getSecret: key => SecureStore.getItemAsync(key, STORE_OPTIONS),
  setSecret: (key, value) => SecureStore.setItemAsync(key, value, STORE_OPTIONS),
  deleteSecret: key => SecureStore.deleteItemAsync(key, STORE_OPTIONS),
};

export const biometrics: Biometrics = {
  async getAvailableKind() {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    if (level !== LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG) {
      return null;
    }
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
    return types.includes(LocalAuthentication.AuthenticationType.FINGERPRINT)
      ? 'fingerprint'
      : 'face';
  },

  async authenticateUser(promptMessage, cancelLabel) {
    const { success } = await LocalAuthentication.authenticateAsync({
      promptMessage,
      cancelLabel,
      disableDeviceFallback: true,
      fallbackLabel: '',
      biometricsSecurityLevel: 'strong',
    });
    return success;
  },
};

export const screenPrivacy: ScreenPrivacy = {
  setEnabled(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    return isEnabled
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  },
};
