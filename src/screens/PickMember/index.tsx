import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function PickMemberScreen(): ReactElement {
  return <Page title="PickMember">{null}</Page>;
}
