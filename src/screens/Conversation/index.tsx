import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function ConversationScreen(): ReactElement {
  return <Page title="Conversation">{null}</Page>;
}
