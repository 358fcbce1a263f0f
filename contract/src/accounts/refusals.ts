import type { RefusalTable } from '../refusalTable';

export const accountRefusals = {
  already_onboarded: [409, 'This account is already set up.'],
  already_decided: [409, 'This changed after you opened it. Look at it again.'],
  already_member: [409, 'This person is already in your organization.'],
  cannot_approve: [409, 'This member cannot be approved yet.'],
  cannot_delete: [409, 'This account cannot be deleted yet.'],
  invitation_spent: [409, 'This invitation was already used, or has expired.'],
  not_onboarded: [403, 'Finish setting up your account first.'],
  pending_review: [403, 'Your account is still being reviewed.'],
  signed_out: [401, 'You are signed out. Sign in again.'],
  suspended: [403, 'Your account is suspended.'],
  too_many_codes: [429, 'Too many codes were asked for. Try again in 15 minutes.'],
  wrong_code: [400, 'That code is wrong or has expired. Use the newest one, or ask for another.'],
} as const satisfies RefusalTable;
