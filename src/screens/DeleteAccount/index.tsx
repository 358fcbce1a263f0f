import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function DeleteAccountScreen(): ReactElement {
  return <Page title="DeleteAccount">{null}</Page>;
}
