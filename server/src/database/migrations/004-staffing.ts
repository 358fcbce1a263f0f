export const createStaffing = `
create extension if not exists btree_gist;

create table assignments (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity,
  job_id uuid not null references jobs,
  role_id uuid not null references roles on delete cascade,
  member_id uuid not null references members,
  kind text not null check (kind in ('primary', 'backup')),
  rank smallint not null,
  status text not null check (status in (
    'offered', 'accepted', 'declined', 'expired',
    'on_duty', 'released', 'activated_backup', 'unavailable'
  )),
  source text not null check (source in ('matched', 'picked')),
  -- Set aside by an edit of the job's terms, so the member can be matched again.
  superseded boolean not null default false,
  -- The times that were offered or agreed to, which the constraint below compares.
  start_at timestamptz not null,
  end_at timestamptz not null,
  offer_expires_at timestamptz not null,
  created_at timestamptz not null,
  accepted_at timestamptz,
  seat smallint,
  seat_gained_at timestamptz,
  extension text,
  ready_asked_at timestamptz,
  ready_at timestamptz,
  check_in_due_at timestamptz,
  checked_in_at timestamptz,
  check_in_method text,
  check_in_distance_m integer,
  welfare_due_at timestamptz,
  welfare text,
  left_post_at timestamptz,
  checked_out_at timestamptz,
  ended_at timestamptz,
  end_reason text,
  constraint no_double_booking
    exclude using gist (member_id with =, tstzrange(start_at, end_at) with &&)
    where (status in ('accepted', 'activated_backup', 'on_duty'))
);
create unique index one_holder_a_seat on assignments (role_id, seat)
  where status in ('accepted', 'activated_backup', 'on_duty');
create index on assignments (job_id, serial);
create index on assignments (member_id, job_id);
create index on assignments (role_id);
create index on assignments (member_id, status, offer_expires_at, id);
create index on assignments (start_at)
  where ready_asked_at is null and status in ('accepted', 'activated_backup');
create index on assignments (welfare, welfare_due_at) where status = 'on_duty';
create index on assignments (end_at) where extension <> 'agreed' and ended_at is null;
create index on assignments (offer_expires_at) where status = 'offered';
create index on assignments (check_in_due_at) where status in ('accepted', 'activated_backup');
`;
