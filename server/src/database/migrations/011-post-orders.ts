export const createPostOrders = `
create table briefings (
  job_id uuid primary key references jobs,
  version integer not null,
  orders text not null,
  contacts text not null,
  dress text not null,
  read_by uuid[] not null,
  updated_at timestamptz not null
);

create table incidents (
  id uuid primary key,
  serial bigint generated always as identity,
  job_id uuid not null references jobs,
  amends_id uuid references incidents,
  author_id uuid not null references members,
  author_name text not null,
  kind text not null,
  at timestamptz not null,
  text text not null,
  place text not null,
  geo jsonb,
  photo_count smallint not null,
  received_at timestamptz not null
);
create index on incidents (job_id, at, id);
create index on incidents (amends_id) where amends_id is not null;
create index on incidents (author_id) where geo is not null;
-- Only the position may go, when its author deletes their account.
create trigger append_only
  before delete or update of job_id, amends_id, author_id, author_name, kind, at, text, place
  on incidents for each statement execute function refuse_rewrite();

create table incident_photos (
  id uuid primary key,
  serial bigint generated always as identity,
  incident_id uuid not null references incidents,
  photo_id uuid not null unique references photos
);
create index on incident_photos (incident_id);
`;
