import type { Voice } from '@platform/speech';

import type { Preferences } from '../preferences/preferences';
import { READ_ALOUD_PREFERENCES } from '../preferences/readAloudPreferences';
import { getPrimaryLanguage } from '../text/language';

/** Prefers the user's choice for the language, then the same region, then the same language. */
export function chooseVoice(
  voices: Voice[],
  language: string,
  preferences: Preferences,
): Voice | null {
  const primaryLanguage = getPrimaryLanguage(language);
  const { voiceIdsByLanguage } = preferences.getPreference(READ_ALOUD_PREFERENCES);
  return (
    voices.find(voice => voice.id === voiceIdsByLanguage[primaryLanguage]) ??
    voices.find(voice => voice.language.toLowerCase() === language.toLowerCase()) ??
    voices.find(voice => getPrimaryLanguage(voice.language) === primaryLanguage) ??
    null
  );
}

export function saveVoiceChoice(voice: Voice, language: string, preferences: Preferences): void {
  const current = preferences.getPreference(READ_ALOUD_PREFERENCES);
  preferences.setPreference(READ_ALOUD_PREFERENCES, {
    ...current,
    voiceIdsByLanguage: { ...current.voiceIdsByLanguage, [getPrimaryLanguage(language)]: voice.id },
  });
}
