import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function ExtendJobScreen(): ReactElement {
  return <Page title="ExtendJob">{null}</Page>;
}
