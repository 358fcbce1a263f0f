import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function CredentialEditorScreen(): ReactElement {
  return <Page title="CredentialEditor">{null}</Page>;
}
