import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function ReceiptScreen(): ReactElement {
  return <Page title="Receipt">{null}</Page>;
}
