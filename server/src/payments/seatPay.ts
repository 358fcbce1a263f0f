import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { Instant } from '@cordon/contract/time';

import { payFor, wholeMinutes } from '@cordon/contract/money';
import { earliest, latest } from '@cordon/contract/time';

import { purseOf } from './purse';

const MINIMUM_MINUTES = 4 * 60;

export type Holder = Pick<
  Assignment,
  'checkedInAt' | 'checkedOutAt' | 'endAt' | 'endedAt' | 'endReason' | 'id' | 'status'
>;

export interface Span {
  from: Instant;
  to: Instant;
}

export interface Seat<Person extends Holder> {
  /** When the job is completed or cancelled. */
  closedAt: Instant;
  fundedCents: number;
  /** Whether the last holder is owed four hours at the least. */
  guaranteed: boolean;
  /** In the order in which they left it. */
  holders: Person[];
  rateCents: number;
  startAt: Instant;
}

interface Earnings<Person extends Holder> {
  amountCents: number;
  /** Who gets the withheld cents if the correction stands. The rest is refunded. */
  heirs: Record<string, number>;
  holder: Person;
  minutes: number;
  span: Span | undefined;
  withheldCents: number;
}

/** The recorded times, by holder. They never overlap: whoever left first keeps theirs. */
export function recordedSpans({
  closedAt,
  holders,
  startAt,
}: Pick<Seat<Holder>, 'closedAt' | 'holders' | 'startAt'>): Map<string, Span> {
  const spans = new Map<string, Span>();
  let paidUntil = startAt;
  for (const { checkedInAt, checkedOutAt, endAt, endedAt, id } of holders) {
    if (checkedInAt !== null) {
      const from = latest(paidUntil, checkedInAt);
      paidUntil = latest(from, earliest(closedAt, endAt, checkedOutAt, endedAt));
      spans.set(id, { from, to: paidUntil });
    }
  }
  return spans;
}

/** Times are entered in whole minutes, so seconds of overlap are not the operator's mistake. */
export function overlaps(one: Span, other: Span): boolean {
  return wholeMinutes(latest(one.from, other.from), earliest(one.to, other.to)) > 0;
}

/** A check-in can arrive after a correction that it clashes with. The correction then yields. */
function paidSpans(recorded: Map<string, Span>, corrections: Map<string, Span>): Map<string, Span> {
  const spans = new Map([...recorded].filter(([id]) => !corrections.has(id)));
  const standing = [...spans.values()];
  for (const [id, correction] of corrections) {
    spans.set(id, standing.reduce(yieldTo, correction));
  }
  return spans;
}

function yieldTo({ from, to }: Span, other: Span): Span {
  if (!overlaps({ from, to }, other)) {
    return { from, to };
  }
  return from < other.from ? { from, to: other.from } : { from: earliest(other.to, to), to };
}

export function divideSeat<Person extends Holder>(
  seat: Seat<Person>,
  corrections: Map<string, Span>,
): Earnings<Person>[] {
  const recorded = recordedSpans(seat);
  const spans = paidSpans(recorded, corrections);
  const asRecorded = purseOf(seat.fundedCents);
  const asCorrected = purseOf(seat.fundedCents);
  const claims = seat.holders.map((holder) => {
    const span = spans.get(holder.id);
    const before = asRecorded(worth(seat, holder, recorded.get(holder.id)));
    return { after: asCorrected(worth(seat, holder, span)), before, holder, span };
  });

  // A raise is paid now only from what nobody else may yet be owed. The rest of it waits.
  const raised = claims.map((claim) => {
    const raise = Math.max(0, claim.after - claim.before);
    const paidNow = asRecorded(raise);
    return { ...claim, paidNow, stillOwed: raise - paidNow };
  });
  return raised.map(({ after, before, holder, paidNow, span }) => {
    const withheldCents = Math.max(0, before - after);
    const bequeath = purseOf(withheldCents);
    const heirs: Record<string, number> = {};
    for (const heir of raised.filter(({ stillOwed }) => stillOwed > 0 && withheldCents > 0)) {
      const cents = bequeath(heir.stillOwed);
      heirs[heir.holder.id] = cents;
      heir.stillOwed -= cents;
    }
    return {
      amountCents: Math.min(before, after) + paidNow,
      heirs,
      holder,
      minutes: minutesIn(span),
      span,
      withheldCents,
    };
  });
}

function minutesIn(span?: Span): number {
  return span ? wholeMinutes(span.from, span.to) : 0;
}

function worth(
  { guaranteed, holders, rateCents }: Seat<Holder>,
  holder: Holder,
  span?: Span,
): number {
  const keptFaith = holder.status !== 'unavailable' && holder.endReason !== 'left_early';
  const minimum = guaranteed && keptFaith && holder === holders.at(-1) ? MINIMUM_MINUTES : 0;
  return payFor(rateCents, Math.max(minimum, minutesIn(span)));
}
