import type { Generated } from 'kysely';

export interface ReviewTables {
  reviewers: { email: string; id: Generated<string>; name: string };
}
