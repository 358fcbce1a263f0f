import type { SeatHolder } from '@cordon/contract/audit/coverage';
import type { AuditEvent } from '@cordon/contract/audit/event';
import type { LicenseProof } from '@cordon/contract/audit/licenseProof';
import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { Instant } from '@cordon/contract/time';
import type { Trail } from './readTrail';

import { licenseProofSchema } from '@cordon/contract/audit/licenseProof';
import { credentialSchema } from '@cordon/contract/credentials/credential';
import { assignmentSchema, holdsPlace, holdsSeat } from '@cordon/contract/staffing/assignment';
import { earliest, latest } from '@cordon/contract/time';
import { z } from 'zod';

const STILL_OPEN: Instant = '9999-12-31T00:00:00.000Z';

/** Half-open, like a shift. */
export interface Span {
  from: Instant;
  to: Instant;
}

export interface Place extends Omit<SeatHolder, 'licenses'>, Pick<Assignment, 'roleId' | 'seat'> {
  agreedEnd: Instant;
  away: Span[];
  checkedOutAt?: Instant;
  /** Which licenses satisfied the role, each time that was checked. */
  proofs: { from: Instant; licenses: LicenseProof[] }[];
  /** More than one if the seat was lost, and taken back by a late check-in. */
  tenures: Tenure[];
}

export interface Tenure extends Span {
  /** The words of the event that cut it short. */
  loss?: string;
  place: Place;
}

/** What a trail says of a job's people. No table that can change later is consulted. */
export interface Replay {
  endAt: Instant;
  /** The reviewers' last word on each credential, by its id. */
  judgments: Map<string, z.output<typeof judgmentFacts>>;
  /** By assignment id, in the order of acceptance. */
  places: Map<string, Place>;
  tenures: Tenure[];
}

const credentials = z.array(licenseProofSchema).optional();

const judgmentFacts = credentialSchema
  .pick({ lapsesAt: true, memberId: true, status: true })
  .extend({ credentialId: z.string(), credentials });

const placeFacts = assignmentSchema
  .pick({
    kind: true,
    memberId: true,
    memberName: true,
    rank: true,
    roleId: true,
    seat: true,
    status: true,
  })
  .extend({
    assignmentId: z.string(),
    credentials,
    method: assignmentSchema.shape.checkInMethod.default(null),
    reason: assignmentSchema.shape.endReason,
    tappedAt: z.string().optional(),
  });

const CHECK_OUTS = ['assignment.released', 'assignment.late_check_out'];
const PLANNED_ENDS: Assignment['endReason'][] = ['checked_out', 'job_cancelled', 'job_completed'];

export async function replayTrail(
  trail: Trail,
  watch?: (event: AuditEvent) => void,
): Promise<Replay> {
  const replay: Replay = {
    endAt: STILL_OPEN,
    judgments: new Map(),
    places: new Map(),
    tenures: [],
  };
  for await (const events of trail.batches()) {
    for (const event of events) {
      replayEvent(replay, event);
      watch?.(event);
    }
  }
  return replay;
}

function replayEvent(replay: Replay, event: AuditEvent): void {
  const { payload, type } = event;
  if (type.startsWith('job.') && typeof payload.endAt === 'string') {
    replay.endAt = payload.endAt;
  } else if (type.startsWith('credential.')) {
    replayJudgment(replay, event);
  } else if (/^(assignment|field)\./.test(type)) {
    replayMove(replay, event);
  }
}

function replayJudgment({ judgments, places }: Replay, { at, payload }: AuditEvent): void {
  const { data: facts } = judgmentFacts.safeParse(payload);
  if (facts?.credentials) {
    judgments.set(facts.credentialId, facts);
    const place = [...places.values()].findLast(({ memberId }) => memberId === facts.memberId);
    place?.proofs.push({ from: at, licenses: facts.credentials });
  }
}

function replayMove(replay: Replay, { at, payload, summary, type }: AuditEvent): void {
  const { data: facts } = placeFacts.safeParse(payload);
  if (!facts || !(holdsPlace(facts) || replay.places.has(facts.assignmentId))) {
    return;
  }
  const { assignmentId, credentials: licenses, method, reason, tappedAt = at, ...standing } = facts;
  const place: Place = Object.assign(
    replay.places.get(assignmentId) ?? {
      agreedEnd: replay.endAt,
      away: [],
      checkedInAt: null,
      checkInMethod: null,
      proofs: [],
      tenures: [],
    },
    standing,
  );
  replay.places.set(assignmentId, place);
  if (licenses) {
    place.proofs.push({ from: at, licenses });
  }

  const held = place.tenures.find(({ to }) => to === STILL_OPEN);
  if (!held && holdsSeat(facts)) {
    const gained = { from: at, place, to: STILL_OPEN };
    place.tenures.push(gained);
    replay.tenures.push(gained);
  } else if (held && !holdsSeat(facts)) {
    Object.assign(held, { loss: PLANNED_ENDS.includes(reason) ? undefined : summary, to: at });
  }

  // A tap that waited on a phone counts as it does for pay: from when it was made, within reason.
  const tappedAfter = (floor: Instant | null): Instant => earliest(latest(tappedAt, floor), at);
  if (type === 'assignment.on_duty') {
    place.checkedInAt = tappedAfter(place.tenures[0]?.from ?? at);
    place.checkInMethod = method;
  } else if (CHECK_OUTS.includes(type) && facts.tappedAt) {
    place.checkedOutAt = earliest(tappedAfter(place.checkedInAt), place.tenures.at(-1)?.to ?? null);
  } else if (type === 'assignment.extension_agreed') {
    place.agreedEnd = replay.endAt;
  } else if (type === 'field.left_post') {
    place.away.push({ from: at, to: STILL_OPEN });
  } else if (type === 'field.back_on_post') {
    place.away.forEach((span) => (span.to = earliest(span.to, at)));
  }
}
