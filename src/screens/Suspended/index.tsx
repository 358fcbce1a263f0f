import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function SuspendedScreen(): ReactElement {
  return <Page title="Suspended">{null}</Page>;
}
