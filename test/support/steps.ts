import { randomUUID } from 'node:crypto';

import { lockMember } from '../../server/src/accounts/members';
import { reinstateMember, suspendMember } from '../../server/src/accounts/standing';
import { lockCredential } from '../../server/src/credentials/changeCredential';
import { rejectCredential, verifyCredential } from '../../server/src/credentials/reviewCredential';
import { runChange } from '../../server/src/database/change';
import { rooms } from '../../server/src/live/rooms';
import { lockDifference, settleDifference } from '../../server/src/payments/loweredHours';
import { everyPage } from './everyPage';
import { licensePhoto } from './photos';

export function answer(person, action, assignment = person.place, as?) {
  return person.patch(`/assignments/${assignment.id}`, { action, as });
}

/** Rank 0 is a seat. */
export function pick(owner, roleId, member, rank = 0) {
  const kind = rank === 0 ? 'primary' : 'backup';
  return owner.post('/assignments', { kind, memberId: member.id, rank, roleId });
}

export function release(owner, { id }) {
  return owner.post(`/assignments/${id}/release`, { reason: 'The client asked.' });
}

/** The job's first role as its organization sees it, with its assignments' `statuses`. */
export async function firstRole({ job, owner }) {
  const [role] = (await owner.get(`/jobs/${job.id}`)).roles;
  return { ...role, statuses: role.assignments.map(({ status }) => status) };
}

export async function jobStatus({ job, owner }) {
  return (await owner.get(`/jobs/${job.id}`)).status;
}

/** The trail's events whose type begins with `prefix`. */
export async function eventsOf({ job, owner }, prefix = '') {
  const events = await everyPage(owner, `/audit/${job.id}?limit=200`);
  return events.filter(({ type }) => type.startsWith(prefix));
}

export async function noticesOf(person, kind) {
  const { items } = await person.get('/notifications?limit=200');
  return items.filter((notice) => notice.kind === kind);
}

/** Resolves to "ok", or to the refusal's code. */
export function outcomeOf(call) {
  return call.then(
    () => 'ok',
    (error) => error.code ?? error.body?.code ?? Promise.reject(error),
  );
}

/** What the socket has heard, once all that was sent to it so far has arrived. */
export async function allHeard(cordon, person, { heard, socket }, name) {
  const arrived = new Promise((resolve) => socket.once('marker', resolve));
  cordon.context.live.emit([rooms.member(person.id)], 'marker', {});
  await arrived;
  return heard(name);
}

export async function photoForm(id = randomUUID()) {
  const form = new FormData();
  form.set('id', id);
  form.set('photo', new Blob([await licensePhoto()]), 'photo.jpg');
  return form;
}

/** A reviewer's decisions, through the operations that the console calls. */
export function decisionsOn({ context }) {
  const decide = (lock, id, operation, ...details) =>
    runChange(context, { id: null, name: 'Priya Raman' }, async (change) =>
      operation(change, await lock(change, id), ...details),
    );
  return {
    award: ({ id }, cents) => decide(lockDifference, id, settleDifference, cents, 'By the log.'),
    reinstate: ({ id }) => decide(lockMember, id, reinstateMember),
    reject: ({ credentials }) =>
      decide(lockCredential, credentials[0].id, rejectCredential, 'Revoked.'),
    suspend: ({ id }) => decide(lockMember, id, suspendMember, 'Under review.'),
    verify: ({ credentials }, expiresAt?) =>
      decide(lockCredential, credentials[0].id, verifyCredential, expiresAt),
  };
}
