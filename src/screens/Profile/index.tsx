import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function ProfileScreen(): ReactElement {
  return <Page title="Profile">{null}</Page>;
}
