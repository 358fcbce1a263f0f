import type { ReactElement, ReactNode } from 'react';
import type { View } from 'react-native';

import { createContext, use, useEffect, useRef } from 'react';

import { Column, Text } from '@/components/atoms';

/** Collects the fields that show an error, so that their page can scroll to the first. */
export const MarkedFields = createContext<Set<View> | undefined>(undefined);

interface Props {
  children: ReactNode;
  error?: string;
  hint?: string;
  label: string;
}

export function Field({ children, error, hint, label }: Props): ReactElement {
  const marked = use(MarkedFields);
  const frame = useRef<View>(null);
  useEffect(() => {
    const view = frame.current;
    if (error && view) {
      marked?.add(view);
      return () => void marked?.delete(view);
    }
  }, [error, marked]);
  return (
    <Column gap="xs" ref={frame}>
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
