import { randomUUID } from 'node:crypto';
import { HOUR, plus } from '@cordon/contract/time';

import { connectPayments, posting, SITE } from '../../support/jobs';
import { contractor, operator } from '../../support/people';
import { eventually } from './eventually';

const CREWS = 3;

/**
 * Crews that each run one shift after another through the first server, until `finish`.
 * Their operator's console listens on the last server, and never reads anything again.
 */
export async function startTraffic(cluster) {
  const owner = await operator(cluster);
  await connectPayments(cluster, owner);
  await cluster.rows(
    `update sessions set device_token = 'console' where account_id = $1`,
    owner.authId,
  );
  const console = await cluster.servers.at(-1).as(owner).listen();

  const shifts = [];
  let finishing = false;
  const crews = Promise.all(
    Array.from({ length: CREWS }, async () => {
      do {
        shifts.push(await runShift(cluster, owner));
      } while (!finishing);
    }),
  );
  return {
    console,
    /** Rejects if a crew does, so that a test does not wait on traffic that has stopped. */
    during: (awaited) => Promise.race([awaited, crews]),
    finish() {
      finishing = true;
      return crews;
    },
    owner,
    shifts,
  };
}

/** Tries again, as the app does, while there is no answer or a 503. Any other refusal fails. */
async function insist(send) {
  const { answer, refusal } = await eventually(() =>
    send().then(
      (answer) => ({ answer }),
      (error) =>
        error.status && error.status !== 503 ? { refusal: error } : Promise.reject(error),
    ),
  );
  return refusal ? Promise.reject(refusal) : answer;
}

/** A pick or an acceptance whose answer was lost is refused when repeated, so look first. */
function hire(owner, { id, roles }, member, rank) {
  return insist(async () => {
    const [{ assignments }] = (await owner.get(`/jobs/${id}`)).roles;
    const pick = {
      kind: rank ? 'backup' : 'primary',
      memberId: member.id,
      rank,
      roleId: roles[0].id,
    };
    const offer =
      assignments.find(({ memberId }) => memberId === member.id) ??
      (await owner.post('/assignments', pick));
    return offer.status === 'offered'
      ? member.patch(`/assignments/${offer.id}`, { action: 'accept' })
      : offer;
  });
}

/** From posting to completion. Resolves to what the server said that it had taken. */
async function runShift(cluster, owner) {
  const { now } = cluster.clock;
  const post = (person, path, body?) => insist(() => person.post(path, body));
  // One id serves for the shift's posting, message, alert and report.
  const id = randomUUID();
  const guard = await contractor(cluster, { home: null, name: `Guard ${id}` });
  await connectPayments(cluster, guard);

  const terms = posting(cluster, { requestId: id, startAt: now(), welfareCheckMinutes: 30 });
  const job = await post(owner, '/jobs', terms);
  const jobId = job.id;
  const place = await hire(owner, job, guard, 0);
  await hire(owner, job, await contractor(cluster, { home: null }), 1);
  await post(owner, '/payments/fund', { jobId });
  await post(guard, `/jobs/${jobId}/check-in`, { at: now(), geo: SITE });

  // A phone never repeats a ping: it sends its next fix.
  const pings = [];
  let accuracyM = 0;
  async function ping() {
    await guard.post('/pings', { ...SITE, accuracyM: (accuracyM += 1), at: now(), jobId });
    pings.push(accuracyM);
  }
  await insist(ping);
  await post(guard, `/chats/${jobId}/messages`, { id, text: 'North door is open.' });
  await post(guard, '/duress', { ...SITE, at: now(), id, jobId });
  await insist(ping);
  await post(guard, `/jobs/${jobId}/incidents`, {
    at: now(),
    id,
    kind: 'intrusion',
    text: 'Forced.',
  });
  await post(guard, `/jobs/${jobId}/welfare`, { at: now() });

  const endAt = plus(job.endAt, HOUR);
  await post(owner, `/jobs/${jobId}/extension`, { endAt });
  await post(guard, `/assignments/${place.id}/extension`, { agree: true, endAt });
  await insist(async () => {
    const { status } = await owner.get(`/jobs/${jobId}`);
    return status === 'completed' || owner.post(`/jobs/${jobId}/complete`);
  });
  return { guard, id, jobId, pings };
}
