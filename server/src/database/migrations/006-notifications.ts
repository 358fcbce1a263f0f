export const createNotifications = `
create table notifications (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity,
  member_id uuid not null references members,
  kind text not null,
  title text not null,
  body text not null,
  subject jsonb not null,
  created_at timestamptz not null,
  read_at timestamptz
);
create index on notifications (member_id, serial);
create index on notifications (member_id) where read_at is null;
`;
