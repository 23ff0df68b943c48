import { between, eq, min, sql } from 'drizzle-orm';

import type { QueryContext } from '../database';
import { createEditStamp } from '../syncColumns';
import { dailyTotals } from '../tables/dailyTotals';

export type ReadingTotals = Pick<
  typeof dailyTotals.$inferSelect,
  'activeMs' | 'textReadingMs' | 'pagesRead' | 'wordsRead'
>;

export interface DailyTotal extends ReadingTotals {
  date: string;
  goalMinutes: number;
}

export interface Streaks {
  currentDayCount: number;
  longestDayCount: number;
}

function getRowId({ deviceId }: QueryContext, date: string): string {
  return `${date}:${deviceId}`;
}

/** Adds the amounts in `increment` to this device's row, and replaces the row's goal. */
export async function incrementDailyTotal(
  context: QueryContext,
  increment: DailyTotal,
): Promise<void> {
  await context.orm
    .insert(dailyTotals)
    .values({
      ...increment,
      id: getRowId(context, increment.date),
      updatedAt: Date.now(),
      deviceId: context.deviceId,
    })
    .onConflictDoUpdate({
      target: dailyTotals.id,
      set: {
        goalMinutes: increment.goalMinutes,
        activeMs: sql`${dailyTotals.activeMs} + ${increment.activeMs}`,
        textReadingMs: sql`${dailyTotals.textReadingMs} + ${increment.textReadingMs}`,
        pagesRead: sql`${dailyTotals.pagesRead} + ${increment.pagesRead}`,
        wordsRead: sql`${dailyTotals.wordsRead} + ${increment.wordsRead}`,
        ...createEditStamp(context, dailyTotals),
      },
    });
}

export async function updateDailyGoal(
  context: QueryContext,
  date: string,
  goalMinutes: number,
): Promise<void> {
  await context.orm
    .update(dailyTotals)
    .set({ goalMinutes, ...createEditStamp(context, dailyTotals) })
    .where(eq(dailyTotals.id, getRowId(context, date)));
}

/** Sums all devices for each date that has reading, with their lowest goal. Both dates are inclusive. */
export function listDailyTotals(
  { orm }: QueryContext,
  firstDate: string,
  lastDate: string,
): Promise<DailyTotal[]> {
  return orm
    .select({
      date: dailyTotals.date,
      goalMinutes: sql<number>`min(${dailyTotals.goalMinutes})`,
      activeMs: sql<number>`sum(${dailyTotals.activeMs})`,
      textReadingMs: sql<number>`sum(${dailyTotals.textReadingMs})`,
      pagesRead: sql<number>`sum(${dailyTotals.pagesRead})`,
      wordsRead: sql<number>`sum(${dailyTotals.wordsRead})`,
    })
    .from(dailyTotals)
    .where(between(dailyTotals.date, firstDate, lastDate))
    .groupBy(dailyTotals.date)
    .orderBy(dailyTotals.date);
}

export async function findFirstReadingDate({ orm }: QueryContext): Promise<string | null> {
  const [{ firstDate }] = await orm.select({ firstDate: min(dailyTotals.date) }).from(dailyTotals);
  return firstDate;
}

/**
 * Measures the runs of consecutive dates that met their goal. The current run is the one that ends on
 * `lastDate` or the day before. SQLite does the work, so that years of history are never loaded.
 */
export async function measureStreaks(
  { orm }: QueryContext,
  lastDate: string,
  firstDate: string = '',
): Promise<Streaks> {
  const { date, activeMs, goalMinutes } = dailyTotals;
  // Within a run, a date's day number minus its row number is constant.
  const [[currentDayCount, longestDayCount]] = await orm.values<[number, number]>(sql`
    with met_dates as (
      select ${date}, julianday(${date}) - row_number() over (order by ${date}) as run_id
      from ${dailyTotals}
      where ${between(date, firstDate, lastDate)}
      group by ${date}
      having sum(${activeMs}) >= min(${goalMinutes}) * 60000
    ), runs as (
      select count(*) as day_count, max(date) as end_date from met_dates group by run_id
    )
    select
      coalesce(max(day_count) filter (where end_date >= date(${lastDate}, '-1 day')), 0),
      coalesce(max(day_count), 0)
    from runs`);
  return { currentDayCount, longestDayCount };
}
