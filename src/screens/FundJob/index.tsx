import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function FundJobScreen(): ReactElement {
  return <Page title="FundJob">{null}</Page>;
}
