import { z } from 'zod';

export const licenseType = z.enum([
  'armed',
  'unarmed',
  'executive_protection',
  'first_aid',
  'firearms',
  'driver',
  'other',
]);
export type LicenseType = z.output<typeof licenseType>;

/** "Other" is free text, so nothing could be checked against it. */
export const requirableType = licenseType.exclude(['other']);
export type RequirableType = z.output<typeof requirableType>;

export const licenseNames: Record<LicenseType, string> = {
  armed: 'Armed',
  unarmed: 'Unarmed guard',
  executive_protection: 'Executive protection',
  first_aid: 'First aid',
  firearms: 'Firearms',
  driver: 'Driver',
  other: 'Other',
};

export const jurisdiction = z
  .string()
  .trim()
  .toUpperCase()
  .max(12, { abort: true })
  .overwrite((code) => code.replace(/[\s_–-]+/, '-'))
  .regex(/^[A-Z]{2}(-[\dA-Z]{1,3})?$/, 'Use an ISO 3166 code such as US-CA or GB.');
