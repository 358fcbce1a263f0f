import type { Credential } from '@cordon/contract/credentials/credential';
import type { Instant } from '@cordon/contract/time';
import type { Generated, Selectable } from 'kysely';

export interface CredentialTables {
  credentials: Omit<Credential, 'docUrl' | 'id'> & {
    createdAt: Instant;
    id: Generated<string>;
    photoId: null | string;
    reviewerName: null | string;
    revision: Generated<number>;
    warned: Generated<boolean>;
  };
  photos: {
    digest: Buffer;
    height: number;
    id: Generated<string>;
    jpeg: Buffer;
    ownerId: string;
    width: number;
  };
}

export type CredentialRow = Selectable<CredentialTables['credentials']>;
