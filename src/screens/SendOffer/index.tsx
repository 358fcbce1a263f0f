import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function SendOfferScreen(): ReactElement {
  return <Page title="SendOffer">{null}</Page>;
}
