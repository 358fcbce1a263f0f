import type { Instant } from '@cordon/contract/time';
import type { ReactElement } from 'react';
import type { ObjectionFile } from '../cases/objectionCase';

import { formatCents, formatRate } from '@cordon/contract/money';
import { elapsed } from '@cordon/contract/time';
import {
  formatDistance,
  formatDuration,
  formatMoment,
  formatShift,
} from '@cordon/contract/wording';

import { Card, Facts, MemberLink } from '../components/blocks';
import { CaseFrame } from '../components/CaseFrame';
import { Field, Form } from '../components/forms';

export function ObjectionPage(file: ObjectionFile): ReactElement {
  const { firmName, payment, place } = file;
  const held = formatCents(payment.amountCents);
  return (
    <CaseFrame
      evidence={
        <>
          <Times {...file} />
          <Card title={`${firmName} says`}>
            <blockquote>{payment.note}</blockquote>
            <h2>{place.memberName} says</h2>
            <blockquote>{payment.objection}</blockquote>
          </Card>
        </>
      }
      id={payment.id}
      keys={{ V: 'Amount' }}
      status={<span className="pill warning">{held} held</span>}
      title="Lowered hours"
    >
      <Card title="Decision">
        <p className="quiet">
          What you do not award goes back to the firm, or to whoever the correction gave those hours
          to. The money moves at once, and cannot be called back.
        </p>
        <Form>
          <Field
            accessKey="v"
            inputMode="decimal"
            label={`Dollars to award, up to ${held}`}
            name="awardedCents"
          />
          <Field label="Your reason, which both sides will read" name="reason" />
          <button>Settle</button>
        </Form>
      </Card>
    </CaseFrame>
  );
}

function Times({ correction, job, place, role }: ObjectionFile): ReactElement {
  const { timeZone } = job;
  const moment = (at: Instant | null): string => (at ? formatMoment(at, timeZone) : 'Never');
  const span = (startAt: Instant, endAt: Instant): string =>
    `${formatShift({ endAt, startAt, timeZone })} · ${formatDuration(elapsed(startAt, endAt))}`;
  const methods = {
    located: `${formatDistance(place.checkInDistanceM ?? 0)} from the site`,
    marked_present: 'Marked present by the firm',
    no_location: 'No location',
  };
  return (
    <Card title="The record">
      <Facts
        of={{
          Contractor: <MemberLink to={{ id: place.memberId, name: place.memberName }} />,
          Job: job.title,
          Role: `${role.name} · ${formatRate(role.rateCents ?? job.rateCents)}/h`,
          Scheduled: span(job.startAt, place.endAt),
          'Checked in': moment(place.checkedInAt),
          Where: place.checkInMethod && methods[place.checkInMethod],
          'Checked out': moment(place.checkedOutAt),
          'Corrected to': correction && span(correction.from, correction.to),
        }}
      />
    </Card>
  );
}
