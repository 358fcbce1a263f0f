import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function PostDetailScreen(): ReactElement {
  return <Page title="PostDetail">{null}</Page>;
}
