import type { Instant } from '@cordon/contract/time';
import type { Generated, Selectable } from 'kysely';

export interface ReviewTables {
  reviewers: {
    email: string;
    id: Generated<string>;
    name: string;
    /** What they last opened, so that their colleagues are sent to something else. */
    openCaseId: null | string;
    openedAt: Instant | null;
  };
  reviewerSessions: { expiresAt: Instant; reviewerId: string; tokenHash: Buffer };
}

export type Reviewer = Selectable<ReviewTables['reviewers']>;
