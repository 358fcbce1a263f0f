import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function CancelJobScreen(): ReactElement {
  return <Page title="CancelJob">{null}</Page>;
}
