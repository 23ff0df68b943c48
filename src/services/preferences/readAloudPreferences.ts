import { z } from 'zod';

import { defineObjectPreference } from './defineObjectPreference';
import type { NumberRange } from './readerPreferences';

export const SPEECH_SPEED_RANGE: NumberRange = { min: 0.5, max: 3, step: 0.1 };

export const READ_ALOUD_PREFERENCES = defineObjectPreference('readAloud', {
  speed: z.number().min(SPEECH_SPEED_RANGE.min).max(SPEECH_SPEED_RANGE.max).catch(1),
  /** The key is the primary language of the book, such as `en`. */
  voiceIdsByLanguage: z.record(z.string(), z.string()).catch({}),
});
