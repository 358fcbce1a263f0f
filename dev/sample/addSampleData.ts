import type { Sandbox } from '../server/Sandbox';

import { toInstant } from '@cordon/contract/time';

import { untilQueueIsIdle } from '../server/untilQueueIsIdle';
import { addPeople } from './addPeople';
import { addComingJobs, addLiveJob } from './currentJobs';
import { addPastJobs } from './pastJobs';
import { dayAt, Stage } from './stage';

/** Plays the last two weeks in Los Angeles, and leaves the clock at the real time. */
export async function addSampleData(sandbox: Sandbox): Promise<void> {
  await sandbox.setClock(dayAt(-14, '09:00'));
  const stage = new Stage(await addPeople(sandbox), sandbox.setClock);
  await addPastJobs(stage);
  await addLiveJob(stage);
  await sandbox.setClock(toInstant(Date.now()));
  await addComingJobs(stage);
  await untilQueueIsIdle(sandbox.server.context.pool);
}
