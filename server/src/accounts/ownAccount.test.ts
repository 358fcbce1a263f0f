import { HOUR } from '@cordon/contract/time';
import { describe, expect, test } from 'vitest';

import { activeJob, connectPayments, SITE, staffedJob } from '../../../test/support/jobs';
import { contractor, operator, signIn } from '../../../test/support/people';
import { submitLicense } from '../../../test/support/photos';
import { sharedCordon } from '../../../test/support/startCordon';

const cordon = sharedCordon();
const application = {
  hourlyRate: 4550,
  name: 'Dana Okafor',
  region: 'Los Angeles',
  role: 'contractor',
  skills: ['Crowd control'],
  timeZone: 'America/Los_Angeles',
};

describe('onboarding', () => {
  test('a contractor with no credential waits, with the marketplace locked', async () => {
    const person = await signIn(cordon, 'waiting@example.test');
    expect(await person.get('/me')).toMatchObject({ credentials: [], member: null, missing: [] });

    const member = await person.post('/onboarding', application);

    expect(member).toMatchObject({ ...application, homeGeo: null, status: 'pending_review' });
    expect((await person.get('/me')).missing).toEqual(['credential']);
    await expect(person.get('/jobs')).rejects.toMatchObject({ code: 'pending_review' });
    await expect(person.post('/onboarding', application)).rejects.toMatchObject({ status: 409 });
    await submitLicense(person);
    expect((await person.get('/me')).missing).toEqual([]);
  });

  test('nobody sets their own standing, and each bad field is named', async () => {
    const person = await signIn(cordon, 'bold@example.test');
    const bad = {
      homeGeo: 'home',
      hourlyRate: 100_001,
      name: '  ',
      skills: Array.from({ length: 31 }, (_, index) => `Skill ${index}`),
      timeZone: 'Mars/Olympus',
    };
    const refusal = await person
      .post('/onboarding', { ...application, ...bad })
      .catch((error) => error);
    expect(Object.keys(refusal.fields).sort()).toEqual(Object.keys(bad));

    await person.post('/onboarding', { ...application, status: 'active' });
    expect(await person.patch('/me', { role: 'operator', status: 'active' })).toMatchObject({
      role: 'contractor',
      status: 'pending_review',
    });
  });
});

describe('the profile', () => {
  test.each(["Siobhán O’Neill-D'Arcy", 'نور حداد', '伊藤 芽衣', 'Nguyễn Thị Ánh'])(
    'keeps the name %s',
    async (name) => {
      const person = await contractor(cordon, { licenses: [], status: 'pending_review' });
      await person.patch('/me', { name: ` ${name.normalize('NFD')} ` });
      expect((await person.get('/me')).member.name).toBe(name);
    },
  );

  test('a pasted name is one clean line, and an invisible one is no name', async () => {
    const person = await contractor(cordon, { licenses: [], status: 'pending_review' });
    const rename = (name) => person.patch('/me', { name });

    expect((await rename('\u202EDana\u00A0 N.\r\n\tOkafor\u200B')).name).toBe('Dana N. Okafor');
    await expect(rename('\u200B')).rejects.toHaveProperty('fields.name', 'This is required.');
  });

  test('a verified name cannot be changed by its member, though the rest can', async () => {
    const person = await contractor(cordon, { skills: ['Driving'] });

    await expect(person.patch('/me', { name: 'Someone Else' })).rejects.toHaveProperty(
      'fields.name',
    );
    expect(await person.patch('/me', { hourlyRate: 0, name: person.name })).toMatchObject({
      homeGeo: { lat: person.homeLat, lng: person.homeLng },
      hourlyRate: 0,
      skills: ['Driving'],
    });
  });

  test('the home pin is rounded, shown to nobody else, and can be taken away', async () => {
    const [person, firm] = [await contractor(cordon), await operator(cordon)];

    const moved = await person.patch('/me', { homeGeo: { lat: 33.77604, lng: -118.19374 } });

    expect(moved.homeGeo).toEqual({ lat: 33.78, lng: -118.19 });
    const shown = JSON.stringify([
      await firm.get(`/members/${person.id}`),
      await firm.get('/directory'),
    ]);
    expect(shown).toContain(person.id);
    expect(shown).not.toMatch(/33\.78|118\.19|@example/);
    expect((await person.patch('/me', { homeGeo: null })).homeGeo).toBeNull();
  });
});

describe('deleting an account', () => {
  const refusedFor = (words) => ({ message: expect.stringContaining(words), status: 409 });

  async function rowsOf(table, column, value) {
    return (await cordon.db.selectFrom(table).selectAll().where(column, '=', value).execute())
      .length;
  }

  test('waits for places, pay and jobs, then leaves only the records', async () => {
    const { backup, job, owner, primary } = await activeJob(cordon);
    await submitLicense(primary);
    await primary.post('/pings', { ...SITE, accuracyM: 5, at: cordon.clock.now(), jobId: job.id });
    await expect(backup.delete('/me')).rejects.toMatchObject(refusedFor('backup place'));
    await expect(owner.delete('/me')).rejects.toMatchObject(refusedFor('unfinished job'));

    await cordon.advance(8 * HOUR);
    await owner.post(`/jobs/${job.id}/complete`);
    await cordon.drain();
    await expect(primary.delete('/me')).rejects.toMatchObject(refusedFor('owed'));
    await connectPayments(cordon, primary);
    await cordon.advance(24 * HOUR);
    await expect.poll(() => primary.get('/me/deletion')).toEqual({ obstacles: [] });
    const { socket } = await primary.listen();
    const trail = await rowsOf('auditEvents', 'trailId', job.id);

    await primary.delete('/me');

    await expect(primary.get('/me')).rejects.toMatchObject({ status: 401 });
    await expect.poll(() => socket.connected).toBe(false);
    await expect(owner.get(`/members/${primary.id}`)).rejects.toMatchObject({ status: 404 });
    expect({
      accounts: await rowsOf('accounts', 'email', primary.email),
      credentials: await rowsOf('credentials', 'memberId', primary.id),
      payments: await rowsOf('payments', 'assignmentId', primary.place.id),
      photos: await rowsOf('photos', 'ownerId', primary.id),
      pings: await rowsOf('pings', 'memberId', primary.id),
      trail: await rowsOf('auditEvents', 'trailId', job.id),
    }).toEqual({ accounts: 0, credentials: 0, payments: 1, photos: 0, pings: 0, trail });
    expect((await (await signIn(cordon, primary.email)).get('/me')).member).toBeNull();
  });

  test('someone who withdrew from a funded job is owed nothing by it', async () => {
    const { backup, primary } = await staffedJob(cordon);
    for (const person of [primary, backup]) {
      await person.patch(`/assignments/${person.place.id}`, { action: 'withdraw' });
      expect(await person.delete('/me')).toEqual({});
    }
  });
});
