import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function ViewerAccessScreen(): ReactElement {
  return <Page title="ViewerAccess">{null}</Page>;
}
