import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function IncidentScreen(): ReactElement {
  return <Page title="Incident">{null}</Page>;
}
