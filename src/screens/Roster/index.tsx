import type { RosterShift } from '@cordon/contract/details/calls';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import { formatCents } from '@cordon/contract/money';
import { sum } from '@cordon/contract/payments/quote';
import { counted, formatShift } from '@cordon/contract/wording';
import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { Fragment } from 'react';

import { Card, Divider, Row, Text } from '@/components/atoms';
import { Banner, Chip, LabeledValue, ListRow } from '@/components/molecules';
import { JobStatusPill } from '@/components/organisms';
import { QueryPage } from '@/components/templates';
import { useRoster } from '@/hooks/details';

import { ConfirmCovered } from './ConfirmCovered';

export function RosterScreen({ navigation, route }: ScreenProps<'Roster'>): ReactElement {
  const { detailId } = route.params;
  return (
    <QueryPage
      footer={(roster) =>
        roster.shifts.some(({ status }) => status === 'open') && <ConfirmCovered roster={roster} />
      }
      query={useRoster(detailId)}
      title="Roster"
    >
      {({ shifts, title }) => {
        const short = shifts.filter(({ roles }) => roles.some(({ shortfall }) => shortfall)).length;
        const roleNames = new Set(shifts.flatMap(({ roles }) => roles.map(({ name }) => name)));
        return (
          <>
            <ListRow
              subtitle={`${counted(shifts.length, 'shift')} · ${formatCents(sum(shifts.map(({ costCents }) => costCents)))}`}
              title={title}
            />
            {short > 0 ? (
              <Banner
                title={`${counted(short, 'shift has', 'shifts have')} a coverage gap`}
                tone="warning"
              />
            ) : (
              <Banner title="Every shift is covered" tone="good" />
            )}
            <Row wrap>
              {[...roleNames].map((roleName) => (
                <Chip
                  icon={UserPlus}
                  key={roleName}
                  label={`Offer ${roleName} shifts`}
                  onPress={() => navigation.navigate('OfferShifts', { detailId, roleName })}
                  selected
                />
              ))}
            </Row>
            {shifts.map((shift) => (
              <ShiftCard key={shift.id} shift={shift} />
            ))}
          </>
        );
      }}
    </QueryPage>
  );
}

function ShiftCard({ shift }: { shift: RosterShift }): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Card onPress={() => navigate('TeamBuilder', { jobId: shift.id })}>
      <Row>
        <Text grow variant="strong">
          {formatShift(shift)}
        </Text>
        <JobStatusPill status={shift.status} />
      </Row>
      {shift.roles.map(({ backups, count, holders, id, name, offers, shortfall }) => (
        <Fragment key={id}>
          <Divider />
          <LabeledValue
            label={`${name} · ${holders.length} of ${count}`}
            tone={shortfall ? 'warning' : 'good'}
            value={stateOf(shortfall, count - holders.length)}
          />
          <Text>
            {[...holders, ...backups.map((backup) => `${backup} (backup)`)].join(', ') ||
              `${counted(offers, 'offer')} out`}
          </Text>
        </Fragment>
      ))}
    </Card>
  );
}

function stateOf(shortfall: null | string, emptySeats: number): string {
  if (!shortfall) {
    return 'Covered';
  }
  return emptySeats > 0 ? `${emptySeats} open` : 'No backup';
}
