export const createPayments = `
create table processor_accounts (
  -- An organization, which pays, or a contractor, who is paid.
  owner_id uuid primary key,
  ref text not null
);

create table charges (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity,
  job_id uuid not null references jobs,
  amount_cents bigint not null check (amount_cents >= 0),
  -- Null for the charge that funds the job.
  extends_to timestamptz,
  status text not null check (status in ('pending', 'held', 'refunded', 'failed')),
  processor_ref text,
  message text,
  actor jsonb not null,
  created_at timestamptz not null
);
create index on charges (job_id);
create unique index one_charge_under_way on charges (job_id) where status = 'pending';
create unique index funded_once on charges (job_id) where status = 'held' and extends_to is null;

create table payments (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations,
  job_id uuid not null references jobs,
  role_id uuid references roles,
  seat smallint,
  assignment_id uuid references assignments,
  charge_id uuid references charges,
  kind text not null,
  amount_cents bigint not null check (amount_cents >= 0),
  minutes integer,
  rate_cents integer,
  status text not null default 'held' check (status in ('held', 'paid', 'refunded', 'failed')),
  attempt integer not null default 0,
  processor_ref text,
  failure text,
  note text,
  dispute text check (dispute in ('awaiting', 'objected', 'settled')),
  objection text,
  heirs jsonb not null default '{}',
  due_at timestamptz,
  created_at timestamptz not null,
  settled_at timestamptz
);
create index on payments (job_id);
create index on payments (org_id, created_at, id);
create index on payments (org_id, settled_at);
create index on payments (assignment_id);
create index on payments (assignment_id) where settled_at is null and assignment_id is not null;
create index on payments (role_id);
create index on payments (due_at) where due_at is not null;
create index on payments (created_at) where dispute = 'objected';

create table time_corrections (
  assignment_id uuid primary key references assignments,
  job_id uuid not null references jobs,
  "from" timestamptz not null,
  "to" timestamptz not null,
  reason text not null
);
create index on time_corrections (job_id);

create table deployment_records (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references members,
  job_id uuid not null references jobs,
  -- The job's, copied so that a page or a total of anyone's history needs only an index.
  org_id uuid not null,
  start_at timestamptz not null,
  role_name text not null,
  minutes integer not null,
  rating smallint check (rating between 1 and 5),
  unique (member_id, job_id)
);
create index on deployment_records (job_id);
create index on deployment_records (member_id, start_at, id) include (job_id, minutes, rating);
create index on deployment_records (org_id, start_at, id) include (job_id, minutes, rating);
`;
