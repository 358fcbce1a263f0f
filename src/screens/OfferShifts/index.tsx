import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function OfferShiftsScreen(): ReactElement {
  return <Page title="OfferShifts">{null}</Page>;
}
