import type { DetailType, JobStatus, JobType } from './job';

export const jobTypeNames: Record<JobType, string> = { hot: 'Hot', solo: 'Solo', team: 'Team' };

export const jobStatusNames: Record<JobStatus, string> = {
  draft: 'Draft',
  open: 'Open',
  staffed: 'Staffed',
  active: 'Live',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const detailTypeNames: Record<DetailType, string> = {
  ep: 'Executive protection',
  rst: 'Rapid support',
  armed: 'Armed',
  unarmed: 'Unarmed',
  specialized: 'Specialized',
};

export const NOT_CONFIRMED = 'Not confirmed yet: do not travel';
