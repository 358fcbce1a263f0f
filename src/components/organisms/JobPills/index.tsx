import type { Job, JobStatus } from '@cordon/contract/jobs/job';
import type { Application } from '@cordon/contract/marketplace/applications';
import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';

import { jobStatusNames, jobTypeNames } from '@cordon/contract/jobs/names';
import Flame from 'lucide-react-native/icons/flame';

import { Pill } from '@/components/atoms';

const STATUS_TONES: Record<JobStatus, Tone> = {
  active: 'good',
  cancelled: 'quiet',
  completed: 'quiet',
  draft: 'quiet',
  open: 'link',
  staffed: 'good',
};

export function JobStatusPill({ status }: Pick<Job, 'status'>): ReactElement {
  return <Pill label={jobStatusNames[status]} tone={STATUS_TONES[status]} />;
}

export function JobTypePill({ type }: Pick<Job, 'type'>): ReactElement {
  return (
    <Pill
      label={jobTypeNames[type]}
      {...(type === 'hot' ? { icon: Flame, tone: 'bad' } : { tone: 'link' })}
    />
  );
}

const APPLICATIONS: Record<Application['status'], { label: string; tone: Tone }> = {
  pending: { label: 'Applied', tone: 'link' },
  rejected: { label: 'Not chosen', tone: 'quiet' },
  shortlisted: { label: 'Shortlisted', tone: 'good' },
};

export function ApplicationPill({ status }: Pick<Application, 'status'>): ReactElement {
  return <Pill {...APPLICATIONS[status]} />;
}
