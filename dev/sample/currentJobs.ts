import type { Stage } from './stage';

import { markBriefingRead, writeBriefing } from '@cordon/contract/briefings/calls';
import { openDirectChat } from '@cordon/contract/chat/calls';
import { postDetail } from '@cordon/contract/details/calls';
import { apply } from '@cordon/contract/marketplace/applications';
import { trustContractor } from '@cordon/contract/organizations/calls';
import { HOUR, MINUTE, plus, toInstant } from '@cordon/contract/time';
import { toCalendarDate } from '@cordon/contract/wallClock';

import { AREAS, ZONE } from './cast';
import { DANA, MARCUS, NOOR } from './pastJobs';
import { dayAt, ROLES } from './stage';

export async function addLiveJob(stage: Stage): Promise<void> {
  const startAt = toInstant(Math.floor(Date.now() / HOUR) * HOUR);
  const job = await stage.post(NOOR, {
    address: '900 Wilshire Blvd',
    city: 'Los Angeles',
    description:
      'Receive the principal at the motor court, cover the ballroom, and drive them home.',
    hours: 12,
    roles: [ROLES.agent, ROLES.driver, ROLES.door],
    startAt,
    title: 'Gala arrival detail',
  });
  const params = { id: job.id };
  await stage.staff(
    NOOR,
    job,
    [DANA, 'Rafael Vega', 'Mei Ito'],
    ['Theo Brandt', 'Omar Farouk'],
    ['Lena Sato', 'Sam Reyes'],
  );
  const briefing = {
    contacts: 'Noor Haddad, operations: 213 555 0142\nHotel security desk: 213 555 0177',
    dress: 'Dark suit, no visible equipment',
    orders:
      'Dana stays within arm’s reach of the principal.\nTheo keeps the car at the motor court, nose out.\nLena holds the north door. Only guests with a gold band pass.',
    version: 0,
  };
  await stage.who(NOOR).call(writeBriefing, { body: briefing, params });
  await stage.who('Theo Brandt').call(markBriefingRead, { body: { version: 1 }, params });
  await stage.setClock(plus(startAt, -8 * MINUTE));
  await stage.arrive(job, DANA, 'Theo Brandt', 'Lena Sato');
  await stage.say(NOOR, job.id, 'The principal is running ten minutes early.');
  await stage.say(DANA, job.id, 'Copy. Lobby is clear.');
  await stage.say('Theo Brandt', job.id, 'Two minutes out, north door');
}

export async function addComingJobs(stage: Stage): Promise<void> {
  const noor = stage.who(NOOR).call;
  for (const name of [DANA, 'Rafael Vega', 'Mei Ito', 'Theo Brandt', 'Lena Sato', 'Kofi Mensah']) {
    await noor(trustContractor, { body: { trusted: true }, params: { id: stage.who(name).id } });
  }

  await stage.post(MARCUS, {
    address: '1420 Georgina Ave',
    city: 'Santa Monica',
    description: 'Overnight cover for a family home after a threat.',
    hours: 8,
    roles: [{ ...ROLES.armed, count: 2 }],
    startAt: dayAt(1, '21:00'),
    title: 'Residence cover',
    type: 'hot',
  });
  await stage.post(MARCUS, {
    address: '100 W Broadway',
    city: 'Glendale',
    description: 'Queue and door for a store’s first day back.',
    hours: 9,
    roles: [{ ...ROLES.door, count: 3 }],
    startAt: dayAt(2, '09:00'),
    title: 'Store reopening',
    type: 'hot',
  });
  await stage.post(MARCUS, {
    address: '300 E Ocean Blvd',
    city: 'Long Beach',
    description: 'Accompany one director to a shareholder meeting.',
    hours: 6,
    roles: [ROLES.agent],
    startAt: dayAt(7, '08:00'),
    title: 'Board meeting',
    type: 'solo',
  });
  await stage.post(NOOR, {
    address: '3900 W Manchester Blvd',
    city: 'Inglewood',
    description: 'Waiting for the client’s headcount.',
    hours: 7,
    roles: [{ ...ROLES.door, count: 6 }],
    startAt: dayAt(21, '16:00'),
    status: 'draft',
    title: 'Charity concert',
  });

  const transfer = await stage.post(NOOR, {
    address: '2627 N Hollywood Way',
    city: 'Burbank',
    description: 'Meet a private flight and drive to a hotel downtown.',
    hours: 4,
    roles: [ROLES.driver],
    standbyCents: 3000,
    startAt: dayAt(3, '06:30'),
    title: 'Airport transfer',
    type: 'solo',
  });
  await stage.staff(NOOR, transfer, ['Lucía Paredes', 'Wes Calloway']);
  await stage.withdraw('Wes Calloway', transfer);

  const summit = await stage.post(NOOR, {
    address: '300 E Green St',
    city: 'Pasadena',
    description: 'Two speakers and about 400 guests. The team walks the venue the evening before.',
    hours: 12,
    roles: [ROLES.agent, { ...ROLES.armed, count: 2, name: 'Armed perimeter', rateCents: 6000 }],
    startAt: dayAt(50, '07:00'),
    title: 'Investor summit',
    welfareCheckMinutes: 60,
  });
  await stage.hire(
    NOOR,
    summit,
    ['Idris Kamara', 'Camille Duret', 'Anton Volkov'],
    ['Renee Caldwell'],
  );
  for (const { id } of summit.roles.slice(1)) {
    await stage
      .who('Viktor Halász')
      .call(apply, { body: { note: 'I worked this venue twice last year.' }, params: { id } });
  }

  const day = (days: number): string => toCalendarDate(dayAt(days, '12:00'), ZONE);
  const { shifts } = await noor(postDetail, {
    body: {
      address: '9641 Sunset Blvd',
      city: 'Beverly Hills',
      description: 'Day and night cover for a visiting delegation.',
      geo: AREAS['Beverly Hills'],
      pattern: {
        firstDay: day(10),
        lastDay: day(11),
        shifts: [
          { end: '19:00', start: '07:00' },
          { end: '07:00', start: '19:00' },
        ],
      },
      rateCents: ROLES.agent.rateCents,
      reach: 'trusted_only',
      roles: [ROLES.agent, { ...ROLES.door, slots: [0] }],
      title: 'Delegation visit',
      type: 'team',
    },
  });
  for (const shift of shifts.slice(0, 1)) {
    await stage.hire(NOOR, shift, ['Rafael Vega', 'Mei Ito'], ['Lena Sato', 'Kofi Mensah']);
  }

  const chat = await noor(openDirectChat, { body: { memberId: stage.who(DANA).id } });
  await stage.say(
    NOOR,
    chat.id,
    'The delegation asked for you by name. Could you take the nights?',
  );
}
