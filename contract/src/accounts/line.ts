import type { z } from 'zod';

import { text } from '../fields';

// A zero-width space, and the overrides that make text read in another order than it is stored.
const INVISIBLE = /[\u200B\u202A-\u202E\u2066-\u2069]/g;
const GAP = /[\s\p{Control}]+/gu;

/** A name or a number that reviewers vouch for: one line, without what pasting brings along. */
export function line(min: number, max: number): z.ZodString {
  return text(0, max)
    .overwrite((typed) => typed.replaceAll(INVISIBLE, '').replaceAll(GAP, ' ').trim())
    .min(min);
}
