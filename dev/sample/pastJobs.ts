import type { Job } from '@cordon/contract/jobs/job';
import type { Stage } from './stage';

import { randomUUID } from 'node:crypto';
import { raiseDuress, respondToAlert } from '@cordon/contract/duress/calls';
import { checkOut, confirmWelfare, sendPing } from '@cordon/contract/field/calls';
import { listHistory, rateDeployment } from '@cordon/contract/history/calls';
import { fileIncident } from '@cordon/contract/incidents/calls';
import { getJob } from '@cordon/contract/jobs/calls';
import {
  answerExtension,
  cancelJob,
  completeJob,
  correctTimes,
  extendJob,
} from '@cordon/contract/payments/calls';
import { confirmReady } from '@cordon/contract/staffing/calls';
import { HOUR, MINUTE, plus } from '@cordon/contract/time';

import { found } from '../../server/src/Refusal';
import { dayAt, ROLES } from './stage';

export const NOOR = 'Noor Haddad';
export const MARCUS = 'Marcus Bell';
export const DANA = 'Dana Okafor';
const LENA = 'Lena Sato';

export async function addPastJobs(stage: Stage): Promise<void> {
  const launch = await stage.post(NOOR, {
    address: '9336 Washington Blvd',
    city: 'Culver City',
    description: 'Guest list at one entrance.',
    hours: 5,
    roles: [ROLES.door],
    startAt: dayAt(-9, '17:00'),
    title: 'Product launch',
    type: 'solo',
  });
  await stage.staff(NOOR, launch, ['Bianca Russo', 'Eli Abramov']);
  await stage.who(NOOR).call(cancelJob, { params: { id: launch.id } });
  await addPremiere(stage);
  await addShortenedEscort(stage);
}

async function placeOf(stage: Stage, name: string, { id }: Job): Promise<{ id: string }> {
  const { ownAssignment } = await stage.who(name).call(getJob, { params: { id } });
  return { id: found(ownAssignment).id };
}

/** A night on which nearly everything happened, for the trail and the report to show. */
async function addPremiere(stage: Stage): Promise<void> {
  const job = await stage.post(NOOR, {
    address: '8949 Wilshire Blvd',
    city: 'Beverly Hills',
    description:
      'One principal from the curb to the auditorium and back, with a controlled stage door.',
    hours: 6,
    postRadiusM: 150,
    roles: [ROLES.agent, ROLES.door],
    standbyCents: 4000,
    startAt: dayAt(-6, '17:00'),
    title: 'Film premiere',
    welfareCheckMinutes: 240,
  });
  const params = { id: job.id };
  const [noor, dana, lena] = [stage.who(NOOR).call, stage.who(DANA).call, stage.who(LENA).call];
  const after = async (minutes: number): Promise<string> => {
    await stage.setClock(plus(job.startAt, minutes * MINUTE));
    return plus(job.startAt, minutes * MINUTE);
  };

  await stage.staff(NOOR, job, [DANA, 'Mei Ito'], ['Sam Reyes', LENA, 'Kofi Mensah']);
  await after(-170);
  await dana(confirmReady, { params: await placeOf(stage, DANA, job) });
  await stage.withdraw('Sam Reyes', job);
  await after(-8);
  await stage.arrive(job, DANA);
  await after(11);
  await stage.arrive(job, LENA);
  for (const minutes of [95, 96, 103, 104]) {
    await lena(sendPing, {
      body: {
        ...job.geo,
        accuracyM: 9,
        at: await after(minutes),
        jobId: job.id,
        lat: job.geo.lat + (minutes < 100 ? 0.003 : 0),
      },
    });
  }

  const alert = { id: randomUUID() };
  const at = await after(161);
  await dana(raiseDuress, { body: { ...alert, ...job.geo, accuracyM: 8, at, jobId: job.id } });
  await after(161.27);
  await noor(respondToAlert, { body: { action: 'acknowledge' }, params: alert });
  await after(175);
  await noor(respondToAlert, {
    body: { action: 'resolve', note: 'Guest escorted out, no injury' },
    params: alert,
  });
  const text =
    'A guest without a pass pushed through the stage door toward the principal. I blocked him, and venue staff walked him out. Nobody was hurt.';
  await dana(fileIncident, {
    body: { at, geo: job.geo, id: randomUUID(), kind: 'intrusion', place: 'Stage door', text },
    params,
  });

  await after(225);
  await Promise.all([dana, lena].map((call) => call(confirmWelfare, { body: {}, params })));
  const endAt = plus(job.endAt, HOUR);
  await noor(extendJob, { body: { endAt }, params });
  for (const name of [DANA, LENA]) {
    await stage.who(name).call(answerExtension, {
      body: { agree: true, endAt },
      params: await placeOf(stage, name, job),
    });
  }
  await after(421);
  await Promise.all([dana, lena].map((call) => call(checkOut, { body: { geo: job.geo }, params })));
  await noor(completeJob, { params });
  const { items } = await noor(listHistory, { query: { jobId: job.id } });
  await noor(rateDeployment, {
    body: { rating: 5 },
    params: { id: found(items.find(({ memberName }) => memberName === DANA)).id },
  });
}

/** Leaves Dana with lowered hours to agree or object to. */
async function addShortenedEscort(stage: Stage): Promise<void> {
  const job = await stage.post(MARCUS, {
    address: '550 S Hill St',
    city: 'Los Angeles',
    description: 'Two deliveries from the jewelry district.',
    hours: 8,
    roles: [ROLES.armed],
    startAt: dayAt(-2, '09:00'),
    title: 'Jewelry courier escort',
    type: 'solo',
  });
  const marcus = stage.who(MARCUS).call;
  await stage.staff(MARCUS, job, [DANA, 'Tomás Ibarra']);
  await stage.setClock(plus(job.startAt, -5 * MINUTE));
  await stage.arrive(job, DANA);
  await stage.setClock(plus(job.endAt, HOUR));
  const correction = {
    from: job.startAt,
    reason: 'The last delivery was signed for at 4:30 PM.',
    to: plus(job.endAt, -30 * MINUTE),
  };
  await marcus(correctTimes, { body: correction, params: await placeOf(stage, DANA, job) });
  await marcus(completeJob, { params: { id: job.id } });
}
