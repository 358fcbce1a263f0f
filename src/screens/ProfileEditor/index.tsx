import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function ProfileEditorScreen(): ReactElement {
  return <Page title="ProfileEditor">{null}</Page>;
}
