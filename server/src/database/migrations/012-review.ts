export const createReview = `
create extension if not exists unaccent;

create table reviewers (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  name text not null,
  open_case_id uuid,
  opened_at timestamptz
);

create table reviewer_sessions (
  token_hash bytea primary key,
  reviewer_id uuid not null references reviewers on delete cascade,
  expires_at timestamptz not null
);

-- "G-123 456" and "g123456" are one license, and so is the same in full-width characters.
create function number_key(number text) returns text
language sql immutable strict parallel safe
return nullif(upper(regexp_replace(normalize(number, nfkc), '[^[:alnum:]]', '', 'g')), '');
create index on credentials (number_key(number));
`;
