import type { MemberRole, MemberStatus } from '@cordon/contract/accounts/member';
import type { Instant } from '@cordon/contract/time';
import type { ColumnType, Generated, Selectable } from 'kysely';

/** A code for the app does not open the review console, nor the other way round. */
export type CodeAudience = 'member' | 'reviewer';

export interface AccountTables {
  accounts: { email: string; id: Generated<string> };
  members: {
    approvedAt: Instant | null;
    /** Null once the account is deleted. */
    authId: null | string;
    completedDeployments: Generated<number>;
    createdAt: Instant;
    homeLat: null | number;
    homeLng: null | number;
    hourlyRate: Generated<number>;
    id: Generated<string>;
    name: string;
    orgId: null | string;
    rating: null | number;
    region: string;
    reviewNote: null | string;
    /** Grows with each decision or edit, so that a reviewer cannot decide on an older view. */
    revision: Generated<number>;
    role: MemberRole;
    /** For a viewer. Otherwise `viewerJobs` names their deployments. */
    seesAllJobs: Generated<boolean>;
    /** The skills as searches compare them. Written with `skills`, and read only by the database. */
    skillKeys: ColumnType<never, string[] | undefined, string[]>;
    skills: Generated<string[]>;
    status: MemberStatus;
    timeZone: string;
  };
  sessions: {
    accountId: string;
    deviceToken: null | string;
    expiresAt: Instant;
    tokenHash: Buffer;
  };
  signInCodes: {
    audience: CodeAudience;
    codeHash: Buffer | null;
    email: string;
    id: Generated<number>;
    networkAddress: string;
    requestedAt: Instant;
    triesLeft: number;
  };
}

export type MemberRow = Selectable<AccountTables['members']>;
