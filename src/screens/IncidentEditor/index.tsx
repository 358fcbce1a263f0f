import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function IncidentEditorScreen(): ReactElement {
  return <Page title="IncidentEditor">{null}</Page>;
}
