import type { ReactElement } from 'react';
import type { OutboxItem } from '@/store/outbox';

import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { Button, Row, Text } from '@/components/atoms';
import { Banner, Fact } from '@/components/molecules';
import { useQueued } from '@/hooks/useQueued';
import { useRuntime } from '@/hooks/useRuntime';

import { ConfirmButton } from '../ConfirmButton';

const NAMES: Record<OutboxItem['kind'], string> = {
  alert: 'Alert',
  check_in: 'Check-in',
  check_out: 'Check-out',
  incident: 'Report',
  message: 'Message',
  welfare: '“I’m OK”',
};

interface Props {
  item: OutboxItem;
  /** The screen already shows its text. */
  quoted?: boolean;
}

/** All that has not arrived, since the screen that it was sent from may no longer open. */
export function QueuedItems(): ReactElement[] {
  return useQueued(['check_in', 'check_out', 'incident', 'message', 'welfare']).map((item) => (
    <QueuedItem item={item} key={item.id} />
  ));
}

/** Something in the outbox: still waiting, or refused and the member's to retry or drop. */
export function QueuedItem({ item, quoted }: Props): ReactElement {
  const { outbox } = useRuntime();
  const name = item.request.upload ? 'Photo' : NAMES[item.kind];
  const { text } = item.request.body as { text?: string };
  if (!item.refusal) {
    return (
      <Fact icon={CloudUpload} text={`${name} saved on this phone, not sent yet`} tone="warning" />
    );
  }
  return (
    <Banner text={item.refusal} title={`${name} failed`} tone="bad">
      {text && !quoted ? <Text selectable>{text}</Text> : null}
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
