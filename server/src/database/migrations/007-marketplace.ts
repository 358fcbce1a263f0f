export const createMarketplace = String.raw`
create extension if not exists cube;

create table applications (
  id uuid primary key default gen_random_uuid(),
  job_id uuid not null references jobs,
  role_id uuid not null references roles on delete cascade,
  member_id uuid not null references members,
  note text not null,
  status text not null check (status in ('pending', 'shortlisted', 'rejected')),
  created_at timestamptz not null,
  unique (member_id, role_id)
);
create index on applications (role_id, created_at, id);

-- A place as a point on the unit sphere. The straight line between two grows with the distance
-- over the ground, so an index finds the nearest, across the poles and the date line too.
create function globe_point(lat float8, lng float8) returns cube
language sql immutable strict parallel safe
return cube(array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

-- Those without a home pin are strung out far above the sphere, so they follow everyone else.
create function home_point(lat float8, lng float8, member uuid) returns cube
language sql immutable parallel safe
return coalesce(globe_point(lat, lng), cube(array[0, 0, 10 + uuid_hash(member) / 1e10::float8]));

-- One row for each active contractor, with all that a search asks about. Triggers keep it.
create table directory (
  id uuid primary key references members,
  hourly_rate integer not null,
  completed_deployments integer not null,
  rating float8,
  home cube not null,
  -- When each license lapses, in milliseconds, under "armed", "armed:US" and "armed:US-CA".
  lapses jsonb not null,
  skill_keys text[] not null,
  name text collate "und-x-icu" not null,
  region text not null,
  skills json not null
);
create index on directory using gist (home);
create index on directory (name, id);
create index on directory using gin (skill_keys);

create function relist(member uuid) returns void language plpgsql as $$
begin
  delete from directory where id = member;
  insert into directory
  select id, hourly_rate, completed_deployments, rating, home_point(home_lat, home_lng, id),
    coalesce((
      select jsonb_object_agg(key, lapse) from (
        select key, (extract(epoch from max(lapses_at)) * 1000)::bigint as lapse
        from credentials, unnest(array[
          type, type || ':' || left(jurisdiction, 2), type || ':' || jurisdiction
        ]) as key
        where member_id = member and credentials.status = 'verified' and key is not null
        group by key
      ) as licenses
    ), '{}'),
    skill_keys, name, region, to_json(skills)
  from members where id = member and role = 'contractor' and status = 'active';
end $$;

create function relist_changed() returns trigger language plpgsql as $$
begin
  perform relist((to_jsonb(new) ->> tg_argv[0])::uuid);
  return null;
end $$;
create trigger relist after insert or update on members
  for each row execute function relist_changed('id');
create trigger relist after insert or update on credentials
  for each row execute function relist_changed('member_id');

-- The marketplace walks these in order, and tests the distance without leaving the index.
create index on jobs (start_at, id) include (grid_lat, grid_lng, end_at)
  where status = 'open' and reach <> 'trusted_only';
create index on jobs (type, start_at, id) include (grid_lat, grid_lng, end_at)
  where status = 'open' and reach <> 'trusted_only';
`;
