import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function PostJobScreen(): ReactElement {
  return <Page title="PostJob">{null}</Page>;
}
