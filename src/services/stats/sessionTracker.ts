import type { DataChanges } from '../dataChanges';
import {
  startSession,
  type ActiveSession,
  type ActiveSessionDependencies,
  type ReadingAmount,
} from './activeSession';

/**
 * Turns activity into reading sessions and daily totals. It reads the clock on each call and sets no
 * timer, because Android suspends JS timers in the background. No method rejects.
 */
export interface SessionTracker {
  /** Reports a touch, a page turn or scrolling. It is ignored while listening. */
  recordReading(bookId: string, amount?: ReadingAmount): Promise<void>;
  /** Reports that the page is no longer on screen. Listening continues. */
  stopReading(): Promise<void>;
  /** Read-aloud calls this when it starts, and then for every utterance. */
  recordListening(bookId: string): Promise<void>;
  stopListening(): Promise<void>;
}

const MIN_SESSION_DURATION_MS = 30_000;
const IDLE_TIMEOUT_MS = 120_000;
const SAVE_INTERVAL_MS = 5000;

export function createSessionTracker(
  dependencies: ActiveSessionDependencies & { dataChanges: DataChanges },
): SessionTracker {
  let session: ActiveSession | null = null;
  let isListening = false;
  let savedAt = 0;

  async function saveIfLongEnough(target: ActiveSession): Promise<void> {
    const { startedAt, endedAt } = target.record;
    if (endedAt - startedAt >= MIN_SESSION_DURATION_MS) {
      savedAt = endedAt;
      await target.saveSession();
    }
  }

  /** A clock that was set back also ends the session. */
  function hasTimedOut({ record }: ActiveSession, timeMs: number): boolean {
    return timeMs < record.endedAt || timeMs - record.endedAt > IDLE_TIMEOUT_MS;
  }

  async function endSession(): Promise<void> {
    const endedSession = session;
    if (!endedSession) {
      return;
    }
    const now = Date.now();
    if (!hasTimedOut(endedSession, now)) {
      endedSession.extendSession(now, isListening);
    }
    session = null;
    isListening = false;
    await saveIfLongEnough(endedSession);
    dependencies.dataChanges.notifyChange('stats');
  }

  async function recordActivity(
    bookId: string,
    isListeningActivity: boolean,
    amount?: ReadingAmount,
  ): Promise<void> {
    const now = Date.now();
    const isInterrupted =
      session && (session.record.bookId !== bookId || hasTimedOut(session, now));
    const ending = isInterrupted ? endSession() : undefined;

    // The page that is turned after an idle gap was read in time that is not counted.
    const countedAmount = session || !amount ? amount : { ...amount, wordCount: 0 };
    session ??= startSession(bookId, now, dependencies);
    session.extendSession(now, isListening);
    isListening = isListeningActivity;
    if (countedAmount) {
      session.addAmount(countedAmount);
    }
    const isSaveDue = !!amount?.pageCount || Math.abs(now - savedAt) >= SAVE_INTERVAL_MS;
    await Promise.all([ending, isSaveDue && saveIfLongEnough(session)]);
  }

  return {
    async recordReading(bookId, amount) {
      if (!(isListening && session && !hasTimedOut(session, Date.now()))) {
        await recordActivity(bookId, false, amount);
      }
    },
    stopReading: async () => (isListening ? undefined : endSession()),
    recordListening: bookId => recordActivity(bookId, true),
    stopListening: async () => (isListening ? endSession() : undefined),
  };
}
