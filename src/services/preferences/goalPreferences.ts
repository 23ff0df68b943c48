import { z } from 'zod';

import { defineObjectPreference } from './defineObjectPreference';

export const GOAL_MINUTES_RANGE = { min: 5, max: 600 };

export const GOAL_MINUTES_SCHEMA = z.int().min(GOAL_MINUTES_RANGE.min).max(GOAL_MINUTES_RANGE.max);

export const GOAL_PREFERENCES = defineObjectPreference('goal', {
  dailyMinutes: GOAL_MINUTES_SCHEMA.catch(20),
  /** The reached milestones that Stats no longer announces. */
  seenMilestoneIds: z.array(z.string()).catch([]),
});
