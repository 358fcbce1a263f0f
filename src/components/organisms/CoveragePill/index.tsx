import type { Role } from '@cordon/contract/jobs/job';
import type { ReactElement } from 'react';

import { standsBy } from '@cordon/contract/staffing/assignment';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Pill } from '@/components/atoms';

interface Props {
  role: Role;
}

export function CoveragePill({ role: { assignments = [], gap, seatsLeft } }: Props): ReactElement {
  if (gap) {
    return <Pill icon={TriangleAlert} label="Gap" tone="bad" />;
  }
  if (seatsLeft > 0) {
    return <Pill label={`${seatsLeft} open`} tone="warning" />;
  }
  return assignments.some(standsBy) ? (
    <Pill icon={ShieldCheck} label="Covered" tone="good" />
  ) : (
    <Pill label="No backup" tone="warning" />
  );
}
