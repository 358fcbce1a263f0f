import type { Instant } from '@cordon/contract/time';
import type { Change } from '../database/change';
import type { Refusal } from '../Refusal';
import type { Team } from '../staffing/team';

/** Something that a charge pays for. It is priced before the charge, and again after it. */
export interface Purchase {
  deliver(change: Change, team: Team): Promise<void>;
  /** Cents, or why the team cannot have it now. */
  price(team: Team, now: Instant): number | Refusal;
}
