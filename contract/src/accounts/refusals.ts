import type { RefusalTable } from '../refusalTable';

export const accountRefusals = {
  already_onboarded: [409, 'This account is already set up.'],
  not_onboarded: [403, 'Finish setting up your account first.'],
  pending_review: [403, 'Your account is still being reviewed.'],
  signed_out: [401, 'You are signed out. Sign in again.'],
  suspended: [403, 'Your account is suspended.'],
  too_many_codes: [429, 'Too many codes were asked for. Try again in 15 minutes.'],
  wrong_code: [400, 'That code is wrong or has expired. Use the newest one, or ask for another.'],
} as const satisfies RefusalTable;
