import type { ReactElement } from 'react';
import type { OutboxItem } from '@/store/outbox';

import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { Button, Row } from '@/components/atoms';
import { Banner, Fact } from '@/components/molecules';
import { useRuntime } from '@/hooks/useRuntime';

import { ConfirmButton } from '../ConfirmButton';

interface Props {
  item: OutboxItem;
  /** What it is, such as "Check-in". */
  name: string;
}

/** Something in the outbox: still waiting, or refused and the member's to retry or drop. */
export function QueuedItem({ item, name }: Props): ReactElement {
  const { outbox } = useRuntime();
  if (!item.refusal) {
    return (
      <Fact icon={CloudUpload} text={`${name} saved on this phone, not sent yet`} tone="warning" />
    );
  }
  return (
    <Banner text={item.refusal} title={`${name} failed`} tone="bad">
      <Row wrap>
        <ConfirmButton
          grow
          label="Discard"
          onConfirm={() => outbox.discard(item.id)}
          question={{
            confirmLabel: 'Discard it',
            text: 'It will be deleted from this phone, unsent.',
            title: 'Discard this?',
          }}
          variant="outline"
        />
        <Button grow label="Try again" onPress={() => void outbox.add(item)} variant="outline" />
      </Row>
    </Banner>
  );
}
