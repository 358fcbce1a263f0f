import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function IncidentsScreen(): ReactElement {
  return <Page title="Incidents">{null}</Page>;
}
