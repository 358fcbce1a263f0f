import type { ReactElement } from 'react';

import CloudAlert from 'lucide-react-native/icons/cloud-alert';

import { Button } from '@/components/atoms';

import { EmptyState } from '../EmptyState';

interface Props {
  message: string;
  onRetry(): void;
}

export function Failure({ message, onRetry }: Props): ReactElement {
  return (
    <EmptyState hint={message} icon={CloudAlert} title="This did not load" tone="warning">
      <Button label="Try again" onPress={onRetry} variant="outline" />
    </EmptyState>
  );
}
