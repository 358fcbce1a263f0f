import type { MessageDraft } from '@cordon/contract/chat/calls';
import type { Message } from '@cordon/contract/chat/chat';
import type { ReactElement, ReactNode } from 'react';
import type { OutboxItem } from '@/store/outbox';

import { elapsed, HOUR } from '@cordon/contract/time';
import { formatClock, formatMoment } from '@cordon/contract/wording';
import { Image } from 'expo-image';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';
import { Column, Row, Text, Touchable } from '@/components/atoms';
import { ListRow, SitePin } from '@/components/molecules';
import { NoteSheet, PointMap, QueuedItem, ServerPhoto, Sheet } from '@/components/organisms';
import { useReportMessage } from '@/hooks/chat';
import { useMember } from '@/hooks/useMember';
import { useRuntime } from '@/hooks/useRuntime';
import { formatGeo } from '@/wording/figures';

export function SentBubble({ message }: { message: Message }): ReactElement {
  const { clock, device } = useRuntime();
  const report = useReportMessage();
  const [sheet, setSheet] = useState<'message' | 'report'>();
  const { at, authorId, authorName, id, location, photoUrl, text } = message;
  const own = useMember().id === authorId;
  const zone = device.locale.timeZone();
  const time =
    elapsed(at, clock.now()) < 12 * HOUR ? formatClock(at, zone) : formatMoment(at, zone);
  const close = (): void => setSheet(undefined);

  return (
    <>
      <Bubble
        author={own ? undefined : authorName}
        location={location}
        note={own ? `${time} · Sent` : time}
        onPress={() => setSheet('message')}
        text={text}
      >
        {photoUrl && (
          <ServerPhoto
            label={`Photo from ${authorName}`}
            path={photoUrl}
            style={styles.thumbnail}
          />
        )}
      </Bubble>
      {sheet === 'message' && (
        <Sheet onClose={close} title={`${authorName}, ${time}`}>
          {photoUrl && (
            <ServerPhoto
              contentFit="contain"
              label={`Photo from ${authorName}`}
              path={photoUrl}
              style={styles.photo}
            />
          )}
          {location && <PointMap geo={location} label="Shared location" />}
          {text ? <Text selectable>{text}</Text> : null}
          {!own && (
            <ListRow
              icon={Flag}
              onPress={() => setSheet('report')}
              title="Report this message"
              tone="bad"
            />
          )}
        </Sheet>
      )}
      {sheet === 'report' && (
        <NoteSheet
          confirmLabel="Report"
          explanation="Cordon’s reviewers will read this message. Its author is not told who reported it."
          label="What is wrong with it?"
          onClose={close}
          onSend={(reason) => report.mutateAsync({ id, reason })}
          title="Report this message?"
        />
      )}
    </>
  );
}

export function UnsentBubble({ item }: { item: OutboxItem }): ReactElement {
  const { body, upload } = item.request;
  const { location = null, text = '' } = body as Partial<MessageDraft>;
  return (
    <Column gap="xs">
      <Bubble location={location} note={item.refusal ? 'Failed' : 'Sending…'} text={text}>
        {upload && (
          <Image
            accessibilityLabel="Your photo"
            cachePolicy="none"
            source={{ uri: upload.photo.uri }}
            style={styles.thumbnail}
          />
        )}
      </Bubble>
      {item.refusal ? <QueuedItem item={item} quoted /> : null}
    </Column>
  );
}

interface BubbleProps extends Pick<Message, 'location' | 'text'> {
  /** Left out for the member's own. */
  author?: string;
  children: ReactNode;
  note: string;
  onPress?(): void;
}

function Bubble({ author, children, location, note, onPress, text }: BubbleProps): ReactElement {
  const { colors } = useTheme();
  const tone = author ? undefined : 'onFill';
  const side = author
    ? ({ alignSelf: 'flex-start', backgroundColor: colors.card, borderColor: colors.line } as const)
    : ({
        alignSelf: 'flex-end',
        backgroundColor: colors.button,
        borderColor: colors.button,
      } as const);
  return (
    <Touchable disabled={!onPress} onPress={onPress} style={[styles.bubble, side]}>
      {author ? (
        <Text tone="link" variant="label">
          {author}
        </Text>
      ) : null}
      {children}
      {location && (
        <Row>
          <SitePin />
          <Text tone={tone}>{`Location\n${formatGeo(location)}`}</Text>
        </Row>
      )}
      {text ? <Text tone={tone}>{text}</Text> : null}
      <Text style={styles.note} tone={tone} variant="caption">
        {note}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    borderRadius: radius.card,
    borderWidth: 1,
    gap: space.xs,
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  note: { fontSize: 11, textAlign: 'right' },
  photo: { height: 420 },
  thumbnail: { borderRadius: radius.field, height: 160, width: 210 },
});
