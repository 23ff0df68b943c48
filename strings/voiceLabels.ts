import type { Voice } from '@platform/speech';

import { formatLanguage } from './bookLabels';
import { getMessage } from './messages';

export function formatSpeed(speed: number): string {
  return getMessage('readAloud.speedValue', { speed: speed.toFixed(1) });
}

/** Returns "English (GB)" for `en-GB`. */
export function formatVoiceLanguage(languageTag: string): string {
  const [, region] = languageTag.split('-');
  return region ? `${formatLanguage(languageTag)} (${region})` : formatLanguage(languageTag);
}

/** A voice without a name is numbered among those of its language and region. */
export function formatVoiceName(voice: Voice, allVoices: Voice[]): string {
  const index = allVoices
    .filter(({ language }) => language === voice.language)
    .findIndex(({ id }) => id === voice.id);
  return voice.name ?? getMessage('readAloud.numberedVoice', { number: Math.max(0, index) + 1 });
}
