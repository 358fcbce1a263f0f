import type { Credential } from '@cordon/contract/credentials/credential';
import type { Database } from '../database/tables';
import type { CredentialRow } from './tables';

export function credentialsOf(db: Database, memberId: string): Promise<CredentialRow[]> {
  return db
    .selectFrom('credentials')
    .selectAll()
    .where('memberId', '=', memberId)
    .orderBy('lapsesAt', 'desc')
    .orderBy('id')
    .execute();
}

/** One query, however many members. */
export async function credentialsByMember(
  db: Database,
  memberIds: string[],
): Promise<(memberId: string) => CredentialRow[]> {
  const held = new Map(memberIds.map((id): [string, CredentialRow[]] => [id, []]));
  const rows = await db
    .selectFrom('credentials')
    .selectAll()
    .where('memberId', 'in', memberIds)
    .execute();
  rows.forEach((row) => held.get(row.memberId)?.push(row));
  return (memberId) => held.get(memberId) ?? [];
}

export function presentCredential(credential: CredentialRow): Credential {
  return { ...credential, docUrl: `/credentials/${credential.id}/document` };
}
