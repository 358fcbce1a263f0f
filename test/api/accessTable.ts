import { randomUUID } from 'node:crypto';
import { HOUR, plus } from '@cordon/contract/time';

import { codeMailedTo, contractor, operator } from '../support/people';
import { pick } from '../support/steps';
import * as who from './callers';

/** A call after which the scene is no longer as the other rows expect. */
const SPENDS_THE_SCENE = true;

const on = (thing, body?) => (scene) => ({
  body: typeof body === 'function' ? body(scene) : body,
  params: { id: scene[thing].id },
});
const onPerson =
  (name, body?) =>
  ({ people }) => ({ body, params: { id: people[name].id } });
const onRole = (job, body?) => (scene) => ({
  ...on(job, body)(scene),
  params: { id: scene[job].roles[0].id },
});
const onTrail = (job, query?) => (scene) => ({ params: { jobId: scene[job].id }, query });
const sending = (make) => async (scene, cordon) => ({ body: await make(scene, cordon) });

const newId = () => ({ id: randomUUID() });
const newEmail = () => ({ email: `${randomUUID()}@example.test` });
const newMessage = () => ({ ...newId(), text: 'North door' });
const newGuard = (cordon) => contractor(cordon, { home: null });
const invite = ({ people }, { email }) =>
  people.owner.post('/organization/invitations', { email, role: 'operator' });

/**
 * Every route: who may call it, and a request that succeeds for them. Words after the path name
 * a further case of the same route.
 */
export const accessTable = {
  'GET /health': [who.anyone],
  'POST /auth/code': [who.anyone, sending(newEmail)],
  'POST /auth/verify': [who.anyone, sending(mailedCode)],
  'GET /me': [who.accounts],
  'PATCH /me': [who.members, sending(() => ({ region: 'Pasadena' }))],
  'GET /me/deletion': [who.accounts],
  'POST /credentials': [[...who.contractors, 'pending'], sending(license)],
  'GET /credentials/:id/document': [['guard'], on('credential')],
  'GET /notifications': [who.members],
  'GET /notifications/unread': [who.members],
  'POST /notifications/read': [who.members],
  'PUT /push/device': [who.members, sending(() => ({ deviceToken: randomUUID() }))],

  'GET /organization': [who.hirers],
  'POST /organization/invitations': [
    ['owner', 'rival'],
    sending(() => ({ ...newEmail(), role: 'viewer' })),
  ],
  'DELETE /organization/invitations/:id': [
    ['owner'],
    async (scene) => ({ params: await invite(scene, newEmail()) }),
  ],
  'PUT /organization/members/:id/jobs': [['owner'], onPerson('otherViewer', { jobIds: [] })],
  'DELETE /organization/members/:id': [
    ['owner'],
    async ({ job }, cordon) => ({ params: await operator(cordon, { orgId: job.orgId }) }),
  ],
  'PUT /organization/trusted/:id': [who.hirers, onPerson('guard', { trusted: true })],

  'GET /jobs': [who.traders],
  'GET /job-counts': [who.traders],
  'GET /jobs/:id': [[...who.traders, 'viewer', 'viewerOfAll'], on('job')],
  'GET /jobs/:id unconfirmed': [[...who.traders, 'viewerOfAll'], on('hiring')],
  'GET /jobs/:id trusted only': [[...who.operators, 'viewerOfAll'], on('privateJob')],
  'GET /jobs/:id draft': [who.operators, on('draft')],
  'POST /jobs': [who.hirers, sending(({ terms }) => terms({ status: 'draft' }))],
  'PUT /jobs/:id': [who.operators, draftToEdit],
  'GET /deployments': [[...who.hirers, ...who.viewers]],
  'GET /concerns': [who.hirers],
  'GET /time-zone': [who.hirers, ({ site }) => ({ query: site })],
  'GET /time-zones': [who.hirers],
  'GET /offers': [who.contractors],
  'GET /places': [who.contractors],
  'GET /directory': [who.hirers, ({ site }) => ({ query: site })],
  'GET /members/:id': [who.traders, onPerson('guard')],
  'POST /match-counts': [who.hirers, sending(({ terms }) => terms())],
  'GET /roles/:id/candidates': [who.operators, onRole('job')],
  'GET /applications': [who.contractors],
  'GET /roles/:id/applications': [who.operators, onRole('hiring')],
  'POST /roles/:id/applications': [who.contractors, onRole('hiring')],
  'POST /roles/:id/applications trusted only': [[], onRole('privateJob')],
  'POST /roles/:id/applications draft': [[], onRole('draft')],
  'PATCH /applications/:id': [who.operators, on('application', { status: 'shortlisted' })],
  'DELETE /applications/:id': [['stranger'], on('application')],

  'POST /assignments': [who.operators, sending(backupPick)],
  'POST /assignments/:id/release': [who.operators, offerToRelease],
  'POST /assignments/:id/ready': [['matched'], on('match')],
  'PUT /roles/:id/backups': [
    who.operators,
    onRole('job', ({ standby }) => ({ assignmentIds: [standby.id] })),
  ],
  'POST /roles/:id/cover': [who.operators, onRole('hiring')],
  'POST /details': [who.hirers, sending(({ pattern, terms }) => terms({ pattern }))],
  'GET /details/:id': [who.operators, on('detail')],
  'POST /details/:id/fund': [
    who.operators,
    on('detail', ({ detail }) => ({ jobIds: [detail.shifts[0].id] })),
  ],
  'POST /shift-offers': [who.operators, sending(backupPick)],

  'POST /jobs/:id/check-in': [who.seats, on('job')],
  'POST /jobs/:id/welfare': [who.seats, on('job')],
  'POST /assignments/:id/present': [who.operators, on('place')],
  'POST /pings': [who.seats, sending(({ fix }) => fix)],
  'GET /jobs/:id/live': [[...who.organization, ...who.seats], on('job')],
  'GET /jobs/:id/license-warnings': [who.organization, on('job')],
  'GET /jobs/:id/briefing': [who.teamChat, on('job')],
  'POST /jobs/:id/briefing/read': [who.team, on('job', { version: 1 })],
  'PUT /jobs/:id/briefing': [who.operators, briefingToEdit],
  'GET /jobs/:id/incidents': [[...who.organization, ...who.seats], on('job')],
  'POST /jobs/:id/incidents': [
    [...who.operators, ...who.seats],
    on('job', ({ incident }) => ({ ...incident, ...newId() })),
  ],
  'GET /incidents/:id': [[...who.organization, 'guard'], on('incident')],
  'POST /incidents/:id/photos': [['guard'], on('incident', newId)],
  'GET /incident-photos/:id': [[...who.organization, 'guard'], on('incidentPhoto')],

  'GET /duress': [who.sessions],
  'POST /duress': [
    [...who.team, 'released', 'suspended'],
    sending(({ fix }) => ({ ...fix, ...newId() })),
  ],
  'POST /duress/:id/receipt': [who.teamChat, on('alert')],
  'POST /duress/:id/false-alarm': [['guard'], on('alert')],
  'PATCH /duress/:id': [who.operators, on('alert', { action: 'acknowledge' })],

  'GET /chats': [who.traders],
  'POST /chats': [
    [...who.hirers, 'teammate', 'backup'],
    sending(({ people }) => ({ memberId: people.guard.id })),
  ],
  'GET /chats/:id': [who.teamChat, on('job')],
  'GET /chats/:id direct': [who.directChat, on('chat')],
  'GET /chats/:id unconfirmed': [who.operators, on('hiring')],
  'GET /chats/:id/messages': [who.teamChat, on('job')],
  'GET /chats/:id/messages direct': [who.directChat, on('chat')],
  'POST /chats/:id/messages': [who.teamChat, on('job', newMessage)],
  'POST /chats/:id/messages direct': [who.directChat, on('chat', newMessage)],
  'POST /chats/:id/photos': [who.teamChat, on('job', newId)],
  'POST /chats/:id/read': [who.teamChat, on('job', { seq: 1 })],
  'PUT /chats/:id/block': [who.directChat, on('chat', { blocked: false })],
  'GET /messages/:id/photo': [who.teamChat, on('teamPhoto')],
  'GET /messages/:id/photo direct': [who.directChat, on('directPhoto')],
  'POST /messages/:id/report': [who.teamChat, on('teamPhoto', { reason: 'Abuse' })],

  'GET /audit/:jobId': [who.organization, onTrail('job')],
  'GET /audit/:jobId draft': [who.operators, onTrail('draft')],
  'GET /audit/:jobId/findings': [who.organization, onTrail('job')],
  'GET /audit/:jobId/on-post': [who.organization, onTrail('job')],
  'GET /audit/:jobId/export': [who.organization, onTrail('job', { format: 'csv' })],
  'GET /history': [who.traders],
  'GET /history/totals': [who.traders],
  'GET /history/export': [who.contractors],
  'POST /history/:id/rating': [who.operators, on('record', { rating: 5 })],

  'GET /payments': [who.traders],
  'GET /payments/totals': [who.traders],
  'GET /payments/account': [who.traders],
  'POST /payments/account/setup': [who.traders],
  'POST /payments/fund': [who.operators, sending(({ job }) => ({ jobId: job.id }))],
  'PATCH /payments/:id': [['guard'], on('difference', { action: 'object', reason: 'I stayed' })],
  'GET /jobs/:id/receipt': [who.operators, on('job')],
  'GET /jobs/:id/settlement': [who.operators, on('job')],
  'PUT /assignments/:id/times': [
    who.operators,
    on('place', ({ at, job }) => ({ from: job.startAt, reason: 'Log', to: at })),
  ],

  // Each of these ends something that the rows above rely on.
  'PATCH /assignments/:id': [['offered'], on('offer', { action: 'decline' })],
  'PATCH /shift-offers': [
    ['matched'],
    sending(({ match }) => ({ action: 'withdraw', assignmentIds: [match.id] })),
  ],
  'POST /assignments/:id/extension': [['guard'], askedToStay],
  'POST /jobs/:id/extension': [
    who.operators,
    on('job', ({ job }) => ({ endAt: plus(job.endAt, 2 * HOUR) })),
  ],
  'POST /jobs/:id/check-out': [who.seats, on('job')],
  'POST /jobs/:id/cancel': [who.operators, on('hiring')],
  'POST /jobs/:id/complete': [who.operators, on('job')],
  'POST /organization/invitations/:id/accept': [
    ['removed'],
    async (scene) => ({ params: await invite(scene, scene.people.removed) }),
  ],
  'POST /onboarding': [who.accounts, sending(newcomer)],
  'DELETE /me': [who.accounts, undefined, SPENDS_THE_SCENE],
  'POST /auth/sign-out': [who.sessions, undefined, SPENDS_THE_SCENE],
};

async function mailedCode({ people }, cordon) {
  const { email } = newEmail();
  const code = await codeMailedTo(cordon, email, () => people.nobody.post('/auth/code', { email }));
  return { code, email };
}

// The account is first parted from any member that an earlier request made of it.
async function newcomer({ people }, { db }) {
  const account = db
    .selectFrom('accounts')
    .select('id')
    .where('email', '=', people.notOnboarded.email);
  await db.updateTable('members').set({ authId: null }).where('authId', '=', account).execute();
  const identity = { name: 'Ines Varga', region: 'Austin', timeZone: 'America/Chicago' };
  return { ...identity, hourlyRate: 4500, role: 'contractor', skills: [] };
}

function license() {
  return { authority: 'Red Cross', expiresAt: '2030-06-16', number: 'F1', type: 'first_aid' };
}

async function backupPick({ job }, cordon) {
  const [{ id: roleId }] = job.roles;
  const { id: memberId } = await newGuard(cordon);
  return { kind: 'backup', memberId, rank: 3, roleId, roleIds: [roleId] };
}

async function offerToRelease({ job, people }, cordon) {
  const offer = await pick(people.owner, job.roles[0].id, await newGuard(cordon), 3);
  return { body: { reason: 'Not needed' }, params: offer };
}

async function askedToStay({ job, people, place }) {
  const endAt = plus(job.endAt, HOUR);
  await people.owner.post(`/jobs/${job.id}/extension`, { endAt });
  return { body: { agree: true, endAt }, params: place };
}

async function draftToEdit({ people, terms }) {
  const body = terms({ status: 'draft' });
  return { body, params: await people.owner.post('/jobs', body) };
}

async function briefingToEdit({ job, people }) {
  return { body: await people.owner.get(`/jobs/${job.id}/briefing`), params: job };
}
