import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function DirectoryScreen(): ReactElement {
  return <Page title="Directory">{null}</Page>;
}
