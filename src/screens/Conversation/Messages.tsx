import type { ReactElement } from 'react';

import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { focusManager } from '@tanstack/react-query';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/assets/theme';
import { EmptyState } from '@/components/molecules';
import { pageColumn, pageEnds } from '@/components/templates';
import { Awaiting } from '@/components/templates/ReadStates';
import { isFinal } from '@/data/ApiError';
import { useMarkChatRead, useMessages } from '@/hooks/chat';
import { useQueued } from '@/hooks/useQueued';
import { useStored } from '@/hooks/useRuntime';

import { SentBubble, UnsentBubble } from './bubbles';

const ANCHOR = { autoscrollToBottomThreshold: 0.3, startRenderingFromBottom: true };

interface Props {
  chatId: string;
}

export function Messages({ chatId }: Props): ReactElement {
  const history = useMessages(chatId);
  const queued = useQueued(['message'], chatId);
  const { mutate: markRead } = useMarkChatRead();
  // In field mode the app runs on in a pocket, where nobody reads.
  const inFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const focused = useIsFocused() && inFront;
  const inField = useStored(({ fieldMode }) => fieldMode.jobId !== null);
  const sent = history.data;
  const newestSeq = sent?.[0]?.seq;
  const rows = useMemo(
    () => [
      ...[...(sent ?? [])].reverse(),
      ...queued.filter(({ id }) => !sent?.some((message) => message.id === id)),
    ],
    [queued, sent],
  );

  useEffect(() => {
    if (focused && newestSeq) {
      markRead({ id: chatId, seq: newestSeq });
    }
  }, [chatId, focused, markRead, newestSeq]);

  if (rows.length === 0 || isFinal(history.error)) {
    return (
      <View style={[pageColumn, pageEnds]}>
        {history.isSuccess ? (
          <EmptyState
            hint="Send text, a photo or your location."
            icon={MessageSquare}
            title="No messages yet"
          />
        ) : (
          <Awaiting query={history} />
        )}
      </View>
    );
  }
  return (
    <FlashList
      contentContainerStyle={inField ? pageEnds : styles.ends}
      data={rows}
      keyboardDismissMode="interactive"
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={ANCHOR}
      onStartReached={() =>
        history.hasNextPage && void history.fetchNextPage({ cancelRefetch: false })
      }
      renderItem={({ item }) => (
        <View style={[pageColumn, styles.row]}>
          {'request' in item ? (
            <UnsentBubble item={item} />
          ) : (
            <SentBubble key={item.id} message={item} />
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  ends: { paddingVertical: space.sm },
  row: { paddingVertical: space.xs },
});
