import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FilePen from 'lucide-react-native/icons/file-pen';
import MessageSquare from 'lucide-react-native/icons/message-square';

import { Pill } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { useBriefing } from '@/hooks/briefings';
import { useChat } from '@/hooks/chat';
import { useMember } from '@/hooks/useMember';
import { excerptOf } from '@/wording/captions';

interface Props {
  jobId: string;
}

export function TeamChatLink({ jobId }: Props): ReactElement {
  const { navigate } = useNavigation();
  const { lastMessage, unread = 0 } = useChat(jobId).data ?? {};
  return (
    <ListRow
      icon={MessageSquare}
      onPress={() => navigate('Conversation', { chatId: jobId })}
      subtitle={lastMessage ? excerptOf(lastMessage) : undefined}
      title="Team chat"
      trailing={unread > 0 && <Pill label={`${unread} new`} tone="link" />}
    />
  );
}

/** Showing this also saves the briefing on the phone, to be read with no signal. */
export function BriefingLink({ jobId }: Props): ReactElement {
  const { navigate } = useNavigation();
  const { id } = useMember();
  const { readers = [], version = 0 } = useBriefing(jobId).data ?? {};
  const unread =
    version > 0 && readers.some(({ hasRead, memberId }) => memberId === id && !hasRead);
  return (
    <ListRow
      icon={ClipboardList}
      onPress={() => navigate('Briefing', { jobId })}
      subtitle={
        version > 0
          ? `Read by ${readers.filter(({ hasRead }) => hasRead).length} of ${readers.length}`
          : 'None yet'
      }
      title="Briefing"
      trailing={unread && <Pill label="Unread" tone="warning" />}
    />
  );
}

export function IncidentsLink({ jobId }: Props): ReactElement {
  const { navigate } = useNavigation();
  return (
    <ListRow
      icon={FilePen}
      onPress={() => navigate('Incidents', { jobId })}
      title="Incident reports"
    />
  );
}
