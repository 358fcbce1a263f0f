import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function CredentialsScreen(): ReactElement {
  return <Page title="Credentials">{null}</Page>;
}
