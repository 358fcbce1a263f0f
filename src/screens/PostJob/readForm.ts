import type { Instant } from '@cordon/contract/time';
import type { JobForm } from './jobForm';

import { detailPostingSchema } from '@cordon/contract/details/calls';
import { postingSchema } from '@cordon/contract/jobs/posting';
import { parseDollars } from '@cordon/contract/money';
import { fromWallClock, toWallClock } from '@cordon/contract/wallClock';
import { z } from 'zod';

/** Turns what was typed into what the API takes. The contract's own schemas then judge it. */
export function toRequest(form: JobForm): Record<string, unknown> {
  return {
    ...form,
    endAt: instantOf(form, form.endAt),
    jurisdiction: form.jurisdiction || null,
    pattern: { ...form.pattern, weekdays: form.pattern.weekdays.map(Number) },
    postRadiusM: numberOf(form.postRadiusM),
    rateCents: centsOf(form.rateCents),
    roles: form.roles.map((role) => ({
      ...role,
      count: numberOf(role.count),
      rateCents: centsOf(role.rateCents),
      slots:
        role.slots.length > 0 && form.pattern.shifts.length > 1
          ? role.slots.map(Number)
          : undefined,
    })),
    standbyCents: centsOf(form.standbyCents),
    startAt: instantOf(form, form.startAt),
    status: 'open',
    welfareCheckMinutes: numberOf(form.welfareCheckMinutes),
  };
}

export const jobFormSchema = z.custom<JobForm>().transform((form, { issues }) => {
  const refuse = (path: PropertyKey[], message: string): unknown =>
    issues.push({ code: 'custom', input: form, message, path });
  for (const field of form.schedule === 'one' ? (['startAt', 'endAt'] as const) : []) {
    const instant = instantOf(form, form[field]);
    if (instant && toWallClock(instant, form.timeZone) !== form[field]) {
      refuse([field], 'The clocks skip this time at the site. Choose another.');
    }
  }
  const { data, error } = (form.schedule === 'one' ? postingSchema : detailPostingSchema).safeParse(
    toRequest(form),
  );
  for (const { code, message, path } of error?.issues ?? []) {
    const isAmount = code === 'invalid_type' && String(path.at(-1)).endsWith('Cents');
    refuse(path, isAmount ? 'Enter an amount such as 45 or 45.50.' : message);
  }
  return data ?? z.NEVER;
});

function instantOf({ savedTimes, timeZone }: JobForm, wallClock: string): Instant | null {
  if (!wallClock || !timeZone) {
    return null;
  }
  return (
    savedTimes.find((saved) => toWallClock(saved, timeZone) === wallClock) ??
    fromWallClock(wallClock, timeZone)
  );
}

function numberOf(typed: string): null | number {
  return typed.trim() ? Number(typed) : null;
}

function centsOf(typed: string): null | number {
  return typed.trim() ? (parseDollars(typed) ?? NaN) : null;
}
