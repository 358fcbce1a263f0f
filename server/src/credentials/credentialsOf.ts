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

export function presentCredential(credential: CredentialRow): Credential {
  return { ...credential, docUrl: `/credentials/${credential.id}/document` };
}
