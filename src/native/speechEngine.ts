import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechEngine } from '@platform/speech';

/** Google's engine marks its online voices this way. The library does not expose the real flag. */
const NETWORK_VOICE_PATTERN = /-network$/;

/** iOS's rate is not linear: about 1.18 is double speed, and about 0.68 is half speed. */
function convertSpeedToRate(speed: number): number {
  if (Platform.OS !== 'ios') {
    return speed;
  }
  return 1 + (speed - 1) * (speed >= 1 ? 0.18 : 0.64);
}

export const speechEngine: SpeechEngine = {
  async listVoices() {
    const voices = await Speech.getAvailableVoicesAsync();
    // iOS also lists novelty voices, which must not come first and become the default.
    const getRank = ({ identifier, quality }: Speech.Voice): number =>
      Number(identifier.startsWith('com.apple.voice')) +
      Number(quality === Speech.VoiceQuality.Enhanced);
    return voices
      .filter(voice => !NETWORK_VOICE_PATTERN.test(voice.identifier))
      .sort((first, second) => getRank(second) - getRank(first))
      .map(({ identifier, name, language }) => ({
        id: identifier,
        name: name === identifier ? null : name,
        language,
      }));
  },

  speakUtterance({ text, voice, speed, volume }, { onStart, onWord, onDone, onError }) {
    Speech.speak(text, {
      voice: voice.id,
      // Android builds a Locale from the whole string, so it needs the primary subtag alone.
      language: Platform.OS === 'ios' ? voice.language : voice.language.split('-')[0],
      rate: convertSpeedToRate(speed),
      volume,
      onStart,
      onDone,
      onError,
      onBoundary: ({ charIndex, charLength }: { charIndex: number; charLength: number }) =>
        onWord?.(charIndex, charLength),
    });
  },

  stopSpeech: Speech.stop,
};
