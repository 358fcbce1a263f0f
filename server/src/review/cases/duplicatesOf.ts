import type { CredentialRow } from '../../credentials/tables';
import type { Database } from '../../database/tables';

import { sql } from 'kysely';

/** Another member's credential, and what it has in common with one under review. */
export interface Duplicate extends Pick<CredentialRow, 'id' | 'otherLabel' | 'status' | 'type'> {
  memberName: string;
  shared: ('number' | 'photo')[];
}

export async function duplicatesOf(db: Database, held: CredentialRow[]): Promise<Duplicate[]> {
  const { rows } = await sql<Duplicate>`
    select other.id, other.type, other.other_label, other.status, members.name as member_name,
      array_agg(distinct twin.shared order by twin.shared) as shared
    from credentials as own
    cross join lateral (
      select id, 'number' as shared from credentials
      where type = own.type and number_key(number) = number_key(own.number)
      union all
      select credentials.id, 'photo' from credentials join photos on photos.id = photo_id
      where digest = (select digest from photos where id = own.photo_id)
    ) as twin
    join credentials as other on other.id = twin.id and other.member_id <> own.member_id
    join members on members.id = other.member_id
    where own.id = any(${held.map(({ id }) => id)})
    group by other.id, members.id
    order by other.created_at`.execute(db);
  return rows;
}
