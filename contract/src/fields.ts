import { IANAZone } from 'luxon';
import { z } from 'zod';

import { formatCents, parseDollars } from './money';
import { plainMessage } from './plainMessages';
import { toInstant } from './time';

z.config({ customError: plainMessage });

export const MAX_JSON_BYTES = 256 * 1024;
const MAX_SKILLS = 30;

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Anything that a person types. */
export function text(min: number, max: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(min)
    .max(max, { abort: true })
    .refine((value) => !UNSTORABLE.test(value), 'This holds a character that cannot be saved.')
    .normalize();
}

export function cents(min: number, max: number): z.ZodInt {
  return z
    .int()
    .min(min, `Enter at least ${formatCents(min)}.`)
    .max(max, `Enter at most ${formatCents(max)}.`);
}

/** A form's dollar field: reads what was typed, then applies the API's rule for the cents. */
export function typedDollars(rule: z.ZodInt): z.ZodType<number, string> {
  return z
    .string()
    .transform(parseDollars)
    .pipe(z.number('Enter an amount such as 45 or 45.50.'))
    .pipe(rule);
}

/** A number in a query string, where an empty value must not read as zero. */
export function queryNumber(rule: z.ZodNumber): z.ZodType<number, number | string> {
  return z.union([z.number(), z.string().trim().min(1).transform(Number)]).pipe(rule);
}

export const id = z.guid().toLowerCase();
export const byId = z.object({ id });
export const nothing = z.object({});
export const reason = text(1, 1000);

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an email address such as name@example.com.'));

/** An instant in a request, in any offset. It comes out as an `Instant`. */
export const instant = z
  .string()
  // ISO 8601 lets the seconds be left out.
  .overwrite((value) => value.replace(/^(.{10}T\d\d:\d\d)(?=[+Z-])/, '$1:00'))
  .check(
    z.iso.datetime({
      abort: true,
      error: 'Use a time such as 2027-03-12T07:00:00Z.',
      offset: true,
    }),
  )
  .refine((value) => value >= '1970' && value < '2200', 'Use a year from 1970 to 2199.')
  .transform(toInstant);

/** An instant in a response. */
export const stamp = z.string().meta({ format: 'date-time' });

export const calendarDate = z.iso
  .date({ abort: true, error: 'Use a real date, written as YYYY-MM-DD.' })
  .refine((value) => value >= '1970' && value < '2200', 'Use a year from 1970 to 2199.');

export const timeZone = text(1, 64).refine(
  (zone) => IANAZone.isValidZone(zone),
  'Use a time zone such as America/Los_Angeles.',
);

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const geo = z.object({ lat: latitude, lng: longitude });

/** Skills match whatever their letter case or spacing. */
export function skillKey(name: string): string {
  return name.toLowerCase().replaceAll(/[\s_-]+/g, ' ');
}

export const skill = text(1, 60);

export const skills = z
  .array(skill)
  .max(MAX_SKILLS, `List at most ${MAX_SKILLS} skills.`)
  .transform((names) => [...new Map(names.map((name) => [skillKey(name), name])).values()]);
