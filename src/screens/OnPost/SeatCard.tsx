import type { OnPost, SeatAtMoment } from '@cordon/contract/audit/coverage';
import type { LicenseProof } from '@cordon/contract/audit/licenseProof';
import type { ReactElement } from 'react';

import { checkInNames, presenceNames } from '@cordon/contract/audit/coverage';
import { licenseNames } from '@cordon/contract/credentials/licenses';
import { positionName } from '@cordon/contract/staffing/assignment';
import { formatCalendarDate, formatInZone } from '@cordon/contract/wording';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Calendar from 'lucide-react-native/icons/calendar';
import IdCard from 'lucide-react-native/icons/id-card';
import LogIn from 'lucide-react-native/icons/log-in';

import { Avatar, Card, Column, Divider, Pill, Row, Text } from '@/components/atoms';
import { Fact, ListRow } from '@/components/molecules';

import { CoverageBar, presenceTones } from './CoverageBar';

interface Props {
  moment: OnPost;
  seat: SeatAtMoment;
}

export function SeatCard({
  moment,
  seat: { holder, name, presence, stretches },
}: Props): ReactElement {
  const { timeZone } = moment;
  return (
    <Card gap="md">
      <Row spread wrap>
        <Text role="heading" variant="heading">
          {name}
        </Text>
        <Pill label={presenceNames[presence]} tone={presenceTones[presence]} />
      </Row>
      <CoverageBar moment={moment} stretches={stretches} />
      {holder ? (
        <ListRow
          leading={<Avatar name={holder.memberName} />}
          subtitle={positionName(holder)}
          title={holder.memberName}
        />
      ) : (
        <Text tone="quiet">Nobody held this seat.</Text>
      )}
      {holder?.checkedInAt && holder.checkInMethod ? (
        <Fact
          icon={LogIn}
          text={`${formatInZone(holder.checkedInAt, timeZone, 'LLL d, h:mm a')} · ${checkInNames[holder.checkInMethod]}`}
        />
      ) : null}
      {holder?.licenses.map((license) => (
        <License key={license.id} license={license} timeZone={timeZone} />
      ))}
    </Card>
  );
}

function License({ license, timeZone }: { license: LicenseProof; timeZone: string }): ReactElement {
  const { authority, expiresAt, jurisdiction, number, reviewedAt, reviewerName, type } = license;
  return (
    <Column gap="sm">
      <Divider />
      <Text variant="strong">
        {licenseNames[type]} · No. {number}
      </Text>
      <Fact icon={IdCard} text={jurisdiction ? `${authority} (${jurisdiction})` : authority} />
      <Fact icon={Calendar} text={`Valid through ${formatCalendarDate(expiresAt)}`} />
      {reviewedAt ? (
        <Fact
          icon={BadgeCheck}
          text={`Verified by ${reviewerName} on ${formatInZone(reviewedAt, timeZone, 'LLL d, yyyy')}`}
          tone="good"
        />
      ) : null}
    </Column>
  );
}
