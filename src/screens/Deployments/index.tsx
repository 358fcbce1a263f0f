import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function DeploymentsScreen(): ReactElement {
  return <Page title="Deployments">{null}</Page>;
}
