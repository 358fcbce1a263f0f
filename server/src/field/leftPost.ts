import type { Ping } from '@cordon/contract/field/calls';
import type { Position } from '@cordon/contract/field/position';
import type { Context } from '../context';
import type { Change } from '../database/change';
import type { StoredPing } from './storePings';

import { distanceKm } from '@cordon/contract/geo';
import { formatDistance } from '@cordon/contract/wording';

import { runChange, SERVER } from '../database/change';
import { notify, notifyOperators } from '../notifications/notify';
import { moveAssignment } from '../staffing/moveAssignment';
import { lockTeam } from '../staffing/team';
import { newestFixes } from './positions';

const FIXES_IN_A_ROW = 2;

type Post = NonNullable<StoredPing['post']>;
type Fix = Omit<Position, 'memberId'>;

/** Warns once when a guard leaves the post, and is ready to again once they are back. */
export async function watchPost(
  context: Context,
  memberId: string,
  ping: Ping,
  post: Post,
): Promise<void> {
  if (crosses(ping, post, post.away)) {
    await runChange(context, SERVER, (change) => settleCrossing(change, memberId, ping, post));
  }
}

// Leaving needs the fix's whole margin outside, so that a poor signal raises no warning.
function crosses(fix: Fix, post: Post, away: boolean): boolean {
  const meters = distanceKm(fix, post) * 1000;
  return away ? meters <= post.radiusM : meters - fix.accuracyM > post.radiusM;
}

async function settleCrossing(
  change: Change,
  memberId: string,
  ping: Ping,
  post: Post,
): Promise<void> {
  const team = await lockTeam(change, ping.jobId);
  const place = team.assignments.find(
    (held) => held.memberId === memberId && held.status === 'on_duty' && ping.at < held.endAt,
  );
  const away = Boolean(place?.leftPostAt);
  const fixes = await newestFixes(change.db, ping.jobId, [memberId], FIXES_IN_A_ROW);
  // One fix that was sent twice is still one.
  const crossings = new Set(fixes.filter((fix) => crosses(fix, post, away)).map(({ at }) => at));
  if (!place || crossings.size < FIXES_IN_A_ROW) {
    return;
  }
  if (away) {
    const summary = `${place.memberName} is back on post`;
    await moveAssignment(
      change,
      team,
      place,
      { leftPostAt: null },
      { summary, type: 'field.back_on_post' },
    );
    return;
  }

  const summary = `${place.memberName} left the post`;
  const detail = `${formatDistance(distanceKm(ping, post) * 1000)} from the site`;
  await moveAssignment(
    change,
    team,
    place,
    { leftPostAt: change.now },
    { detail, summary, type: 'field.left_post' },
  );
  const notice = {
    body: `${detail} on ${team.job.title}.`,
    kind: 'left_post',
    subject: { id: ping.jobId, type: 'deployment' },
    urgent: true,
  } as const;
  await notify(change, [memberId], { ...notice, title: 'You have left your post' });
  await notifyOperators(change, team.job.orgId, { ...notice, title: summary });
}
