import type { ReactElement } from 'react';

import { MAX_MESSAGE } from '@cordon/contract/chat/calls';
import { formatNumber } from '@cordon/contract/wording';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { space, TOUCH_TARGET } from '@/assets/theme';
import { IconButton, Input, Row } from '@/components/atoms';
import { Problem } from '@/components/molecules';
import { ConfirmSheet, PhotoSheet } from '@/components/organisms';
import { useSendMessage } from '@/hooks/chat';
import { useLocate } from '@/hooks/useLocate';
import { useStored } from '@/hooks/useRuntime';
import { draftChanged } from '@/store/drafts';

interface Props {
  chatId: string;
}

export function Composer({ chatId }: Props): ReactElement {
  const dispatch = useDispatch();
  const send = useSendMessage(chatId);
  const locate = useLocate();
  const name = `message:${chatId}`;
  const typed = useStored(({ drafts }) => drafts[name] ?? '');
  const [sheet, setSheet] = useState<'location' | 'photo'>();
  const setTyped = (content?: string): unknown => dispatch(draftChanged({ content, name }));
  const text = typed.trim();
  const tooLong = text.length > MAX_MESSAGE;

  function sendText(): void {
    send.mutate({ text });
    setTyped();
  }

  return (
    <>
      {tooLong && (
        <Problem message={`A message holds at most ${formatNumber(MAX_MESSAGE)} characters.`} />
      )}
      <Row align="flex-end" gap="none" style={styles.bar}>
        <IconButton
          icon={Camera}
          label="Send a photo"
          onPress={() => setSheet('photo')}
          tone="quiet"
        />
        <IconButton
          icon={MapPin}
          label="Send my location"
          onPress={() => setSheet('location')}
          tone="quiet"
        />
        <Input
          aria-label="Message"
          multiline
          numberOfLines={Math.min(4, typed.split('\n').length + Math.floor(typed.length / 22))}
          onChangeText={setTyped}
          placeholder="Message"
          style={styles.input}
          value={typed}
        />
        <IconButton
          disabled={!text || tooLong}
          icon={SendHorizontal}
          label="Send"
          onPress={sendText}
          tone="link"
        />
      </Row>
      {sheet === 'photo' && (
        <PhotoSheet
          onClose={() => setSheet(undefined)}
          onPick={(photo) => send.mutate({ photo })}
          title="Send a photo"
        />
      )}
      {sheet === 'location' && (
        <ConfirmSheet
          busy={locate.isPending}
          confirmLabel="Send it"
          harmless
          onClose={() => setSheet(undefined)}
          onConfirm={() =>
            locate.mutate(undefined, {
              onSettled: () => setSheet(undefined),
              onSuccess: (location) => send.mutate({ location }),
            })
          }
          text="Everyone in this chat will see exactly where you are now."
          title="Send your location?"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -space.sm, marginVertical: -space.xs },
  input: { flex: 1, maxHeight: 120, minHeight: TOUCH_TARGET, minWidth: 0 },
});
