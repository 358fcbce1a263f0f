import { sum } from '@cordon/contract/payments/quote';

import { connectPayments } from './jobs';

export const total = (lines) => sum(lines.map(({ amountCents }) => amountCents));

export function fund({ job, owner }) {
  return owner.post('/payments/fund', { jobId: job.id });
}

/** Gives everyone on the team a payout account. */
export async function withPayouts(cordon, team) {
  for (const person of [...team.primaries, ...team.backups]) {
    await connectPayments(cordon, person);
  }
  return team;
}

/** What really moved for the job, by the processor's own records. `paid` is by name. */
export async function moneyMoved(cordon, { backups, job, primaries }) {
  await cordon.drain();
  const book = (name) => cordon.processor.state[name].filter(({ jobId }) => jobId === job.id);
  const paid = {};
  for (const { amountCents, target } of book('transfers')) {
    const { name } = [...primaries, ...backups].find(({ id }) => target.endsWith(id));
    paid[name] = (paid[name] ?? 0) + amountCents;
  }
  return {
    charges: book('charges').map(({ amountCents }) => amountCents),
    paid,
    refunded: total(book('refunds')),
  };
}
