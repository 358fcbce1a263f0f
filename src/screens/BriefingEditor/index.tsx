import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function BriefingEditorScreen(): ReactElement {
  return <Page title="BriefingEditor">{null}</Page>;
}
