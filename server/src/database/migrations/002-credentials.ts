export const createCredentials = `
create table photos (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references members,
  jpeg bytea not null,
  digest bytea not null,
  width integer not null,
  height integer not null
);
-- A JPEG does not compress further, so PostgreSQL need not try.
alter table photos alter column jpeg set storage external;
create index on photos (owner_id);
create index on photos (digest);

create table credentials (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references members,
  type text not null,
  other_label text,
  authority text not null,
  number text not null,
  jurisdiction text,
  expires_at date not null,
  lapses_at timestamptz not null,
  photo_id uuid references photos on delete set null,
  status text not null check (status in ('submitted', 'verified', 'rejected', 'expired')),
  reviewed_at timestamptz,
  reviewer_name text,
  rejection_reason text,
  revision integer not null default 0,
  warned boolean not null default false,
  created_at timestamptz not null
);
create index on credentials (member_id);
create index on credentials (photo_id);
create index on credentials (warned, lapses_at) where status = 'verified';
create index on credentials (created_at) where status = 'submitted';
`;
