import type { Onboarding } from '@cordon/contract/accounts/calls';
import type { LicenseType } from '@cordon/contract/credentials/licenses';
import type { Sandbox } from '../server/Sandbox';
import type { Caller } from './actAs';

import { onboard } from '@cordon/contract/accounts/calls';
import { submitCredential } from '@cordon/contract/credentials/calls';
import { invite } from '@cordon/contract/organizations/calls';
import { DAY, toInstant } from '@cordon/contract/time';
import { toCalendarDate } from '@cordon/contract/wallClock';

import { found } from '../../server/src/Refusal';
import { connectPayments, reviewMember } from '../server/backstage';
import { actAs } from './actAs';
import { AREAS, emailOf, TRADES, ZONE } from './cast';
import { drawLicense } from './drawLicense';

export interface Person {
  call: Caller;
  id: string;
  name: string;
}

const AUTHORITIES: Partial<Record<LicenseType, string>> = {
  driver: 'California DMV',
  first_aid: 'Pacific First Aid Council',
};
const DAYS_LEFT: Record<string, number> = {
  'Dana Okafor/armed': 45,
  'Dana Okafor/first_aid': 19,
  'Theo Brandt/driver': 12,
};

export async function addPeople(sandbox: Sandbox): Promise<(name: string) => Person> {
  const people = new Map<string, Person>();
  let issued = 0;

  async function join(
    name: string,
    details: Partial<Onboarding>,
    approved = true,
  ): Promise<Person> {
    const call = await actAs(sandbox, name);
    const { id } = await call(onboard, {
      body: { name, region: 'Los Angeles', timeZone: ZONE, ...details } as Onboarding,
    });
    people.set(name, { call, id, name });
    if (approved) {
      await reviewMember(sandbox, emailOf(name), 'approve');
    }
    return { call, id, name };
  }

  async function submit(
    { call, name }: Person,
    type: LicenseType,
    serial = (issued += 1),
  ): Promise<void> {
    const days = DAYS_LEFT[`${name}/${type}`] ?? 200 + ((serial * 53) % 500);
    const body = {
      authority: AUTHORITIES[type] ?? 'California BSIS',
      expiresAt: toCalendarDate(toInstant(Date.now() + days * DAY), ZONE),
      jurisdiction: 'US-CA',
      number: `S${4_100_000 + serial * 7919}`,
      type,
    };
    await call(submitCredential, { body }, await drawLicense(name, body));
  }

  const noor = await join('Noor Haddad', { organizationName: 'Meridian Risk', role: 'operator' });
  await join('Marcus Bell', { organizationName: 'Harborline Protection', role: 'operator' });
  for (const [name, role] of [
    ['Vera Lindqvist', 'viewer'],
    ['Paul Adeyemi', 'operator'],
  ] as const) {
    const { id } = await noor.call(invite, { body: { email: emailOf(name), jobIds: 'all', role } });
    await join(name, { invitationId: id, role });
  }

  const areas = Object.entries(AREAS);
  for (const { licenses, lowestRate, names, skills } of TRADES) {
    for (const [index, name] of names.entries()) {
      const [region, { lat, lng }] = found(areas[(people.size + 2) % areas.length]);
      const profile = {
        homeGeo: { lat: lat + 0.02, lng: lng + index / 200 },
        hourlyRate: lowestRate + (index % 4) * 200,
        region,
      };
      const person = await join(
        name,
        {
          ...profile,
          role: 'contractor',
          skills: skills.filter((_, place) => place === 0 || (place + index) % 3 > 0),
        },
        false,
      );
      await Promise.all(licenses.map((type) => submit(person, type)));
      await reviewMember(sandbox, emailOf(name), 'approve');
    }
  }
  await Promise.all([...people.keys()].map((name) => connectPayments(sandbox, emailOf(name))));

  await reviewMember(sandbox, emailOf('Joel Whitaker'), 'suspend');

  // The review queue, with one license whose number is already another member's.
  const applicant = {
    homeGeo: AREAS.Inglewood,
    hourlyRate: 2800,
    role: 'contractor' as const,
    skills: ['Access control'],
  };
  await submit(await join('Brett Sorensen', applicant, false), 'unarmed', issued);
  await submit(await join('Inés Carrillo', applicant, false), 'unarmed');
  await submit(found(people.get('Kofi Mensah')), 'first_aid');
  await join('Dmitri Orlov', applicant, false);
  await join(
    'Helen Achebe',
    { organizationName: 'Ridgeway Estates Security', role: 'operator' },
    false,
  );

  return (name) => found(people.get(name));
}
