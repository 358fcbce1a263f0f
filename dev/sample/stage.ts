import type { CallInput } from '@cordon/contract/call';
import type { Job } from '@cordon/contract/jobs/job';
import type { Instant } from '@cordon/contract/time';
import type { Person } from './addPeople';

import { randomUUID } from 'node:crypto';
import { sendMessage } from '@cordon/contract/chat/calls';
import { checkIn } from '@cordon/contract/field/calls';
import { getJob, postJob } from '@cordon/contract/jobs/calls';
import { fundJob } from '@cordon/contract/payments/calls';
import { answerAssignment, pickMember } from '@cordon/contract/staffing/calls';
import { DAY, HOUR, plus, toInstant } from '@cordon/contract/time';
import { fromWallClock, toCalendarDate } from '@cordon/contract/wallClock';

import { found } from '../../server/src/Refusal';
import { AREAS, ZONE } from './cast';

type Terms = CallInput<typeof postJob>['body'];
type Plan = { city: keyof typeof AREAS; hours: number } & Partial<Terms> &
  Pick<Terms, 'address' | 'description' | 'roles' | 'startAt' | 'title'>;

export const ROLES = {
  agent: {
    count: 1,
    detailType: 'ep',
    name: 'Close protection',
    rateCents: 9500,
    requiredTypes: ['executive_protection'],
    skills: ['Close protection'],
  },
  armed: {
    count: 1,
    detailType: 'armed',
    name: 'Armed guard',
    rateCents: 8500,
    requiredTypes: ['armed'],
  },
  door: {
    count: 1,
    detailType: 'unarmed',
    name: 'Door',
    rateCents: 3400,
    requiredTypes: ['unarmed'],
  },
  driver: {
    count: 1,
    detailType: 'specialized',
    name: 'Driver',
    rateCents: 5500,
    requiredTypes: ['driver'],
  },
} satisfies Record<string, Terms['roles'][number]>;

/** That time of day in Los Angeles, so many days from today. */
export function dayAt(days: number, time: string): Instant {
  // Days are counted on the calendar, since one with a clock change is not 24 hours long.
  const today = toCalendarDate(toInstant(Date.now()), ZONE);
  return fromWallClock(`${plus(today, days * DAY).slice(0, 10)}T${time}`, ZONE);
}

/** The moves that the sample stories are told in. */
export class Stage {
  constructor(
    readonly who: (name: string) => Person,
    readonly setClock: (instant: Instant) => Promise<void>,
  ) {}

  post(operator: string, { hours, ...plan }: Plan): Promise<Job> {
    const usual = {
      jurisdiction: 'US-CA',
      rateCents: found(plan.roles[0]?.rateCents),
      status: 'open',
      type: 'team',
    } as const;
    return this.who(operator).call(postJob, {
      body: { ...usual, ...plan, endAt: plus(plan.startAt, hours * HOUR), geo: AREAS[plan.city] },
    });
  }

  /** One list of names a role: its seat holders, then its backups. */
  async hire(
    operator: string,
    { roles }: { roles: { count: number; id: string }[] },
    ...teams: string[][]
  ): Promise<void> {
    for (const [index, { count, id: roleId }] of roles.entries()) {
      for (const [place, name] of teams[index]?.entries() ?? []) {
        const { call, id: memberId } = this.who(name);
        const rank = Math.max(0, place - count + 1);
        const { id } = await this.who(operator).call(pickMember, {
          body: { kind: rank > 0 ? 'backup' : 'primary', memberId, rank, roleId },
        });
        await call(answerAssignment, { body: { action: 'accept' }, params: { id } });
      }
    }
  }

  async staff(operator: string, job: Job, ...teams: string[][]): Promise<void> {
    await this.hire(operator, job, ...teams);
    await this.who(operator).call(fundJob, { body: { jobId: job.id } });
  }

  async withdraw(name: string, { id }: Job): Promise<void> {
    const { call } = this.who(name);
    const { ownAssignment } = await call(getJob, { params: { id } });
    await call(answerAssignment, {
      body: { action: 'withdraw' },
      params: { id: found(ownAssignment).id },
    });
  }

  async arrive({ geo, id }: Job, ...names: string[]): Promise<void> {
    for (const [index, name] of names.entries()) {
      await this.who(name).call(checkIn, {
        body: { geo: { ...geo, lat: geo.lat + (index + 1) / 8000 } },
        params: { id },
      });
    }
  }

  async say(name: string, chatId: string, text: string): Promise<void> {
    await this.who(name).call(sendMessage, {
      body: { id: randomUUID(), text },
      params: { id: chatId },
    });
  }
}
