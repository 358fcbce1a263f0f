import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function SettingsScreen(): ReactElement {
  return <Page title="Settings">{null}</Page>;
}
