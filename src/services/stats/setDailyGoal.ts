import type { Database } from '@database/database';
import { updateDailyGoal } from '@database/queries/dailyTotals';

import type { DataChanges } from '../dataChanges';
import { getLocalDate } from '../localDates';
import { GOAL_PREFERENCES } from '../preferences/goalPreferences';
import type { Preferences } from '../preferences/preferences';

interface SetDailyGoalDependencies {
  database: Database;
  dataChanges: DataChanges;
  preferences: Preferences;
}

/** The goal applies from today. Earlier days keep the goal that they had. */
export async function setDailyGoal(
  dailyMinutes: number,
  { database, dataChanges, preferences }: SetDailyGoalDependencies,
): Promise<void> {
  await updateDailyGoal(database, getLocalDate(), dailyMinutes);
  preferences.setPreference(GOAL_PREFERENCES, {
    ...preferences.getPreference(GOAL_PREFERENCES),
    dailyMinutes,
  });
  dataChanges.notifyChange('stats');
}
