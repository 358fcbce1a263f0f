import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function TrustedContractorsScreen(): ReactElement {
  return <Page title="TrustedContractors">{null}</Page>;
}
