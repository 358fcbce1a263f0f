import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function ContractorTodayScreen(): ReactElement {
  return <Page title="ContractorToday">{null}</Page>;
}
