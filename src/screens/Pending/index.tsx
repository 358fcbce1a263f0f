import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function PendingScreen(): ReactElement {
  return <Page title="Pending">{null}</Page>;
}
