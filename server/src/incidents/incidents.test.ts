import { randomUUID } from 'node:crypto';
import { DAY, HOUR, plus } from '@cordon/contract/time';
import { expect, test } from 'vitest';

import { activeJob } from '../../../test/support/jobs';
import { viewer } from '../../../test/support/people';
import { sharedCordon } from '../../../test/support/startCordon';
import { eventsOf, noticesOf, outcomeOf, photoForm } from '../../../test/support/steps';

const cordon = sharedCordon();

async function file({ job, primary }, fields?, author = primary) {
  const report = {
    at: cordon.clock.now(),
    id: randomUUID(),
    kind: 'intrusion',
    text: 'A man climbed the fence.',
    ...fields,
  };
  await author.post(`/jobs/${job.id}/incidents`, report);
  return report;
}

test('a report written offline arrives once, even after the job, with both of its times', async () => {
  const team = await activeJob(cordon);
  const at = cordon.clock.now();
  await cordon.advance(3 * DAY);

  const report = await file(team, { at });
  await file(team, { ...report, text: 'Nothing happened.' });

  const client = await viewer(cordon, team.owner, [team.job.id]);
  const { items } = await client.get(`/jobs/${team.job.id}/incidents`);
  expect(items).toMatchObject([{ ...report, receivedAt: plus(at, 3 * DAY) }]);
  expect(await eventsOf(team, 'incident.')).toHaveLength(1);
  expect(await noticesOf(team.owner, 'incident')).toHaveLength(1);
});

test('a report is amended by its author or an operator, and never rewritten', async () => {
  const team = await activeJob(cordon, { seats: 2 });
  const { id, text } = await file(team);

  await file(team, { amendsId: id, text: 'There were two.' });
  await file(team, { amendsId: id, text: 'Police told.' }, team.owner);

  expect(await outcomeOf(file(team, { amendsId: id }, team.primaries[1]))).toBe('not_found');
  await expect(cordon.db.updateTable('incidents').set({ text: '' }).execute()).rejects.toThrow();
  expect(await team.primary.get(`/incidents/${id}`)).toMatchObject({
    amendments: [{ text: 'There were two.' }, { authorId: team.owner.id }],
    text,
  });
});

test('a report takes the photos that it announced, for those who may read it', async () => {
  const team = await activeJob(cordon, { seats: 2 });
  const { id } = await file(team, { photoCount: 1 });
  const attach = (form) => outcomeOf(team.primary.post(`/incidents/${id}/photos`, form));
  const photo = await photoForm();

  expect([await attach(photo), await attach(photo)]).toEqual(['ok', 'ok']);
  expect(await attach(await photoForm())).toBe('invalid');

  const { photoUrls } = await team.owner.get(`/incidents/${id}`);
  const readers = [team.owner, team.primaries[1], await viewer(cordon, team.owner, [])];
  const answers = await Promise.all(readers.map((reader) => reader.send('GET', photoUrls[0])));
  expect(photoUrls).toHaveLength(1);
  expect(answers.map(({ status }) => status)).toEqual([200, 404, 404]);
});

test('a report needs a seat, some text, and a time that has come', async () => {
  const team = await activeJob(cordon);
  expect(await outcomeOf(file(team, {}, team.backup))).toBe('not_found');
  expect(await outcomeOf(file(team, { text: ' ' }))).toBe('invalid');
  expect(await outcomeOf(file(team, { at: plus(cordon.clock.now(), HOUR) }))).toBe('invalid');
});
