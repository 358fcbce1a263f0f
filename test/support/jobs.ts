import { HOUR, plus } from '@cordon/contract/time';

import { accountOf, ownerFor } from '../../server/src/payments/processor';
import { contractor, operator } from './people';

export const SITE = { lat: 34.0505, lng: -118.2599 };
const PRIMARY_NAMES = ['Dana Okafor', 'Theo Brandt', 'Sam Reyes'];
const BACKUP_NAMES = ['Lena Sato', 'Rafael Vega', 'Mei Ito'];

export function role(overrides = {}) {
  return {
    count: 1,
    detailType: 'unarmed',
    name: 'Door',
    requiredTypes: ['unarmed'],
    ...overrides,
  };
}

/** An open team job of eight hours at $30, starting in two days. */
export function posting(cordon, overrides = {}) {
  const startAt = overrides.startAt ?? plus(cordon.clock.now(), 48 * HOUR);
  return {
    address: '900 Wilshire Blvd',
    city: 'Los Angeles',
    description: 'Meet arriving guests at the north door.',
    endAt: plus(startAt, 8 * HOUR),
    geo: SITE,
    rateCents: 3000,
    roles: [role()],
    startAt,
    status: 'open',
    title: 'Gala arrival detail',
    type: 'team',
    ...overrides,
  };
}

/** Picks the member, who accepts. Rank 0 is a seat. */
export async function hire(owner, roleId, member, rank = 0) {
  const kind = rank === 0 ? 'primary' : 'backup';
  const offer = await owner.post('/assignments', { kind, memberId: member.id, rank, roleId });
  return member.patch(`/assignments/${offer.id}`, { action: 'accept' });
}

/** An open job of one role with every seat taken. Each person carries their `place`. */
export async function coveredJob(
  cordon,
  { backups = 1, owner = undefined, seats = 1, ...terms } = {},
) {
  owner ??= await operator(cordon);
  const job = await owner.post(
    '/jobs',
    posting(cordon, { roles: [role({ count: seats })], ...terms }),
  );
  const [{ id: roleId, requiredTypes: licenses }] = job.roles;

  async function hireNew(name, rank) {
    const member = await contractor(cordon, { home: null, licenses, name });
    return { ...member, place: await hire(owner, roleId, member, rank) };
  }

  const team = { backups: [], job, owner, primaries: [], roleId };
  for (let seat = 0; seat < seats; seat += 1) {
    team.primaries.push(await hireNew(PRIMARY_NAMES[seat] ?? `Guard ${seat + 1}`, 0));
  }
  for (let rank = 1; rank <= backups; rank += 1) {
    team.backups.push(await hireNew(BACKUP_NAMES[rank - 1], rank));
  }
  return { ...team, backup: team.backups[0], primary: team.primaries[0] };
}

/** Gives an operator's firm a card, or a contractor a payout account. */
export async function connectPayments(cordon, person, behavior = 'pays') {
  cordon.processor.connect(await accountOf(cordon.context, ownerFor(person)), behavior);
}

/** A covered job, funded. */
export async function staffedJob(cordon, options?) {
  const team = await coveredJob(cordon, options);
  await connectPayments(cordon, team.owner);
  await team.owner.post('/payments/fund', { jobId: team.job.id });
  return team;
}

/** A staffed job that starts now, with every primary checked in. */
export async function activeJob(cordon, options = {}) {
  const team = await staffedJob(cordon, { startAt: cordon.clock.now(), ...options });
  for (const primary of team.primaries) {
    await primary.post(`/jobs/${team.job.id}/check-in`, { geo: SITE });
  }
  return team;
}
