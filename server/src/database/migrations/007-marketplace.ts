const LICENSES = [
  'armed',
  'unarmed',
  'executive_protection',
  'first_aid',
  'firearms',
  'driver',
  'other',
];

// A search for a rare license then reads only the few rows that have it.
function forEachLicense(index: string, licenses: string): string {
  return LICENSES.map((type) => `create index on ${index} where ${licenses} ? '${type}';`).join('');
}

// The marketplace walks this in order, and skips what is far away or over without leaving it.
const BY_START = 'start_at, id, grid_lat, grid_lng, end_at';

export const createMarketplace = `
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
${forEachLicense('directory using gist (home)', 'lapses')}
create index on directory (name, id);
${forEachLicense('directory (name, id)', 'lapses')}

create table directory_skills (key text collate "C", id uuid, primary key (key, id));

create view directory_source as
  select id, hourly_rate, completed_deployments, rating, home_point(home_lat, home_lng, id),
    coalesce(lapses, '{}') as lapses, skill_keys, name, region, to_json(skills) as skills
  from members, lateral (
    select jsonb_object_agg(key, lapse) as lapses from (
      select key, (extract(epoch from max(lapses_at)) * 1000)::bigint as lapse
      from credentials, unnest(case when credentials.status = 'verified' then array[
        type, type || ':' || left(jurisdiction, 2), type || ':' || jurisdiction
      ] end) as key
      where member_id = members.id and key is not null
      group by key
    ) as license
  ) as licenses
  where role = 'contractor' and status = 'active';

create function relist_member() returns trigger language plpgsql as $$
declare
  member uuid = to_jsonb(new) ->> tg_argv[0];
  keys text[];
begin
  delete from directory where id = member returning skill_keys into keys;
  delete from directory_skills where key = any(keys) and id = member;
  insert into directory select * from directory_source where id = member returning skill_keys into keys;
  insert into directory_skills select distinct unnest(keys), member;
  return null;
end $$;
create trigger relist after insert or update on members
  for each row execute function relist_member('id');
create trigger relist after insert or update on credentials
  for each row execute function relist_member('member_id');

create function instant(at timestamptz) returns text language sql stable
return to_char(at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

create view listing_source as
  select id, org_id, type, start_at, end_at, grid_lat, grid_lng, finished_at,
    (status = 'open' and reach <> 'trusted_only') is true as listed,
    to_jsonb(array(select unnest(required_types) from roles where job_id = jobs.id)) as licenses,
    (select to_json(card) from (
      select id, org_id "orgId", type, title, description, lat, lng, grid_lat "gridLat",
        grid_lng "gridLng", address, city, time_zone "timeZone", jurisdiction,
        rate_cents "rateCents", standby_cents "standbyCents", post_radius_m "postRadiusM",
        welfare_check_minutes "welfareCheckMinutes", reach, detail_id "detailId", status,
        created_by "createdBy", instant(start_at) "startAt", instant(end_at) "endAt",
        instant(confirmed_at) "confirmedAt",
        (select name from organizations where id = org_id) "organizationName",
        array(select to_json(role) from (
          select id, job_id "jobId", name, detail_type "detailType", count,
            required_types "requiredTypes", skills, rate_cents "rateCents"
          from roles where job_id = jobs.id order by position
        ) as role) as roles
    ) as card) as card
  from jobs;

-- One row for each job on the marketplace, with its card ready made. Triggers keep it.
create table listings (like listing_source, primary key (id));
create index on listings (${BY_START});
create index on listings (type, ${BY_START});
${forEachLicense(`listings (${BY_START}, type)`, 'licenses')}

create function relist_job() returns trigger language plpgsql as $$
declare
  job uuid = coalesce(to_jsonb(new), to_jsonb(old)) ->> tg_argv[0];
begin
  delete from listings where id = job;
  insert into listings select * from listing_source where id = job and listed;
  return null;
end $$;
create trigger list after insert on jobs
  for each row when (new.status = 'open') execute function relist_job('id');
create trigger relist after update on jobs
  for each row when ('open' in (old.status, new.status)) execute function relist_job('id');
create trigger relist after insert or update or delete on roles
  for each row execute function relist_job('job_id');
`;
