import type { Role } from '@cordon/contract/jobs/job';
import type { Offer } from '@cordon/contract/marketplace/calls';
import type { Answer } from '@cordon/contract/staffing/calls';
import type { ReactElement } from 'react';
import type { OfferGroup } from '@/hooks/marketplace';

import { formatCents, formatRate, shiftPay } from '@cordon/contract/money';
import { sum } from '@cordon/contract/payments/quote';
import { positionName } from '@cordon/contract/staffing/assignment';
import { elapsed } from '@cordon/contract/time';
import { counted, formatShift } from '@cordon/contract/wording';
import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/assets/theme';
import { Button, Card, Column, Pill, Row, Text, Touchable } from '@/components/atoms';
import { CheckRow, Fact, toggled } from '@/components/molecules';
import { useAnswerShifts } from '@/hooks/details';

import { ConfirmButton } from '../ConfirmButton';
import { JobFacts } from '../JobFacts';
import { JobTypePill } from '../JobPills';
import { Countdown } from './Countdown';

interface Props {
  /** One offer, or all those of one detail. The first is the first to expire. */
  offers: OfferGroup['offers'];
  /** Shown on the job's own screen, which has already said what the job is. */
  onOwnJob?: boolean;
}

export function OfferCard({ offers, onOwnJob }: Props): ReactElement {
  const { navigate } = useNavigation();
  const answer = useAnswerShifts();
  const [skipped, setSkipped] = useState<string[]>([]);
  const [first] = offers;
  const { job } = first;
  const several = offers.length > 1;
  const chosen = several ? offers.filter(({ id }) => !skipped.includes(id)) : offers;
  const seatsGone =
    chosen.length > 0 &&
    chosen.every((offer) => offer.kind === 'primary' && roleOf(offer)?.seatsLeft === 0);
  const canBackUp = chosen.some(
    (offer) => offer.kind === 'primary' && roleOf(offer)?.backupsLeft !== 0,
  );
  const idle = !answer.isPending && chosen.length > 0;
  const reply = (how: Answer): void =>
    answer.mutate({ ...how, assignmentIds: chosen.map(({ id }) => id) });

  return (
    <Card gap="md">
      <Touchable disabled={onOwnJob} onPress={() => navigate('JobDetail', { jobId: job.id })}>
        <Row align="flex-start">
          <Column gap="xs" grow>
            <Text variant="heading">{onOwnJob ? 'Your offer' : job.title}</Text>
            {!onOwnJob && <Text variant="caption">{job.organizationName}</Text>}
            <Text variant="caption">
              {several
                ? `${counted(chosen.length, 'shift')} · ${formatCents(sum(chosen.map(payOf)))}`
                : termsOf(first)}
            </Text>
            <Row style={styles.pills} wrap>
              {job.type === 'hot' && <JobTypePill type="hot" />}
              {!several && (
                <Pill
                  label={positionName(first)}
                  tone={first.kind === 'backup' ? 'warning' : 'link'}
                />
              )}
            </Row>
          </Column>
          <Countdown offer={first} />
        </Row>
      </Touchable>
      <Column gap="sm">
        {several && <Fact icon={MapPin} text={job.city} />}
        {!several && !onOwnJob && <JobFacts job={job} />}
        {job.standbyCents > 0 && (
          <Fact
            icon={HandCoins}
            text={`${formatCents(job.standbyCents)} standby pay as a backup`}
          />
        )}
        {several && (
          <CheckRow
            checked={chosen.length === offers.length}
            onPress={() =>
              setSkipped(chosen.length === offers.length ? offers.map(({ id }) => id) : [])
            }
            title="All shifts"
          />
        )}
        {several &&
          [...offers]
            .sort((a, b) => elapsed(b.job.startAt, a.job.startAt))
            .map((offer) => (
              <CheckRow
                checked={chosen.includes(offer)}
                key={offer.id}
                onPress={() => setSkipped(toggled(skipped, offer.id))}
                subtitle={termsOf(offer)}
                title={formatShift(offer.job)}
              />
            ))}
        {seatsGone && (
          <Fact
            icon={Info}
            text={
              canBackUp
                ? 'The seats are taken. You can be the next backup.'
                : 'This role is full for now.'
            }
            tone="warning"
          />
        )}
      </Column>
      <Row wrap>
        <ConfirmButton
          disabled={!idle}
          grow
          label="Decline"
          onConfirm={() => reply({ action: 'decline' })}
          question={{
            confirmLabel: 'Yes, decline',
            text: 'It goes to someone else, and you cannot accept it later.',
            title: `Decline ${several ? counted(chosen.length, 'shift') : 'this offer'}?`,
          }}
          variant="outline"
        />
        {!seatsGone && (
          <Button
            busy={answer.isPending}
            disabled={chosen.length === 0}
            grow
            label={several ? `Accept ${chosen.length}` : 'Accept'}
            onPress={() => reply({ action: 'accept' })}
          />
        )}
        {canBackUp && (
          <Button
            disabled={!idle}
            grow
            label="Accept as backup"
            onPress={() => reply({ action: 'accept', as: 'backup' })}
            variant={seatsGone ? 'primary' : 'link'}
          />
        )}
      </Row>
    </Card>
  );
}

function roleOf({ job, roleId }: Offer): Role | undefined {
  return job.roles.find(({ id }) => id === roleId);
}

function payOf(offer: Offer): number {
  return shiftPay(roleOf(offer)?.rateCents ?? 0, offer.job);
}

function termsOf(offer: Offer): string {
  const { name, rateCents = 0 } = roleOf(offer) ?? {};
  return `${name} · ${formatRate(rateCents)}/h · ${formatCents(payOf(offer))}${offer.kind === 'backup' ? ' if activated' : ''}`;
}

const styles = StyleSheet.create({ pills: { paddingTop: space.xs } });
