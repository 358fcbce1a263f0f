import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function OnPostScreen(): ReactElement {
  return <Page title="OnPost">{null}</Page>;
}
