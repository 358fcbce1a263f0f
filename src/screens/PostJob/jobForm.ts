import type { RequirableType } from '@cordon/contract/credentials/licenses';
import type { DetailPosting } from '@cordon/contract/details/calls';
import type { Geo } from '@cordon/contract/geo';
import type { DetailType, Job } from '@cordon/contract/jobs/job';
import type { Posting } from '@cordon/contract/jobs/posting';
import type { Instant } from '@cordon/contract/time';
import type { Control } from 'react-hook-form';
import type { SchemaForm } from '@/hooks/useSchemaForm';

import { formatRate } from '@cordon/contract/money';
import { toWallClock } from '@cordon/contract/wallClock';
import uuid from 'react-native-uuid';

export interface RoleForm {
  count: string;
  detailType: DetailType;
  name: string;
  rateCents: string;
  requiredTypes: RequirableType[];
  skills: string[];
  /** Which of a day's shifts need it. None chosen means all. */
  slots: string[];
}

/** The job as it is typed. Names match the API's, so that a refusal finds its field. */
export interface JobForm extends Pick<
  Posting,
  'address' | 'city' | 'description' | 'reach' | 'requestId' | 'title' | 'type'
> {
  endAt: string;
  geo: Geo | null;
  jurisdiction: string;
  pattern: {
    firstDay: string;
    lastDay: string;
    shifts: { end: string; start: string }[];
    weekdays: string[];
  };
  postRadiusM: string;
  rateCents: string;
  roles: RoleForm[];
  /** The stored times, which may hold seconds that the fields do not show. */
  savedTimes: Instant[];
  schedule: 'one' | 'several';
  standbyCents: string;
  startAt: string;
  timeZone: string;
  /** What was first sent and got no answer. The server may hold it under this `requestId`. */
  unanswered?: string;
  welfareCheckMinutes: string;
}

export type JobFormControl = Control<JobForm, unknown, DetailPosting | Posting>;
export type JobFormHandle = SchemaForm<JobForm, DetailPosting | Posting>;

export const WEEKDAYS = { 1: 'Mon', 2: 'Tue', 3: 'Wed', 4: 'Thu', 5: 'Fri', 6: 'Sat', 7: 'Sun' };

export const BLANK_ROLE: RoleForm = {
  count: '1',
  detailType: 'unarmed',
  name: '',
  rateCents: '',
  requiredTypes: ['unarmed'],
  skills: [],
  slots: [],
};

export function blankForm(timeZone: string): JobForm {
  return {
    address: '',
    city: '',
    description: '',
    endAt: '',
    geo: null,
    jurisdiction: '',
    pattern: {
      firstDay: '',
      lastDay: '',
      shifts: [{ end: '19:00', start: '07:00' }],
      weekdays: Object.keys(WEEKDAYS),
    },
    postRadiusM: '',
    rateCents: '',
    reach: 'everyone',
    requestId: uuid.v4(),
    roles: [BLANK_ROLE],
    savedTimes: [],
    schedule: 'one',
    standbyCents: '',
    startAt: '',
    timeZone,
    title: '',
    type: 'team',
    welfareCheckMinutes: '',
  };
}

export function formOf(job: Job): JobForm {
  const { city, description, endAt, geo, reach, startAt, timeZone, title, type } = job;
  return {
    ...blankForm(timeZone),
    address: job.address ?? '',
    city,
    description,
    endAt: toWallClock(endAt, timeZone),
    geo,
    jurisdiction: job.jurisdiction ?? '',
    postRadiusM: String(job.postRadiusM ?? ''),
    rateCents: formatRate(job.rateCents),
    reach,
    roles: job.roles.map(({ count, detailType, name, rateCents, requiredTypes, skills }) => ({
      ...BLANK_ROLE,
      count: String(count),
      detailType,
      name,
      rateCents: rateCents === job.rateCents ? '' : formatRate(rateCents),
      requiredTypes,
      skills,
    })),
    savedTimes: [startAt, endAt],
    standbyCents: job.standbyCents > 0 ? formatRate(job.standbyCents) : '',
    startAt: toWallClock(startAt, timeZone),
    title,
    type,
    welfareCheckMinutes: String(job.welfareCheckMinutes ?? ''),
  };
}
