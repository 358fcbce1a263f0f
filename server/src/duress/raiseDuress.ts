import type { Duress } from '@cordon/contract/duress/calls';
import type { Context } from '../context';
import type { Change } from '../database/change';
import type { AlertRow } from './tables';

import { alertSchema } from '@cordon/contract/duress/alert';
import { elapsed, MINUTE } from '@cordon/contract/time';
import { formatDuration } from '@cordon/contract/wording';

import { hashSecret } from '../accounts/sessions';
import { sealEvent } from '../audit/sealEvent';
import { runChange } from '../database/change';
import { newestFixes } from '../field/positions';
import { found, Refusal } from '../Refusal';
import { audienceOf, entryAbout, newAlert, updateAlert } from './alerts';

const MAX_UNRESOLVED = 50;

type Sender = Pick<AlertRow, 'jobTitle' | 'memberId' | 'memberName' | 'orgId'>;
type Coordinates = Pick<AlertRow, 'accuracyM' | 'fixAt' | 'lat' | 'lng'>;

// Anyone who ever held a place may call for help, whatever has happened since.
const FIND_SENDER = `
  select (
    select json_build_object('memberId', m.id, 'memberName', m.name, 'orgId', j.org_id, 'jobTitle', j.title)
    from members m
    join assignments a on a.member_id = m.id and a.job_id = $3 and a.accepted_at is not null
    join jobs j on j.id = a.job_id
    where m.auth_id = s.account_id limit 1
  ) as sender
  from sessions s where token_hash = $1 and expires_at > $2`;

// A change in one statement: the alert and its event commit together, in a single round trip.
const STORE = `
  with raised as (
    insert into alerts (id, kind, org_id, job_id, job_title, member_id, member_name,
      lat, lng, accuracy_m, fix_at, last_ping, at, received_at)
    select * from json_to_record($1) as alert (
      id uuid, kind text, "orgId" uuid, "jobId" uuid, "jobTitle" text, "memberId" uuid,
      "memberName" text, lat float8, lng float8, "accuracyM" float8, "fixAt" timestamptz,
      "lastPing" jsonb, at timestamptz, "receivedAt" timestamptz)
    where (
      select count(*) from alerts where member_id = alert."memberId" and status <> 'resolved'
    ) < ${MAX_UNRESOLVED}
    on conflict (id) do nothing
    returning id
  )
  insert into audit_events (id, trail_id, at, actor_id, actor_name, type, summary, detail, payload, hash)
  select event.* from raised, json_to_record($2) as event (
    id uuid, "trailId" uuid, at timestamptz, "actorId" uuid, "actorName" text,
    type text, summary text, detail text, payload jsonb, hash text)`;

/** Stores the alert and puts it on the sockets. Pushes and mail follow from `announceAlerts`. */
export async function raiseDuress(
  context: Context,
  token: string,
  duress: Duress,
): Promise<AlertRow> {
  const { at, id, jobId } = duress;
  const receivedAt = context.clock.now();
  const { rows } = await context.pool.query<{ sender: null | Sender }>({
    name: 'find-sender',
    text: FIND_SENDER,
    values: [hashSecret(token), receivedAt, jobId],
  });
  if (!rows[0]) {
    throw new Refusal('signed_out');
  }
  const sender = found(rows[0].sender);
  const actor = { id: sender.memberId, name: sender.memberName };
  const coordinates = coordinatesOf(duress);
  const [lastPing = null] = coordinates
    ? []
    : await newestFixes(context.db, jobId, [sender.memberId]);
  const alert = newAlert({
    ...sender,
    ...coordinates,
    at,
    id,
    jobId,
    kind: 'duress',
    lastPing,
    receivedAt,
  });

  const delay = elapsed(at, receivedAt);
  const entry = entryAbout(alert, {
    detail:
      delay > MINUTE
        ? `${actor.name} · raised ${formatDuration(delay)} before it arrived`
        : actor.name,
    payload: { hasLocation: Boolean(coordinates), raisedAt: at, receivedAt },
    summary: 'Duress raised',
    type: 'alert.raised',
  });
  const { rowCount } = await context.pool.query({
    name: 'store-alert',
    text: STORE,
    values: [alert, sealEvent(jobId, actor, receivedAt, entry)],
  });
  if (rowCount === 0) {
    return runChange(context, actor, (change) => takeRepeat(change, id, coordinates));
  }
  context.live.emit(audienceOf(alert), 'duress:new', alertSchema.parse(alert));
  return alert;
}

function coordinatesOf({
  accuracyM = null,
  at,
  fixAt,
  lat = null,
  lng = null,
}: Duress): Coordinates | undefined {
  return lat === null || lng === null || (lat === 0 && lng === 0)
    ? undefined
    : { accuracyM, fixAt: fixAt ?? at, lat, lng };
}

async function takeRepeat(
  change: Change,
  id: string,
  coordinates?: Coordinates,
): Promise<AlertRow> {
  const alert = await change.db
    .selectFrom('alerts')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  if (!alert) {
    throw new Refusal('too_many_alerts');
  }
  found(alert.memberId === change.actor.id);
  return coordinates && alert.lat === null
    ? updateAlert(change, alert, coordinates, {
        detail: alert.memberName,
        summary: 'Alert located',
        type: 'alert.located',
      })
    : alert;
}
