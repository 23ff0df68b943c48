import { z } from 'zod';

import { defineObjectPreference } from './defineObjectPreference';

/** A key with this prefix describes one installation, so backup and restore leave it out. */
export const DEVICE_KEY_PREFIX = 'device.';

export const BACKUP_PREFERENCES = defineObjectPreference(`${DEVICE_KEY_PREFIX}backup`, {
  lastBackupAt: z.number().nullable().catch(null),
});

export const SYNC_PREFERENCES = defineObjectPreference(`${DEVICE_KEY_PREFIX}sync`, {
  isWifiRequired: z.boolean().catch(true),
});
