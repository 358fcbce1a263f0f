import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import { incidentNames } from '@cordon/contract/incidents/calls';
import { formatMoment } from '@cordon/contract/wording';
import FilePen from 'lucide-react-native/icons/file-pen';
import Plus from 'lucide-react-native/icons/plus';

import { Button, Card, Pill, Text } from '@/components/atoms';
import { EmptyState, ListRow } from '@/components/molecules';
import { QueuedItem } from '@/components/organisms';
import { ListPage } from '@/components/templates';
import { useIncidents } from '@/hooks/incidents';
import { useMember } from '@/hooks/useMember';
import { useQueued } from '@/hooks/useQueued';

export function IncidentsScreen({ navigation, route }: ScreenProps<'Incidents'>): ReactElement {
  const { jobId } = route.params;
  const queued = useQueued(['incident'], jobId);
  return (
    <ListPage
      empty={
        <EmptyState
          hint="Anything that happens on post can be written up here, with no signal too."
          icon={FilePen}
          title="No incident reports"
        />
      }
      footer={
        useMember().role !== 'viewer' && (
          <Button
            icon={Plus}
            label="Write a report"
            onPress={() => navigation.navigate('IncidentEditor', { jobId })}
          />
        )
      }
      header={queued.length > 0 && queued.map((item) => <QueuedItem item={item} key={item.id} />)}
      query={useIncidents(jobId)}
      renderItem={({ amendments, at, authorName, id, kind, text, timeZone }) => (
        <Card onPress={() => navigation.navigate('Incident', { incidentId: id })}>
          <ListRow
            subtitle={`${formatMoment(at, timeZone)} · ${authorName}`}
            title={incidentNames[kind]}
            trailing={amendments.length > 0 && <Pill label="Amended" tone="link" />}
          />
          <Text numberOfLines={3}>{text}</Text>
        </Card>
      )}
      title="Incident reports"
    />
  );
}
