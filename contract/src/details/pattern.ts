import type { Instant } from '../time';

import { DateTime } from 'luxon';
import { z } from 'zod';

import { calendarDate } from '../fields';
import { fromWallClock } from '../wallClock';

export const MAX_SHIFTS = 60;
export const MAX_SHIFTS_A_DAY = 6;
const MAX_DAYS = 366;

const timeOfDay = z.iso.time({ error: 'Use a time such as 07:00.', precision: -1 });

export const patternSchema = z
  .object({
    firstDay: calendarDate,
    lastDay: calendarDate.describe('The last day on which shifts start'),
    weekdays: z
      .array(z.int().min(1).max(7))
      .max(7)
      .default([1, 2, 3, 4, 5, 6, 7])
      .describe('Monday is 1'),
    shifts: z
      .array(
        z.object({
          start: timeOfDay,
          end: timeOfDay.describe('On the next day, unless after the start'),
        }),
      )
      .min(1)
      .max(MAX_SHIFTS_A_DAY),
  })
  .check(({ issues, value }) => {
    const message = issues.length === 0 && problemWith(value);
    if (message) {
      issues.push({ code: 'custom', input: value, message, path: ['lastDay'] });
    }
  });

interface Pattern {
  firstDay: string;
  lastDay: string;
  shifts: { end: string; start: string }[];
  weekdays: number[];
}

export interface PlannedShift {
  endAt: Instant;
  /** Which of the day's shifts this is, from 0. */
  slot: number;
  startAt: Instant;
}

/** Each shift keeps its local times, so the one across a clock change is an hour short or long. */
export function planShifts(pattern: Pattern, zone: string): PlannedShift[] {
  return daysOf(pattern).flatMap((day) =>
    pattern.shifts.map(({ end, start }, slot) => ({
      endAt: fromWallClock(`${day.plus({ days: end > start ? 0 : 1 }).toISODate()}T${end}`, zone),
      slot,
      startAt: fromWallClock(`${day.toISODate()}T${start}`, zone),
    })),
  );
}

function spanOf({ firstDay, lastDay }: Pattern): number {
  return dayOf(lastDay).diff(dayOf(firstDay), 'days').days + 1;
}

function daysOf(pattern: Pattern): DateTime[] {
  return Array.from({ length: spanOf(pattern) }, (_, days) =>
    dayOf(pattern.firstDay).plus({ days }),
  ).filter(({ weekday }) => pattern.weekdays.includes(weekday));
}

function dayOf(date: string): DateTime {
  return DateTime.fromISO(date, { zone: 'utc' });
}

function problemWith(pattern: Pattern): string | undefined {
  if (spanOf(pattern) > MAX_DAYS) {
    return 'A detail spans at most a year.';
  }
  const count = daysOf(pattern).length * pattern.shifts.length;
  if (count === 0) {
    return 'No chosen weekday falls between the first day and the last.';
  }
  return count > MAX_SHIFTS
    ? `A detail has at most ${MAX_SHIFTS} shifts, and this makes ${count}.`
    : undefined;
}
