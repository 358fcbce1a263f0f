import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function MemberProfileScreen(): ReactElement {
  return <Page title="MemberProfile">{null}</Page>;
}
