import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function OperatorTodayScreen(): ReactElement {
  return <Page title="OperatorToday">{null}</Page>;
}
