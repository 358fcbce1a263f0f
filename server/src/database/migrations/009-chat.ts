export const createChat = `
create table chats (
  id uuid primary key default gen_random_uuid(),
  -- A deployment's chat has an organization, and its job's id. A direct one has two members.
  org_id uuid references organizations,
  first_id uuid references members,
  second_id uuid references members check (first_id < second_id),
  last_seq integer not null default 0,
  last_at timestamptz not null,
  unique (first_id, second_id)
);
create index on chats (second_id);
create index on chats (org_id, last_at);

create table chat_members (
  chat_id uuid not null references chats,
  member_id uuid not null references members,
  read_seq integer not null default 0,
  blocking boolean not null default false,
  primary key (chat_id, member_id)
);

create table messages (
  id uuid primary key,
  chat_id uuid not null references chats,
  seq integer not null,
  author_id uuid not null references members,
  text text not null,
  photo_id uuid references photos on delete set null,
  location jsonb,
  at timestamptz not null,
  unique (chat_id, seq)
);
create index on messages (author_id) where location is not null;
create index on messages (photo_id) where photo_id is not null;

create table message_reports (
  id uuid primary key default gen_random_uuid(),
  message_id uuid not null references messages,
  reporter_id uuid not null references members,
  reason text not null,
  created_at timestamptz not null,
  closed_at timestamptz,
  unique (message_id, reporter_id)
);
create index on message_reports (created_at) where closed_at is null;
`;
