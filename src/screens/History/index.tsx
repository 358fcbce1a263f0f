import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import { exportHistory } from '@cordon/contract/history/calls';
import { MINUTE } from '@cordon/contract/time';
import { formatDuration, formatInZone, formatNumber, formatShift } from '@cordon/contract/wording';
import Clock from 'lucide-react-native/icons/clock';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShareIcon from 'lucide-react-native/icons/share';
import Timer from 'lucide-react-native/icons/timer';

import { Card, IconButton, Pill, Row } from '@/components/atoms';
import { EmptyState, Fact, ListRow, Stat } from '@/components/molecules';
import { ListPage } from '@/components/templates';
import { requestOf } from '@/data/request';
import { useHistory, useHistoryTotals } from '@/hooks/history';
import { useMember } from '@/hooks/useMember';
import { useShareFile } from '@/hooks/useShareFile';

import { Rating } from './Rating';

const RECORD = {
  fileName: 'cordon-record.pdf',
  mimeType: 'application/pdf',
  request: requestOf(exportHistory, {}),
};

export function HistoryScreen({ route }: ScreenProps<'History'>): ReactElement {
  const jobId = route.params?.jobId;
  const own = useMember().role === 'contractor';
  const totals = useHistoryTotals().data;
  const share = useShareFile();
  return (
    <ListPage
      action={
        own && (
          <IconButton
            disabled={share.isPending}
            icon={ShareIcon}
            label="Export my record as a PDF"
            onPress={() => share.mutate(RECORD)}
          />
        )
      }
      empty={
        <EmptyState
          hint="A deployment is recorded here once it is worked and completed."
          icon={ScrollText}
          title="No deployments yet"
        />
      }
      header={
        !jobId &&
        totals && (
          <Row align="stretch" gap="md" wrap>
            <Stat
              label="Deployments"
              value={`${formatNumber(totals.deployments)}${totals.rating ? ` · rated ${totals.rating.toFixed(1)}` : ''}`}
            />
            <Stat label="Time on post" value={hoursOf(totals.minutes)} />
          </Row>
        )
      }
      query={useHistory(jobId)}
      renderItem={(record) => (
        <Card>
          <ListRow
            subtitle={`${record.roleName} · ${own ? record.organizationName : record.jobTitle}`}
            title={own ? record.jobTitle : record.memberName}
            trailing={<Pill label={formatInZone(record.startAt, record.timeZone, 'yyyy')} />}
          />
          <Fact icon={Clock} text={formatShift(record)} />
          <Fact icon={Timer} text={`${hoursOf(record.minutes)} in ${record.city}`} />
          <Rating canRate={!own} key={record.id} record={record} />
        </Card>
      )}
      title={jobId ? 'Rate the team' : 'History'}
    />
  );
}

function hoursOf(minutes: number): string {
  return minutes > 0 ? formatDuration(minutes * MINUTE) : '0 h';
}
