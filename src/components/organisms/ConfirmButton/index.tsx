import type { ComponentProps, ReactElement } from 'react';

import { useState } from 'react';

import { Button } from '@/components/atoms';

import { ConfirmSheet } from '../ConfirmSheet';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  onConfirm(): void;
  question: Omit<ComponentProps<typeof ConfirmSheet>, 'onClose' | 'onConfirm'>;
}

/** A button for what cannot be undone, which asks first. */
export function ConfirmButton({ onConfirm, question, ...button }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button {...button} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          {...question}
          onClose={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            onConfirm();
          }}
        />
      )}
    </>
  );
}
