import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function MarketplaceScreen(): ReactElement {
  return <Page title="Marketplace">{null}</Page>;
}
