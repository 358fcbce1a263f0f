import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function OperatorJobsScreen(): ReactElement {
  return <Page title="OperatorJobs">{null}</Page>;
}
