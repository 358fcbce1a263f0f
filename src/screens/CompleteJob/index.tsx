import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function CompleteJobScreen(): ReactElement {
  return <Page title="CompleteJob">{null}</Page>;
}
