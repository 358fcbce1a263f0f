export const createAudit = `
create table audit_events (
  id uuid primary key,
  -- A job's trail, or a member's own. No foreign key, since the trail waits on no other lock.
  trail_id uuid not null,
  seq integer not null,
  at timestamptz not null,
  actor_id uuid,
  actor_name text not null,
  type text not null,
  summary text not null,
  detail text not null,
  payload jsonb not null,
  hash text not null,
  unique (trail_id, seq)
);

create table audit_heads (
  trail_id uuid primary key,
  seq integer not null,
  at timestamptz not null,
  hash text not null
);

create function audit_link(previous text, seq integer, at timestamptz, digest text)
returns text language sql stable as $$
  select encode(sha256(convert_to(concat_ws(
    '|', previous, seq, to_char(at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'), digest
  ), 'UTF8')), 'hex')
$$;

-- An event arrives with its content's digest in "hash", and is numbered and chained here,
-- so that one statement can write an alert and its event without taking the job's lock.
create function chain_audit_event() returns trigger language plpgsql as $$
begin
  insert into audit_heads as head
  values (new.trail_id, 1, new.at, audit_link('', 1, new.at, new.hash))
  on conflict (trail_id) do update set
    seq = head.seq + 1,
    at = greatest(head.at, new.at),
    hash = audit_link(head.hash, head.seq + 1, greatest(head.at, new.at), new.hash)
  returning head.seq, head.at, head.hash into new.seq, new.at, new.hash;
  return new;
end $$;
create trigger chain before insert on audit_events
  for each row execute function chain_audit_event();

create function refuse_rewrite() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name;
end $$;
create trigger append_only before update or delete or truncate on audit_events
  for each statement execute function refuse_rewrite();
`;
