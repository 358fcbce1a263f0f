import type { Geo } from '@cordon/contract/geo';
import type { Job } from '@cordon/contract/jobs/job';
import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import { expiryPhrase } from '@cordon/contract/credentials/expiry';
import { assignmentsOf } from '@cordon/contract/jobs/assignmentsOf';
import { LIVE_STATUSES } from '@cordon/contract/jobs/job';
import { holdsSeat, standsBy } from '@cordon/contract/staffing/assignment';
import { formatShift } from '@cordon/contract/wording';
import { useNavigation } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import Info from 'lucide-react-native/icons/info';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '@/assets/theme';
import { Button, Card, Row, Text } from '@/components/atoms';
import { Banner, ListRow } from '@/components/molecules';
import {
  BriefingLink,
  CoveragePill,
  IncidentsLink,
  JobStatusPill,
  TeamChatLink,
  TeamMap,
} from '@/components/organisms';
import { Frame, Loaded } from '@/components/templates';
import { useAlerts } from '@/hooks/alerts';
import { useLicenseWarnings } from '@/hooks/field';
import { useJob } from '@/hooks/jobs';
import { useMember } from '@/hooks/useMember';
import { useRuntime } from '@/hooks/useRuntime';

import { AlertCard } from './AlertCard';
import { DutyRow } from './DutyRow';

const SIDE_BY_SIDE_FROM = 760;

export function ConsoleScreen({ route }: ScreenProps<'Console'>): ReactElement {
  return (
    <Loaded query={useJob(route.params.jobId)} title="Console">
      {(job) => <Layout job={job} />}
    </Loaded>
  );
}

function Layout({ job }: { job: Job }): ReactElement {
  const { width } = useWindowDimensions();
  const [focus, setFocus] = useState<Geo>();
  const wide = width >= SIDE_BY_SIDE_FROM;
  return (
    <Frame action={<JobStatusPill status={job.status} />} title={job.title}>
      <View style={[styles.fill, wide && styles.sideBySide]}>
        <View style={wide ? styles.fill : styles.mapOnTop}>
          <TeamMap
            focus={focus}
            job={job}
            onFocus={setFocus}
            seats={assignmentsOf(job).filter(holdsSeat)}
          />
        </View>
        <View style={wide ? styles.panel : styles.fill}>
          <ScrollView contentContainerStyle={styles.content}>
            <Panel job={job} onFocus={setFocus} />
          </ScrollView>
        </View>
      </View>
    </Frame>
  );
}

function Panel({ job, onFocus }: { job: Job; onFocus(point: Geo): void }): ReactElement {
  const { navigate } = useNavigation();
  const { clock } = useRuntime();
  const jobId = job.id;
  const operates = useMember().role === 'operator';
  const alerts = useAlerts().filter((alert) => alert.jobId === jobId);
  return (
    <>
      {alerts.map((alert) => (
        <AlertCard alert={alert} key={alert.id} timeZone={job.timeZone} />
      ))}
      {job.roles.map((role) => (
        <Card key={role.id}>
          <Row spread wrap>
            <Text variant="overline">{role.name}</Text>
            {LIVE_STATUSES.includes(job.status) && <CoveragePill role={role} />}
          </Row>
          {inOrderOfDuty(role.assignments ?? []).map((place) => (
            <DutyRow
              alert={alerts.find(({ memberId }) => memberId === place.memberId)}
              job={job}
              key={place.id}
              onFocus={onFocus}
              place={place}
            />
          ))}
        </Card>
      ))}
      {useLicenseWarnings(jobId).map(({ id, lapsesAt, memberName, name }) => (
        <Banner
          icon={IdCard}
          key={id}
          title={`${memberName}: ${name} ${expiryPhrase(lapsesAt, clock.now())}`}
          tone="warning"
        />
      ))}
      <Card gap="xs">
        {operates && <TeamChatLink jobId={jobId} />}
        {operates && <BriefingLink jobId={jobId} />}
        <IncidentsLink jobId={jobId} />
        <ListRow
          icon={ScrollText}
          onPress={() => navigate('AuditTrail', { jobId })}
          title="Audit trail"
        />
        {operates && (
          <ListRow
            icon={Users}
            onPress={() => navigate('TeamBuilder', { jobId }, { pop: true })}
            title="Change the team"
          />
        )}
        <ListRow
          icon={Info}
          onPress={() => navigate('JobDetail', { jobId }, { pop: true })}
          subtitle={formatShift(job)}
          title="Job details"
        />
      </Card>
      {operates && job.status === 'active' && (
        <Row wrap>
          <Button
            grow
            label="Extend"
            onPress={() => navigate('ExtendJob', { jobId })}
            variant="outline"
          />
          <Button grow label="Complete" onPress={() => navigate('CompleteJob', { jobId })} />
        </Row>
      )}
    </>
  );
}

function inOrderOfDuty(assignments: Assignment[]): Assignment[] {
  const gone = assignments.filter(({ endedAt, seat }) => endedAt !== null && seat !== null);
  return [...assignments.filter(holdsSeat), ...gone, ...assignments.filter(standsBy)];
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.lg },
  fill: { flex: 1 },
  mapOnTop: { height: '34%' },
  panel: { width: 400 },
  sideBySide: { flexDirection: 'row' },
});
