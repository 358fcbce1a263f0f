import type { AuditEvent } from '@cordon/contract/audit/event';
import type { Findings } from '@cordon/contract/audit/findings';
import type { Team } from '../staffing/team';
import type { Trail } from './readTrail';
import type { Place, Replay } from './replay';

import { licenseNames } from '@cordon/contract/credentials/licenses';
import { earliest, latest } from '@cordon/contract/time';

import { checkChain } from './checkChain';
import { dutyOf } from './coverage';
import { replayTrail } from './replay';

/** Reads the trail once, checking every hash, and shows each event to `watch` on the way. */
export async function examineTrail(
  trail: Trail,
  team: Team,
  watch?: (event: AuditEvent) => void,
): Promise<{ findings: Findings; replay: Replay }> {
  const { id, timeZone, title } = team.job;
  const chain = checkChain(id);
  const replay = await replayTrail(trail, (event) => {
    chain.take(event);
    watch?.(event);
  });
  const posted = [...replay.places.values()].filter(({ checkedInAt }) => checkedInAt !== null);
  const findings = {
    damage: chain.damage(trail.head),
    eventCount: trail.head.seq,
    lastHash: trail.head.hash,
    licenseDoubts: [...new Set(posted.flatMap((place) => doubtsAbout(place, team, replay)))],
    licenseFreeRoles: team.roles.flatMap(({ name, requiredTypes }) =>
      requiredTypes.length > 0 ? [] : name,
    ),
    timeZone,
    title,
    wentOnPost: new Set(posted.map(({ memberId }) => memberId)).size,
  };
  return { findings, replay };
}

/** Judges with hindsight: a license that was good on the day may have been struck down since. */
function doubtsAbout(place: Place, { roles }: Team, { judgments }: Replay): string[] {
  const { agreedEnd, memberName, proofs } = place;
  const required = roles.find(({ id }) => id === place.roleId)?.requiredTypes ?? [];
  const reliedOn = dutyOf(place).flatMap((duty) =>
    proofs.flatMap(({ from, licenses }, index) => {
      const until = earliest(duty.to, agreedEnd, proofs[index + 1]?.from ?? null);
      return latest(from, duty.from) < until ? { licenses, until } : [];
    }),
  );
  return reliedOn.flatMap(({ licenses, until }) =>
    required.flatMap((type) => {
      const name = `${licenseNames[type].toLowerCase()} license`;
      const license = licenses.find((held) => held.type === type);
      const judgment = license && judgments.get(license.id);
      if (judgment?.status === 'rejected') {
        return `${memberName}’s ${name} was rejected after they went on post.`;
      }
      return license && (judgment ?? license).lapsesAt >= until
        ? []
        : `${memberName} was on post without a valid ${name}.`;
    }),
  );
}
