import type { PlatformAdapters } from '@platform/adapters';

const DEVICE_ID_KEY = 'device.id';

/** Returns a random id of this installation, created at its first launch. */
export function getDeviceId({
  crypto,
  preferenceStore,
}: Pick<PlatformAdapters, 'crypto' | 'preferenceStore'>): string {
  const storedId = preferenceStore.getValue(DEVICE_ID_KEY);
  if (storedId) {
    return storedId;
  }
  const deviceId = crypto.createUuid();
  preferenceStore.setValue(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
