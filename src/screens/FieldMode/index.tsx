import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function FieldModeScreen(): ReactElement {
  return <Page title="FieldMode">{null}</Page>;
}
