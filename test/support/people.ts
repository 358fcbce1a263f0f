import { randomUUID } from 'node:crypto';
import { skillKey } from '@cordon/contract/fields';
import { DAY, plus } from '@cordon/contract/time';
import { DateTime } from 'luxon';

import { hashSecret, newToken } from '../../server/src/accounts/sessions';
import { clientOf } from './client';

export const LOS_ANGELES = { lat: 34.05, lng: -118.25 };
const ZONE = 'America/Los_Angeles';

/** Runs `ask`, and resolves to the sign-in code that it caused to be mailed. */
export async function codeMailedTo(cordon, email, ask) {
  const [code] = await Promise.all([cordon.mail.nextCode(email), ask()]);
  return code;
}

/** Signs in as people do, with a code sent over SMTP. */
export async function signIn(cordon, email) {
  const anyone = clientOf(cordon.url);
  const code = await codeMailedTo(cordon, email, () => anyone.post('/auth/code', { email }));
  const { token } = await anyone.post('/auth/verify', { code, email });
  return { ...clientOf(cordon.url, token), email };
}

// The people below are written straight to the database, already approved and signed in, so
// that a test of anything else does not pay for sign-up and review each time.

function insert({ db }, table, values) {
  return db.insertInto(table).values(values).returningAll().executeTakeFirstOrThrow();
}

async function person(cordon, values) {
  const now = cordon.clock.now();
  const token = newToken();
  const { email, id: accountId } = await insert(cordon, 'accounts', {
    email: `${values.role}.${randomUUID().slice(0, 8)}@example.test`,
  });
  await insert(cordon, 'sessions', {
    accountId,
    expiresAt: plus(now, 3650 * DAY),
    tokenHash: hashSecret(token),
  });
  const member = await insert(cordon, 'members', {
    approvedAt: values.status === 'pending_review' ? null : now,
    authId: accountId,
    skillKeys: values.skills?.map(skillKey),
    createdAt: now,
    region: 'Los Angeles',
    status: 'active',
    timeZone: ZONE,
    ...values,
  });
  return { ...member, ...clientOf(cordon.url, token), email };
}

/** `license` is a type, or an object with a type and whatever else differs. */
export function giveLicense(cordon, memberId, license) {
  const { expiresAt = '2030-12-31', ...rest } =
    typeof license === 'string' ? { type: license } : license;
  return insert(cordon, 'credentials', {
    authority: 'California BSIS',
    createdAt: cordon.clock.now(),
    expiresAt,
    jurisdiction: 'US-CA',
    lapsesAt: DateTime.fromISO(expiresAt, { zone: ZONE }).plus({ days: 1 }).toISO(),
    memberId,
    number: `G${randomUUID().slice(0, 7).toUpperCase()}`,
    reviewedAt: cordon.clock.now(),
    reviewerName: 'Priya Raman',
    status: 'verified',
    ...rest,
  });
}

/** With `home: null` they get no matched offers. */
export async function contractor(
  cordon,
  { home = LOS_ANGELES, licenses = ['unarmed'], ...values } = {},
) {
  const member = await person(cordon, {
    homeLat: home?.lat,
    homeLng: home?.lng,
    hourlyRate: 2500,
    name: 'Dana Okafor',
    role: 'contractor',
    ...values,
  });
  const credentials = [];
  for (const license of licenses) {
    credentials.push(await giveLicense(cordon, member.id, license));
  }
  return { ...member, credentials };
}

/** The owner of a new firm, or with `orgId` a colleague in that one. */
export async function operator(cordon, { organizationName = 'Meridian Risk', ...values } = {}) {
  const member = await person(cordon, { name: 'Noor Haddad', role: 'operator', ...values });
  if (member.orgId) {
    return member;
  }
  const { id: orgId } = await insert(cordon, 'organizations', {
    name: organizationName,
    ownerId: member.id,
  });
  await cordon.db.updateTable('members').set({ orgId }).where('id', '=', member.id).execute();
  return { ...member, orgId };
}

export async function viewer(cordon, { orgId }, jobIds = 'all') {
  const seesAllJobs = jobIds === 'all';
  const member = await person(cordon, {
    name: 'Vera Lindqvist',
    orgId,
    role: 'viewer',
    seesAllJobs,
  });
  for (const jobId of seesAllJobs ? [] : jobIds) {
    await insert(cordon, 'viewerJobs', { jobId, memberId: member.id });
  }
  return member;
}
