import { randomUUID } from 'node:crypto';
import { json } from 'node:stream/consumers';
import { HOUR, MINUTE, plus } from '@cordon/contract/time';
import { beforeAll, expect, test } from 'vitest';

import { checkExport } from '../../server/src/audit/checkExport';
import { staffedJob } from '../support/jobs';
import { viewer } from '../support/people';
import { journey } from '../support/phones';
import { answer } from '../support/steps';

const { cordon, openPhone } = journey();
let buyer, team;

// 09:00 to 17:00 in Los Angeles on 3 March. The primary withdraws at 11:00.
beforeAll(async () => {
  await cordon.moveTo('2027-03-01T18:00:00.000Z');
  team = await staffedJob(cordon, { startAt: '2027-03-03T17:00:00.000Z' });
  const { backup, job, owner, primary } = team;
  buyer = await viewer(cordon, owner, [job.id]);
  await cordon.moveTo(plus(job.startAt, -8 * MINUTE));
  await primary.post(`/jobs/${job.id}/check-in`, { geo: job.geo });
  await cordon.moveTo(plus(job.startAt, 2 * HOUR));
  await answer(primary, 'withdraw');
  await cordon.moveTo(plus(job.startAt, 2 * HOUR + 40 * MINUTE));
  await backup.post(`/jobs/${job.id}/check-in`);
  await cordon.moveTo(plus(job.startAt, 5 * HOUR));
  const alert = await backup.post('/duress', {
    at: cordon.clock.now(),
    id: randomUUID(),
    jobId: job.id,
  });
  await owner.patch(`/duress/${alert.id}`, { action: 'acknowledge' });
  await owner.patch(`/duress/${alert.id}`, { action: 'resolve', note: 'Guest escorted out' });
  await cordon.moveTo(job.endAt);
  await owner.post(`/jobs/${job.id}/complete`);
});

/** The phone is in London, and the times shown must still be the site's. */
async function openTrail() {
  const phone = await openPhone(buyer, { timezoneId: 'Europe/London' });
  await phone.tab('Past');
  await phone.tap(/Gala arrival detail/);
  await phone.tap('Audit trail');
  await phone.see('Everyone on post was licensed throughout.');
  return phone;
}

/** The rows from top to bottom, each as its time and first line. The list reuses its elements. */
function rowsOn({ page }) {
  return page
    .getByRole('button', { name: /^\d\d:\d\d/ })
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.innerText.split('\n').slice(0, 2).join(' ')),
    );
}

test('a viewer reads every assignment and alert change of a completed job, in time order', async () => {
  const phone = await openTrail();
  await phone.page.setViewportSize({ height: 3000, width: 390 });
  const alerts = ['14:00 Duress raised', '14:00 Duress acknowledged', '14:00 Duress resolved'];

  await expect
    .poll(async () =>
      (await rowsOn(phone)).filter((row) => /Dana|Lena|Duress/.test(row) && !row.includes('$')),
    )
    .toEqual([
      '10:00 Offer sent to Dana Okafor',
      '10:00 Dana Okafor accepted',
      '10:00 Offer sent to Lena Sato',
      '10:00 Lena Sato accepted as backup',
      '10:00 Dana Okafor confirmed',
      '10:00 Lena Sato confirmed',
      '08:52 Dana Okafor checked in',
      '11:00 Dana Okafor withdrew',
      '11:00 Lena Sato activated',
      '11:40 Lena Sato checked in',
      ...alerts,
      '17:00 Lena Sato released',
    ]);
  await phone.see('Mon, Mar 1, 2027 · PST');
  await phone.see('Wed, Mar 3, 2027 · PST');

  await phone.page.getByRole('radio', { name: 'Alerts' }).click();
  await expect.poll(() => rowsOn(phone)).toEqual(alerts);
});

test('a viewer learns who was on post, and exports a record that passes the check', async () => {
  const phone = await openTrail();

  await phone.tap('Export');
  const download = phone.page.waitForEvent('download');
  await phone.tap(/Sealed record/);
  const file = await download;
  expect(file.suggestedFilename()).toBe('gala-arrival-detail-audit.json');
  expect(checkExport(await json(await file.createReadStream()))).toContain('Intact');

  await phone.tap('Who was on post?');
  await phone.pickDate('Pick a time at the site', '2027-03-03T10:50');
  await phone.see(`Unarmed guard · No. ${team.primary.credentials[0].number}`);
  await phone.see('Verified by Priya Raman on Mar 1, 2027');
  await phone.tap('15 minutes later');
  await phone.see(`Unarmed guard · No. ${team.backup.credentials[0].number}`);
  await phone.see('Not checked in');
});
