import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';

import { Button, IconButton } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { Sheet } from '@/components/organisms';
import { Frame } from '@/components/templates';
import { isFinal } from '@/data/ApiError';
import { useBlockChat, useChat } from '@/hooks/chat';

import { Composer } from './Composer';
import { Messages } from './Messages';

export function ConversationScreen({
  navigation,
  route,
}: ScreenProps<'Conversation'>): ReactElement {
  const { chatId } = route.params;
  const { data: chat, error } = useChat(chatId);
  const block = useBlockChat();
  const [showingMenu, setShowingMenu] = useState(false);
  const memberId = chat?.memberId;

  function setBlocked(blocked: boolean): void {
    setShowingMenu(false);
    block.mutate({ blocked, id: chatId });
  }

  return (
    <Frame
      action={
        memberId && (
          <IconButton icon={EllipsisVertical} label="More" onPress={() => setShowingMenu(true)} />
        )
      }
      footer={
        chat?.blocked ? (
          <Button
            busy={block.isPending}
            label={`Unblock ${chat.title}`}
            onPress={() => setBlocked(false)}
            variant="outline"
          />
        ) : (
          !isFinal(error) && <Composer chatId={chatId} />
        )
      }
      title={chat?.title ?? 'Chat'}
    >
      <Messages chatId={chatId} />
      {showingMenu && memberId && (
        <Sheet onClose={() => setShowingMenu(false)} title={chat.title}>
          <ListRow
            icon={User}
            onPress={() => {
              setShowingMenu(false);
              navigation.navigate('MemberProfile', { memberId });
            }}
            title="Profile"
          />
          {!chat.blocked && (
            <ListRow
              icon={Ban}
              onPress={() => setBlocked(true)}
              subtitle="Team chats and alerts are not affected"
              title="Block their direct messages"
              tone="bad"
            />
          )}
        </Sheet>
      )}
    </Frame>
  );
}
