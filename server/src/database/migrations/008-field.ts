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
