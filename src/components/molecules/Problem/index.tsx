import type { ReactElement } from 'react';

import { Banner } from '../Banner';

interface Props {
  message: string | undefined;
}

export function Problem({ message }: Props): null | ReactElement {
  return message ? <Banner title={message} tone="bad" /> : null;
}
