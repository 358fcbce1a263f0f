export const createField = `
-- No foreign keys: each would lock a row of its own for every ping.
create table pings (
  job_id uuid not null,
  member_id uuid not null,
  at timestamptz not null,
  lat float8 not null,
  lng float8 not null,
  accuracy_m float8 not null,
  -- False for a jump that nobody could have made. It is kept, but never shown.
  believable boolean not null
);
create index on pings (member_id, job_id, at);
create index on pings (at);

-- A fix far from the site is believed only if one of the two before it could have led there. So a
-- single wild fix moves nothing, and someone who really is far away shows from their second.
create function could_have_reached(member uuid, job uuid, to_lat float8, to_lng float8, fixed_at timestamptz)
returns boolean language plpgsql stable as $$
declare
  earth_radius_km constant float8 = 6371;
  allowance_km constant float8 = 100;
  airliner_km_a_second constant float8 = 0.3;
begin
  return (
    select coalesce(bool_or(
      (globe_point(lat, lng) <-> globe_point(to_lat, to_lng)) * earth_radius_km
      < allowance_km + abs(extract(epoch from fixed_at - at)) * airliner_km_a_second
    ), true)
    from (select * from pings where member_id = member and job_id = job order by at desc limit 2) as recent
  );
end $$;

create table alerts (
  id uuid primary key,
  revision integer not null default 0,
  kind text not null check (kind in ('duress', 'missed_check')),
  org_id uuid not null,
  job_id uuid not null,
  job_title text not null,
  member_id uuid not null,
  member_name text not null,
  lat float8,
  lng float8,
  accuracy_m float8,
  fix_at timestamptz,
  last_ping jsonb,
  at timestamptz not null,
  received_at timestamptz not null,
  status text not null default 'open' check (status in ('open', 'acknowledged', 'resolved')),
  ack_by uuid,
  ack_by_name text,
  ack_at timestamptz,
  resolved_at timestamptz,
  false_alarm_at timestamptz,
  note text,
  received_by jsonb not null default '{}',
  -- Null until the first notices have gone out.
  announced_at timestamptz
);
create index on alerts (job_id);
create index on alerts (member_id) where status <> 'resolved';
create index on alerts (org_id) where status <> 'resolved';
create index on alerts (announced_at) where status = 'open';
create index on alerts (id) where announced_at is null;
`;
