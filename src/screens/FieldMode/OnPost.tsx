import type { Geo } from '@cordon/contract/geo';
import type { Job } from '@cordon/contract/jobs/job';
import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { ReactElement } from 'react';
import type { Permission } from '@/hooks/usePermission';

import { holdsSeat } from '@cordon/contract/staffing/assignment';
import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { space } from '@/assets/theme';
import { Button, Card, Column, Row } from '@/components/atoms';
import { Banner } from '@/components/molecules';
import {
  AssignmentPill,
  BriefingLink,
  ConfirmButton,
  DuressButton,
  EmergencyCall,
  ExtensionRequest,
  IncidentsLink,
  QueuedItem,
  TeamChatLink,
  TeamMap,
} from '@/components/organisms';
import { Frame, pageColumn } from '@/components/templates';
import { useQueued } from '@/hooks/useQueued';
import { fieldModeLeft } from '@/store/fieldMode';

import { Attendance } from './Attendance';

interface Props {
  job: Job;
  location: Permission;
  place: Assignment;
}

export function OnPost({ job, location, place }: Props): ReactElement {
  const { goBack } = useNavigation();
  const dispatch = useDispatch();
  const { height } = useWindowDimensions();
  const [focus, setFocus] = useState<Geo>();
  const queued = useQueued(['check_in', 'check_out', 'welfare'], job.id);
  const located = location.state === 'granted';
  const seated = holdsSeat(place);

  function leave(): void {
    dispatch(fieldModeLeft());
    goBack();
  }

  return (
    <Frame
      action={<AssignmentPill assignment={place} />}
      footer={
        <Row gap="lg">
          <Column gap="sm" grow>
            <EmergencyCall />
            <ConfirmButton
              label="Leave field mode"
              onConfirm={leave}
              question={{
                confirmLabel: 'Leave',
                text: 'Location sharing stops and the duress button goes. This does not check you out.',
                title: 'Leave field mode?',
              }}
              variant="link"
            />
          </Column>
          <DuressButton jobId={job.id} />
        </Row>
      }
      hasOwnAlarm
      title={job.title}
    >
      <ScrollView>
        {located && seated && (
          <View style={{ height: height * 0.3 }}>
            <TeamMap
              focus={focus}
              job={job}
              onFocus={setFocus}
              seats={job.roles.flatMap(({ team = [] }) => team.filter(holdsSeat))}
            />
          </View>
        )}
        <Column style={[pageColumn, styles.content]}>
          {seated ? (
            <Attendance job={job} onCheckedOut={leave} place={place} />
          ) : (
            <Banner
              text="Your location is no longer shared. The duress button works until you leave field mode."
              title="You no longer hold this seat"
              tone="warning"
            />
          )}
          {queued.map((item) => (
            <QueuedItem item={item} key={item.id} />
          ))}
          {seated && location.state && !located && (
            <Button
              icon={MapPin}
              label="Turn on location"
              onPress={location.ask}
              variant="dashed"
            />
          )}
          <ExtensionRequest job={job} place={place} />
          <Card>
            {seated && <TeamChatLink jobId={job.id} />}
            {seated && <BriefingLink jobId={job.id} />}
            <IncidentsLink jobId={job.id} />
          </Card>
        </Column>
      </ScrollView>
    </Frame>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: space.md } });
