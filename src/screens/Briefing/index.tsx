import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import { formatMoment } from '@cordon/contract/wording';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pencil from 'lucide-react-native/icons/pencil';

import { Avatar, Button, Card, Pill, Text } from '@/components/atoms';
import { EmptyState, ListRow, Section } from '@/components/molecules';
import { OnlineButton } from '@/components/organisms';
import { QueryPage } from '@/components/templates';
import { useBriefing, useMarkBriefingRead } from '@/hooks/briefings';
import { useMember } from '@/hooks/useMember';
import { useDevice } from '@/hooks/useRuntime';

export function BriefingScreen({ navigation, route }: ScreenProps<'Briefing'>): ReactElement {
  const { jobId } = route.params;
  const { id: ownId, role } = useMember();
  const zone = useDevice().locale.timeZone();
  const markRead = useMarkBriefingRead(jobId);
  return (
    <QueryPage
      footer={({ readers, version }) =>
        role === 'operator' ? (
          <Button
            icon={Pencil}
            label={version > 0 ? 'Edit the briefing' : 'Write the briefing'}
            onPress={() => navigation.navigate('BriefingEditor', { jobId })}
          />
        ) : (
          version > 0 &&
          readers.some(({ hasRead, memberId }) => memberId === ownId && !hasRead) && (
            <OnlineButton
              busy={markRead.isPending}
              label="I have read this"
              onPress={() => markRead.mutate(version)}
            />
          )
        )
      }
      query={useBriefing(jobId)}
      title="Briefing"
    >
      {({ contacts, dress, orders, readers, updatedAt, version }) =>
        updatedAt === null ? (
          <EmptyState
            hint="Post orders, contacts and dress go here, for the hired team alone."
            icon={ClipboardList}
            title="No briefing yet"
          />
        ) : (
          <>
            <Text variant="caption">
              Version {version} · {formatMoment(updatedAt, zone)}
            </Text>
            {Object.entries({ 'Post orders': orders, Contacts: contacts, Dress: dress })
              .filter(([, words]) => words)
              .map(([heading, words]) => (
                <Card key={heading}>
                  <Text variant="overline">{heading}</Text>
                  <Text selectable>{words}</Text>
                </Card>
              ))}
            {readers.length > 0 && (
              <Section title="Who has read this version">
                <Card gap="md">
                  {readers.map(({ hasRead, memberId, name }) => (
                    <ListRow
                      key={memberId}
                      leading={<Avatar name={name} />}
                      title={name}
                      trailing={
                        hasRead ? (
                          <Pill label="Read" tone="good" />
                        ) : (
                          <Pill label="Not yet" tone="warning" />
                        )
                      }
                    />
                  ))}
                </Card>
              </Section>
            )}
          </>
        )
      }
    </QueryPage>
  );
}
