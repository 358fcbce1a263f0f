import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { Change } from '../database/change';
import type { Team } from './team';

import { moveAssignment } from './moveAssignment';

/** Numbers the backups from 1, in the order given. */
export async function rankBackups(
  change: Change,
  team: Team,
  backups: Assignment[],
): Promise<void> {
  for (const [index, backup] of backups.entries()) {
    const rank = index + 1;
    if (backup.rank !== rank) {
      await moveAssignment(
        change,
        team,
        backup,
        { rank },
        { summary: `${backup.memberName} moved to backup ${rank}`, type: 'assignment.reordered' },
      );
    }
  }
}
