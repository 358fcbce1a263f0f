import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function ConsoleScreen(): ReactElement {
  return <Page title="Console">{null}</Page>;
}
