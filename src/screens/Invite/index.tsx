import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function InviteScreen(): ReactElement {
  return <Page title="Invite">{null}</Page>;
}
