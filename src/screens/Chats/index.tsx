import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function ChatsScreen(): ReactElement {
  return <Page title="Chats">{null}</Page>;
}
