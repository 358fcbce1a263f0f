import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function PaymentsScreen(): ReactElement {
  return <Page title="Payments">{null}</Page>;
}
