import type { ReactElement } from 'react';

import { formatRate } from '@cordon/contract/money';

import { Text } from '@/components/atoms';

interface Props {
  /** Several different rates show as a range. */
  cents: number[];
  large?: boolean;
}

export function Rate({ cents, large }: Props): ReactElement {
  const range = [...new Set([Math.min(...cents), Math.max(...cents)])].map(formatRate).join('–');
  return (
    <Text tone="link" variant={large ? 'figure' : 'heading'}>
      {range}
      <Text variant="caption">/h</Text>
    </Text>
  );
}
