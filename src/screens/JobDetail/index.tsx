import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function JobDetailScreen(): ReactElement {
  return <Page title="JobDetail">{null}</Page>;
}
