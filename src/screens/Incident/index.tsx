import type { IncidentEntry } from '@cordon/contract/incidents/calls';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import { incidentNames } from '@cordon/contract/incidents/calls';
import { formatMoment } from '@cordon/contract/wording';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';

import { radius } from '@/assets/theme';
import { Button, Card, Divider, Text } from '@/components/atoms';
import { Fact, ListRow } from '@/components/molecules';
import { PointMap, ServerPhoto } from '@/components/organisms';
import { QueryPage } from '@/components/templates';
import { useIncident } from '@/hooks/incidents';
import { useMember } from '@/hooks/useMember';
import { formatGeo } from '@/wording/figures';

export function IncidentScreen({ navigation, route }: ScreenProps<'Incident'>): ReactElement {
  const { role } = useMember();
  return (
    <QueryPage
      footer={({ id, jobId, kind }) =>
        role !== 'viewer' && (
          <Button
            icon={Pencil}
            label="Amend"
            onPress={() => navigation.navigate('IncidentEditor', { amends: { id, kind }, jobId })}
            variant="outline"
          />
        )
      }
      query={useIncident(route.params.incidentId)}
      title="Incident report"
    >
      {(incident) =>
        [incident, ...incident.amendments].map((entry, index) => (
          <Entry
            entry={entry}
            heading={index === 0 ? 'Report' : `Amendment ${index}`}
            key={entry.id}
            timeZone={incident.timeZone}
          />
        ))
      }
    </QueryPage>
  );
}

function Entry({
  entry,
  heading,
  timeZone,
}: {
  entry: IncidentEntry;
  heading: string;
  timeZone: string;
}): ReactElement {
  const { at, authorName, geo, kind, photoUrls, place, receivedAt, text } = entry;
  const where = [place, geo && formatGeo(geo)].filter(Boolean).join(' · ');
  return (
    <Card>
      <Text variant="overline">{heading}</Text>
      <ListRow
        subtitle={`By ${authorName} · received ${formatMoment(receivedAt, timeZone)}`}
        title={incidentNames[kind]}
      />
      <Fact icon={Clock} text={formatMoment(at, timeZone)} />
      {where ? <Fact icon={MapPin} text={where} /> : null}
      <Divider />
      <Text selectable>{text}</Text>
      {photoUrls.map((path, index) => (
        <ServerPhoto
          contentFit="contain"
          key={path}
          label={`Photo ${index + 1}`}
          path={path}
          style={styles.photo}
        />
      ))}
      {geo && <PointMap geo={geo} label={`${heading} place`} />}
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { borderRadius: radius.field, height: 240 } });
