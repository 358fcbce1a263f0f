import type { ReactElement, ReactNode } from 'react';

import { Button, Text } from '@/components/atoms';

import { Sheet } from '../Sheet';

interface Props {
  busy?: boolean;
  cancelLabel?: string;
  children?: ReactNode;
  confirmLabel: string;
  /** Nothing is lost by agreeing, so the button is not red. */
  harmless?: boolean;
  onClose(): void;
  onConfirm(): void;
  /** What will follow. */
  text: string;
  title: string;
}

export function ConfirmSheet({
  busy,
  cancelLabel = 'Not now',
  children,
  confirmLabel,
  harmless,
  onClose,
  onConfirm,
  text,
  title,
}: Props): ReactElement {
  return (
    <Sheet onClose={onClose} title={title}>
      <Text tone="quiet">{text}</Text>
      {children}
      <Button
        busy={busy}
        label={confirmLabel}
        onPress={onConfirm}
        variant={harmless ? 'primary' : 'danger'}
      />
      <Button label={cancelLabel} onPress={onClose} variant="outline" />
    </Sheet>
  );
}
