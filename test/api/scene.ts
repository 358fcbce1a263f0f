import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE, plus } from '@cordon/contract/time';

import { clientOf } from '../support/client';
import { connectPayments, hire, posting, role } from '../support/jobs';
import { contractor, operator, signIn, viewer } from '../support/people';
import { submitLicense } from '../support/photos';
import { answer, decisionsOn, photoForm, pick, release } from '../support/steps';

let scenes = 0;

/** One firm with a job under way, every kind of caller, and one of everything that has an id. */
export async function setScene(cordon) {
  // Each scene has a part of the map to itself, and words that appear nowhere else.
  const number = (scenes += 1);
  const site = { lat: 34.050517, lng: Number(`-${120 - 2 * number}.259931`) };
  const secret = (name) => `${name}-of-scene-${number}.`;
  const people = await gatherPeople(cordon, site, secret);
  const { backup, guard, matched, offered, owner, released, stranger, suspended, teammate } =
    people;
  const now = cordon.clock.now();
  const terms = (overrides) =>
    posting(cordon, { address: secret('address'), geo: site, ...overrides });
  const post = (overrides) => owner.post('/jobs', terms(overrides));
  const fund = ({ id }) => owner.post('/payments/fund', { jobId: id });

  const past = await post({ address: 'An earlier site', startAt: plus(now, -5 * HOUR) });
  const pastPlace = await hire(owner, past.roles[0].id, guard);
  await hire(owner, past.roles[0].id, backup, 1);
  await connectPayments(cordon, owner);
  await fund(past);
  await guard.post(`/jobs/${past.id}/check-in`);
  await cordon.moveTo(past.endAt);
  await owner.put(`/assignments/${pastPlace.id}/times`, {
    from: now,
    reason: 'Left',
    to: plus(now, HOUR),
  });
  await owner.post(`/jobs/${past.id}/complete`);

  const job = await post({
    roles: [role({ count: 2 })],
    startAt: past.endAt,
    welfareCheckMinutes: 60,
  });
  const roleId = job.roles[0].id;
  const place = await hire(owner, roleId, guard);
  await hire(owner, roleId, teammate);
  const standby = await hire(owner, roleId, backup, 1);
  const lost = await hire(owner, roleId, released, 2);
  await hire(owner, roleId, suspended, 3);
  await fund(job);
  await release(owner, lost);
  await decisionsOn(cordon).suspend(suspended);
  const offer = await pick(owner, roleId, offered, 2);
  await guard.post(`/jobs/${job.id}/check-in`);
  await teammate.post(`/jobs/${job.id}/check-in`);
  await cordon.advance(MINUTE);

  const at = cordon.clock.now();
  const hiring = await post({
    address: secret('unconfirmed'),
    rateCents: 9000,
    startAt: plus(at, 2 * HOUR),
  });
  const [match] = (await matched.get('/offers')).items;
  await answer(matched, 'accept', match);
  await cordon.server.sweep();

  const day = plus(at, 7 * DAY).slice(0, 10);
  const pattern = { firstDay: day, lastDay: day, shifts: [{ end: '19:00', start: '07:00' }] };
  const detail = await owner.post('/details', terms({ address: 'A later site', pattern }));
  await hire(owner, detail.shifts[0].roles[0].id, guard);
  await hire(owner, detail.shifts[0].roles[0].id, backup, 1);

  const fix = {
    accuracyM: 5,
    at,
    jobId: job.id,
    lat: site.lat,
    lng: Math.trunc(site.lng) - 0.2578125,
  };
  const sealed = { address: 'A private site', reach: 'trusted_only', title: secret('private') };
  return {
    ...(await leaveRecords(people, fix, secret)),
    application: await stranger.post(`/roles/${hiring.roles[0].id}/applications`, {
      note: secret('note'),
    }),
    at,
    detail,
    draft: await post({ status: 'draft', title: secret('draft') }),
    fix,
    hiring,
    job,
    match,
    offer,
    pattern,
    people: {
      ...people,
      otherViewer: await viewer(cordon, owner, []),
      viewer: await viewer(cordon, owner, [job.id]),
      viewerOfAll: await viewer(cordon, owner),
    },
    place,
    privateJob: await post(sealed),
    secret,
    site,
    standby,
    terms,
  };
}

async function gatherPeople(cordon, site, secret) {
  const owner = await operator(cordon);
  const staff = (values?) => operator(cordon, { orgId: owner.orgId, ...values });
  const guard = (values?) => contractor(cordon, { home: null, ...values });
  const removed = await staff();
  await owner.delete(`/organization/members/${removed.id}`);
  return {
    nobody: clientOf(cordon.url),
    notOnboarded: await signIn(cordon, `${randomUUID()}@example.test`),
    pending: await guard({ status: 'pending_review' }),
    pendingOperator: await staff({ status: 'pending_review' }),
    suspended: await guard(),
    suspendedOperator: await staff({ status: 'suspended' }),
    stranger: await guard(),
    offered: await guard(),
    // Took a matched offer on a job that is not confirmed, the only one that pays their rate.
    matched: await guard({ home: { lat: 34.05, lng: Math.trunc(site.lng) }, hourlyRate: 9000 }),
    released: await guard(),
    backup: await guard(),
    teammate: await guard(),
    guard: await guard({ licenses: [{ number: secret('license'), type: 'unarmed' }] }),
    owner,
    colleague: await staff(),
    removed,
    rival: await operator(cordon, { organizationName: 'Harborline Protection' }),
  };
}

async function leaveRecords({ guard, owner }, fix, secret) {
  const { at, jobId } = fix;
  const say = (chatId, name) =>
    guard.post(`/chats/${chatId}/messages`, { id: randomUUID(), text: secret(name) });
  const chat = await owner.post('/chats', { memberId: guard.id });
  const incident = { at, id: randomUUID(), kind: 'theft', photoCount: 6, text: secret('incident') };
  const incidentPhoto = { id: randomUUID() };
  const briefing = { contacts: '', dress: '', orders: secret('orders'), version: 0 };

  await say(chat.id, 'direct');
  await say(jobId, 'team');
  await guard.post('/pings', fix);
  await guard.post(`/jobs/${jobId}/incidents`, incident);
  await guard.post(`/incidents/${incident.id}/photos`, await photoForm(incidentPhoto.id));
  await owner.put(`/jobs/${jobId}/briefing`, briefing);
  return {
    alert: await guard.post('/duress', { at, id: randomUUID(), jobId, lat: 34, lng: -118 }),
    chat,
    credential: await submitLicense(guard, { type: 'driver' }),
    difference: (await guard.get('/payments')).items.find(({ kind }) => kind === 'difference'),
    directPhoto: await guard.post(`/chats/${chat.id}/photos`, await photoForm()),
    incident,
    incidentPhoto,
    record: (await guard.get('/history')).items[0],
    teamPhoto: await guard.post(`/chats/${jobId}/photos`, await photoForm()),
  };
}
