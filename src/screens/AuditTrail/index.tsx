import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function AuditTrailScreen(): ReactElement {
  return <Page title="AuditTrail">{null}</Page>;
}
