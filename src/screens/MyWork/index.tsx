import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function MyWorkScreen(): ReactElement {
  return <Page title="MyWork">{null}</Page>;
}
