import type { Ping } from '@cordon/contract/field/calls';
import type { Context } from '../context';

import { PINGS_AFTER_END } from '@cordon/contract/field/limits';
import { plus } from '@cordon/contract/time';

export interface SignedPing extends Ping {
  /** The token's hash, in hex. */
  token: string;
}

export interface StoredPing {
  believable: boolean;
  memberId: string;
  orgId: string;
  /** Set while the member is on duty at a post with a radius. */
  post: { away: boolean; lat: number; lng: number; radiusM: number } | null;
}

// One statement checks each token and seat, and stores the pings that pass.
const STORE = `
  with admitted as (
    select ping.*, seat.*, abs(lat - site_lat) < 0.5 and abs(lng - site_lng) < 0.5
      or could_have_reached(member_id, "jobId", lat, lng, at) as believable
    from rows from (json_to_recordset($1) as (
      token text, "jobId" uuid, at timestamptz, lat float8, lng float8, "accuracyM" float8
    )) with ordinality as ping,
    lateral (
      select a.member_id, j.org_id, j.lat as site_lat, j.lng as site_lng,
        case when j.post_radius_m is not null and a.status = 'on_duty' then json_build_object(
          'lat', j.lat, 'lng', j.lng, 'radiusM', j.post_radius_m, 'away', a.left_post_at is not null
        ) end as post
      from sessions s
      join members m on m.auth_id = s.account_id
      join assignments a on a.member_id = m.id and a.job_id = ping."jobId"
      join jobs j on j.id = a.job_id
      where s.token_hash = decode(ping.token, 'hex') and s.expires_at > $2 and m.status = 'active'
        and a.seat is not null and a.ended_at is null and j.status = 'active' and j.end_at > $3
      limit 1
    ) as seat
  ), stored as (
    insert into pings (job_id, member_id, at, lat, lng, accuracy_m, believable)
    select "jobId", member_id, at, lat, lng, "accuracyM", believable from admitted
  )
  select ordinality::int as number, member_id as "memberId", org_id as "orgId", believable, post
  from admitted`;

/** Resolves, in the pings' order, to what was learned of each, or undefined for one refused. */
export async function storePings(
  { clock, pool }: Context,
  pings: SignedPing[],
): Promise<(StoredPing | undefined)[]> {
  const now = clock.now();
  const { rows } = await pool.query<{ number: number } & StoredPing>({
    name: 'store-pings',
    text: STORE,
    values: [JSON.stringify(pings), now, plus(now, -PINGS_AFTER_END)],
  });
  const outcomes = Array.from<StoredPing | undefined>({ length: pings.length });
  rows.forEach((row) => (outcomes[row.number - 1] = row));
  return outcomes;
}
