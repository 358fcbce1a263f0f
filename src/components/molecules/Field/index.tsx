import type { ReactElement, ReactNode } from 'react';

import { Column, Text } from '@/components/atoms';

interface Props {
  children: ReactNode;
  error?: string;
  hint?: string;
  label: string;
}

export function Field({ children, error, hint, label }: Props): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="strong">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" tone="bad" variant="caption">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Column>
  );
}
