export const createAccounts = `
create table accounts (
  id uuid primary key default gen_random_uuid(),
  email text not null unique
);

create table sign_in_codes (
  id bigint primary key generated always as identity,
  email text not null,
  audience text not null,
  network_address text not null,
  code_hash bytea,
  tries_left smallint not null,
  requested_at timestamptz not null
);
create index on sign_in_codes (email, id);
create index on sign_in_codes (network_address, requested_at);

create table sessions (
  token_hash bytea primary key,
  account_id uuid not null references accounts on delete cascade,
  device_token text,
  expires_at timestamptz not null
);
create index on sessions (account_id);
create index on sessions (expires_at);
create index on sessions using hash (device_token);

create table organizations (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  owner_id uuid not null
);

create table members (
  id uuid primary key default gen_random_uuid(),
  auth_id uuid unique references accounts on delete set null,
  role text not null check (role in ('contractor', 'operator', 'viewer')),
  org_id uuid references organizations,
  sees_all_jobs boolean not null default false,
  name text not null,
  region text not null,
  time_zone text not null,
  status text not null check (status in ('pending_review', 'active', 'suspended')),
  skills text[] not null default '{}',
  skill_keys text[] not null default '{}',
  hourly_rate integer not null default 0,
  home_lat double precision,
  home_lng double precision,
  review_note text,
  approved_at timestamptz,
  revision integer not null default 0,
  completed_deployments integer not null default 0,
  rating double precision,
  created_at timestamptz not null
);
create index on members (org_id) where org_id is not null;

create index on members (created_at) where status = 'pending_review';

alter table organizations add foreign key (owner_id) references members;

create table invitations (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations,
  email text not null,
  role text not null,
  -- Null gives a viewer every deployment.
  job_ids uuid[],
  expires_at timestamptz not null,
  used_at timestamptz
);
create index on invitations (email);
create index on invitations (org_id);

create table trusted_contractors (
  org_id uuid not null references organizations,
  member_id uuid not null references members,
  primary key (org_id, member_id)
);
`;
