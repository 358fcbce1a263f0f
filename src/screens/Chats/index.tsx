import type { ReactElement } from 'react';

import { MINUTE } from '@cordon/contract/time';
import { useNavigation } from '@react-navigation/native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Users from 'lucide-react-native/icons/users';

import { Avatar, Card, IconDisc, Pill, Text } from '@/components/atoms';
import { EmptyState, ListRow } from '@/components/molecules';
import { ListPage } from '@/components/templates';
import { useChats } from '@/hooks/chat';
import { useNow } from '@/hooks/useNow';
import { excerptOf } from '@/wording/captions';
import { formatAge } from '@/wording/figures';

export function ChatsScreen(): ReactElement {
  const { navigate } = useNavigation();
  const now = useNow(MINUTE);
  return (
    <ListPage
      empty={
        <EmptyState
          hint="Each deployment has a team chat. Start a direct one from someone’s profile."
          icon={MessageSquare}
          title="No chats yet"
        />
      }
      query={useChats()}
      renderItem={({ id, lastMessage, memberId, title, unread }) => (
        <Card onPress={() => navigate('Conversation', { chatId: id })}>
          <ListRow
            leading={
              memberId ? <Avatar name={title} size={44} /> : <IconDisc icon={Users} size={44} />
            }
            subtitle={lastMessage ? excerptOf(lastMessage) : 'No messages yet'}
            title={title}
            trailing={
              unread > 0 ? (
                <Pill label={`${unread} new`} tone="link" />
              ) : (
                lastMessage && <Text variant="caption">{formatAge(lastMessage.at, now)}</Text>
              )
            }
          />
        </Card>
      )}
      title="Chat"
    />
  );
}
