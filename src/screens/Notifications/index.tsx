import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function NotificationsScreen(): ReactElement {
  return <Page title="Notifications">{null}</Page>;
}
