import type { Alert } from '@cordon/contract/duress/alert';
import type { ReactElement } from 'react';

import { alertNames } from '@cordon/contract/duress/alert';
import { respondToAlert } from '@cordon/contract/duress/calls';
import { elapsed, MINUTE } from '@cordon/contract/time';
import { formatClock, formatMoment } from '@cordon/contract/wording';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { useTheme } from '@/assets/theme/useTheme';
import { Button, Card, Pill, Row } from '@/components/atoms';
import { Fact, ListRow } from '@/components/molecules';
import { NoteSheet } from '@/components/organisms';
import { useRespondToAlert } from '@/hooks/alerts';
import { useMember } from '@/hooks/useMember';
import { useNow } from '@/hooks/useNow';
import { receiptsOf, whereaboutsOf } from '@/wording/alerts';

interface Props {
  alert: Alert;
  timeZone: string;
}

export function AlertCard({ alert, timeZone }: Props): ReactElement {
  const { colors } = useTheme();
  const { role } = useMember();
  const now = useNow();
  const respond = useRespondToAlert();
  const [resolving, setResolving] = useState(false);
  const { at, falseAlarmAt, id, kind, memberName, receivedAt, status } = alert;
  const delayed =
    elapsed(at, receivedAt) > MINUTE ? `, arrived ${formatClock(receivedAt, timeZone)}` : '';

  return (
    <Card style={{ borderColor: colors.duress }}>
      <ListRow title={memberName} trailing={<Pill label={alertNames[kind]} tone="duress" />} />
      <Fact icon={Clock} text={`Raised ${formatMoment(at, timeZone)}${delayed}`} />
      <Fact icon={MapPin} text={whereaboutsOf(alert, now)} />
      <Fact icon={CheckCheck} text={receiptsOf(alert, Infinity)} />
      {falseAlarmAt && (
        <Fact
          icon={TriangleAlert}
          text="They marked it as a false alarm. That can be forced, so check before you close it."
          tone="warning"
        />
      )}
      {role === 'operator' && (
        <Row wrap>
          <Button
            grow
            label="Resolve"
            onPress={() => setResolving(true)}
            variant={status === 'open' ? 'outline' : 'primary'}
          />
          {status === 'open' && (
            <Button
              busy={respond.isPending}
              grow
              label="Acknowledge"
              onPress={() => respond.mutate({ action: 'acknowledge', id })}
            />
          )}
        </Row>
      )}
      {resolving && (
        <NoteSheet
          confirmLabel="Resolve the alert"
          explanation={`Do this only once you know that ${memberName} is safe. Your note goes in the audit trail.`}
          label="What happened?"
          onClose={() => setResolving(false)}
          onSend={(note) => respond.mutateAsync({ action: 'resolve', id, note })}
          rule={respondToAlert.body.shape.note}
          title="Resolve this alert?"
        />
      )}
    </Card>
  );
}
