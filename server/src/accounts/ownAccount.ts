import type { Me, ProfileEdit } from '@cordon/contract/accounts/calls';
import type { Instant } from '@cordon/contract/time';
import type { Change } from '../database/change';
import type { Database } from '../database/tables';
import type { Session } from './sessions';
import type { MemberRow } from './tables';

import { credentialsOf, presentCredential } from '../credentials/credentialsOf';
import { openInvitations } from '../organizations/invitations';
import { readOrganization } from '../organizations/membership';
import { invalidField } from '../Refusal';
import { lockUnsuspendedMember, presentMember, storedHome, updateMember } from './members';

export async function readMe(db: Database, { email, member }: Session, now: Instant): Promise<Me> {
  const isContractor = member?.role === 'contractor';
  const credentials = isContractor ? await credentialsOf(db, member.id) : [];
  const needsFirm = !isContractor && !member?.orgId;
  const missing: Me['missing'] = [];
  const hasOne = credentials.some(
    ({ lapsesAt, status }) => status !== 'rejected' && lapsesAt > now,
  );
  if (isContractor && !hasOne) {
    missing.push('credential');
  }
  if (member && needsFirm) {
    missing.push('organization');
  }
  return {
    credentials: credentials.map(presentCredential),
    email,
    invitations: needsFirm ? await openInvitations(db, { email }, now) : [],
    member: member && presentMember(member),
    missing,
    organization: member?.orgId ? await readOrganization(db, member.orgId) : null,
  };
}

export async function editProfile(
  change: Change,
  memberId: string,
  { homeGeo, ...edit }: ProfileEdit,
): Promise<MemberRow> {
  const member = await lockUnsuspendedMember(change, memberId);
  if (edit.name !== undefined && edit.name !== member.name) {
    const held = await credentialsOf(change.db, memberId);
    // Otherwise a verified account could be handed to someone else.
    if (member.status === 'active' || held.some(({ status }) => status === 'verified')) {
      throw invalidField('name', 'Your name has been verified, so only a reviewer can change it.');
    }
  }
  return updateMember(
    change,
    member,
    { ...edit, ...(homeGeo !== undefined && storedHome(homeGeo)) },
    { summary: 'Profile edited', type: 'member.edited' },
  );
}
