import { z } from 'zod';

import { ACCENT_NAMES } from '@theme/accents';

import { defineObjectPreference } from './defineObjectPreference';

export const COLOR_SCHEME_SETTINGS = ['system', 'light', 'dark'] as const;

export const APPEARANCE_PREFERENCES = defineObjectPreference('appearance', {
  colorScheme: z.enum(COLOR_SCHEME_SETTINGS).catch('system'),
  accent: z.enum([...ACCENT_NAMES, 'wallpaper']).catch('ink'),
  isPureBlack: z.boolean().catch(false),
});
