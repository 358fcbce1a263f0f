import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function OrganizationScreen(): ReactElement {
  return <Page title="Organization">{null}</Page>;
}
