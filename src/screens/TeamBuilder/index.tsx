import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function TeamBuilderScreen(): ReactElement {
  return <Page title="TeamBuilder">{null}</Page>;
}
