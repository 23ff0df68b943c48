import { setImmediate as waitForPendingEvents } from 'node:timers/promises';

import type { SimulatedSpeech } from '@dev/adapters/simulatedSpeech';

/** Delivers the engine's callbacks one by one, without any timer, until `isDone` returns true. */
export async function speakUntil(speech: SimulatedSpeech, isDone: () => boolean) {
  while (!isDone()) {
    speech.advanceSpeech();
    await waitForPendingEvents();
  }
}
