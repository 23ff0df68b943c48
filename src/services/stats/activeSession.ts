import type { Database } from '@database/database';
import { incrementDailyTotal, type DailyTotal } from '@database/queries/dailyTotals';
import { upsertReadingSession, type ReadingSession } from '@database/queries/readingSessions';
import type { Crypto } from '@platform/crypto';

import { getLocalDate, getNextMidnightMs } from '../localDates';
import { EMPTY_TOTALS, sumTotals } from './readingTotals';
import { GOAL_PREFERENCES } from '../preferences/goalPreferences';
import type { Preferences } from '../preferences/preferences';

export interface ReadingAmount {
  pageCount: number;
  wordCount: number;
}

/** A session in progress, with the amounts that it has not added to the daily totals yet. */
export interface ActiveSession {
  readonly record: Readonly<ReadingSession>;
  /** Moves the end of the session to `timeMs`, and books the added time to its local dates. */
  extendSession(timeMs: number, isListening: boolean): void;
  addAmount(amount: ReadingAmount): void;
  /** After a failure, the next call saves the same amounts again. */
  saveSession(): Promise<void>;
}

export interface ActiveSessionDependencies {
  crypto: Crypto;
  database: Database;
  preferences: Preferences;
}

export function startSession(
  bookId: string,
  startedAt: number,
  { crypto, database, preferences }: ActiveSessionDependencies,
): ActiveSession {
  const record = {
    id: crypto.createUuid(),
    bookId,
    startedAt,
    endedAt: startedAt,
    pagesRead: 0,
    wordsRead: 0,
  };
  const unsavedTotals = new Map<string, DailyTotal>();
  /** Reading time that counts toward the speed once the session has words. A comic never has. */
  let wordlessMs = 0;

  function addToDate(date: string, amounts: Partial<DailyTotal>): void {
    unsavedTotals.set(date, {
      ...sumTotals([unsavedTotals.get(date) ?? EMPTY_TOTALS, { ...EMPTY_TOTALS, ...amounts }]),
      date,
      goalMinutes: preferences.getPreference(GOAL_PREFERENCES).dailyMinutes,
    });
  }

  return {
    record,

    extendSession(timeMs, isListening) {
      while (record.endedAt < timeMs) {
        const activeMs = Math.min(timeMs, getNextMidnightMs(record.endedAt)) - record.endedAt;
        const readingMs = isListening ? 0 : activeMs;
        const textReadingMs = record.wordsRead > 0 ? readingMs : 0;
        wordlessMs += readingMs - textReadingMs;
        addToDate(getLocalDate(record.endedAt), { activeMs, textReadingMs });
        record.endedAt += activeMs;
      }
    },

    addAmount({ pageCount, wordCount }) {
      const textReadingMs = wordCount > 0 ? wordlessMs : 0;
      wordlessMs -= textReadingMs;
      record.pagesRead += pageCount;
      record.wordsRead += wordCount;
      addToDate(getLocalDate(record.endedAt), {
        pagesRead: pageCount,
        wordsRead: wordCount,
        textReadingMs,
      });
    },

    async saveSession() {
      const snapshot = { ...record };
      const increments = [...unsavedTotals.values()];
      unsavedTotals.clear();
      try {
        await database.runTransaction(async transaction => {
          await upsertReadingSession(transaction, snapshot);
          for (const increment of increments) {
            await incrementDailyTotal(transaction, increment);
          }
        });
      } catch {
        // The reader already reports a full disk when it fails to save the position.
        increments.forEach(increment => addToDate(increment.date, increment));
      }
    },
  };
}
