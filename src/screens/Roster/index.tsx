import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function RosterScreen(): ReactElement {
  return <Page title="Roster">{null}</Page>;
}
