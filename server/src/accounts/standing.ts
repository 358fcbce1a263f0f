import type { Change } from '../database/change';
import type { MemberRow } from './tables';

import { memberStatus } from '@cordon/contract/accounts/member';

import { credentialsOf } from '../credentials/credentialsOf';
import { rooms } from '../live/rooms';
import { roomsOfMember } from '../live/roomsOf';
import { notify } from '../notifications/notify';
import { invalidField, Refusal } from '../Refusal';
import { lockPlacesOf, recheckPlaces } from '../staffing/recheckPlaces';
import { updateMember } from './members';

// A reviewer's decisions about a member. Each takes the member locked.

export async function approveMember(change: Change, member: MemberRow): Promise<MemberRow> {
  requireStatus(member, 'pending_review');
  const obstacle = await obstacleToApproval(change, member);
  if (obstacle) {
    throw new Refusal('cannot_approve', obstacle);
  }
  const joined = await roomsOfMember(change.db, { ...member, status: 'active' });
  change.afterCommit((live) => live.reseat(member.id, [], joined));
  await tell(
    change,
    member,
    'Your account is approved',
    'Welcome to Cordon. Your account is now live.',
  );
  return updateMember(
    change,
    member,
    { approvedAt: change.now, reviewNote: null, status: 'active' },
    { summary: `${member.name} approved`, type: 'member.approved' },
  );
}

/** Leaves the member pending, with a note that says what to mend. */
export async function askForChanges(
  change: Change,
  member: MemberRow,
  note: string,
): Promise<MemberRow> {
  requireStatus(member, 'pending_review');
  await tell(change, member, 'Your application needs a change', note);
  return updateMember(
    change,
    member,
    { reviewNote: note },
    { detail: note, summary: `${member.name} not approved yet`, type: 'member.noted' },
  );
}

export async function suspendMember(
  change: Change,
  member: MemberRow,
  reason: string,
): Promise<MemberRow> {
  requireStatus(member, 'active', 'pending_review');
  change.afterCommit((live) => live.disconnect(rooms.member(member.id)));
  const suspended = await updateMember(
    change,
    member,
    { status: 'suspended' },
    { detail: reason, summary: `${member.name} suspended`, type: 'member.suspended' },
  );
  await recheckPlaces(change, suspended, await lockPlacesOf(change, member.id));
  await tell(change, member, 'Your account is suspended', reason);
  return suspended;
}

/** Someone who was never approved goes back to waiting, and not past the review. */
export async function reinstateMember(change: Change, member: MemberRow): Promise<MemberRow> {
  requireStatus(member, 'suspended');
  await tell(change, member, 'Your account is reinstated', 'The suspension has been lifted.');
  return updateMember(
    change,
    member,
    { status: member.approvedAt ? 'active' : 'pending_review' },
    { summary: `${member.name} reinstated`, type: 'member.reinstated' },
  );
}

export async function renameMember(
  change: Change,
  member: MemberRow,
  name: string,
): Promise<MemberRow> {
  requireStatus(member, ...memberStatus.options);
  if (name === member.name) {
    throw invalidField('name', 'This is their name already.');
  }
  await tell(change, member, 'Your name was corrected', `It now reads ${name}.`);
  return updateMember(
    change,
    member,
    { name },
    { detail: `Was ${member.name}`, summary: `Name corrected to ${name}`, type: 'member.renamed' },
  );
}

export async function obstacleToApproval(
  { db, now }: Pick<Change, 'db' | 'now'>,
  member: MemberRow,
): Promise<string | undefined> {
  if (member.role !== 'contractor') {
    return member.orgId ? undefined : 'They belong to no organization.';
  }
  const held = await credentialsOf(db, member.id);
  const verified = held.some(({ lapsesAt, status }) => status === 'verified' && lapsesAt > now);
  return verified ? undefined : 'Approval needs one verified credential.';
}

function requireStatus(member: MemberRow, ...allowed: MemberRow['status'][]): void {
  if (member.authId === null || !allowed.includes(member.status)) {
    throw new Refusal('already_decided');
  }
}

function tell(change: Change, member: MemberRow, title: string, body: string): Promise<void> {
  return notify(change, [member.id], {
    body,
    email: true,
    kind: 'review',
    subject: { type: 'account' },
    title,
  });
}
