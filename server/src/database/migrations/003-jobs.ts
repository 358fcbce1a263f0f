export const createJobs = `
create table details (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations,
  request_id uuid,
  title text not null,
  unique (org_id, request_id)
);

create table jobs (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations,
  request_id uuid,
  detail_id uuid references details,
  type text not null check (type in ('solo', 'team', 'hot')),
  title text not null,
  description text not null,
  lat double precision not null,
  lng double precision not null,
  grid_lat double precision not null,
  grid_lng double precision not null,
  address text not null,
  city text not null,
  time_zone text not null,
  jurisdiction text,
  start_at timestamptz not null,
  end_at timestamptz not null check (end_at > start_at),
  rate_cents integer not null check (rate_cents > 0),
  standby_cents integer not null default 0,
  welfare_check_minutes integer,
  post_radius_m integer,
  reach text not null default 'everyone',
  status text not null
    check (status in ('draft', 'open', 'staffed', 'active', 'completed', 'cancelled')),
  created_by uuid not null references members,
  created_at timestamptz not null,
  published_at timestamptz,
  confirmed_at timestamptz,
  finished_at timestamptz,
  unconfirmed_warning_at timestamptz,
  unique (org_id, request_id)
);
create index on jobs (org_id, start_at, id);
create index on jobs (org_id, status, start_at, id);
create index on jobs (detail_id) where detail_id is not null;
create index on jobs (unconfirmed_warning_at) where status = 'open';
create index on jobs (status, start_at) where status in ('open', 'staffed');
create index on jobs (status, end_at) where status in ('open', 'active');

create table roles (
  id uuid primary key default gen_random_uuid(),
  job_id uuid not null references jobs,
  position smallint not null,
  name text not null,
  detail_type text not null,
  count smallint not null check (count between 1 and 20),
  required_types text[] not null,
  skills text[] not null,
  rate_cents integer not null check (rate_cents > 0),
  backup_limit smallint not null default 3,
  lost_seats smallint[] not null default '{}'
);
create index on roles (job_id, position);

create table viewer_jobs (
  member_id uuid not null references members,
  job_id uuid not null references jobs,
  primary key (member_id, job_id)
);
`;
