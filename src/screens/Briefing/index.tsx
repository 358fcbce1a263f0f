import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function BriefingScreen(): ReactElement {
  return <Page title="Briefing">{null}</Page>;
}
