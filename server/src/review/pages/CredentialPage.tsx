import type { ReactElement } from 'react';
import type { CredentialFile } from '../cases/credentialCase';

import { credentialName } from '@cordon/contract/credentials/expiry';
import { formatCalendarDate } from '@cordon/contract/wording';

import { Banner, Card, Facts, MemberLink, StatusPill } from '../components/blocks';
import { CaseFrame } from '../components/CaseFrame';
import { Field, Form } from '../components/forms';
import { formatDated } from '../components/names';
import { Photo } from '../components/Photo';
import { Duplicates, PlacesAtStake } from '../components/warnings';
import { link } from '../links';
import { useVisit } from '../visit';

const USUAL_REASONS = [
  'The photo is too blurred or dark to read.',
  'Part of the document is outside the photo.',
  'The name on the document is not the name on your account.',
  'The number on the document is not the one you typed.',
  'The document is of another type than the one you chose.',
  'The issuing authority does not list this license as valid.',
];

export function CredentialPage(file: CredentialFile): ReactElement {
  const { credential, duplicates, holder } = file;
  const { id, reviewedAt, reviewerName, status } = credential;
  return (
    <CaseFrame
      evidence={<Photo alt="The submitted document" src={link(`/credentials/${id}/photo`)} />}
      id={id}
      keys={{ V: 'Verify, then Enter', R: 'Reject', Z: 'Full size' }}
      status={<StatusPill status={status} />}
      title={credentialName(credential)}
      warning={<Duplicates of={duplicates} />}
    >
      <Card title="Compare with the photo">
        <Facts
          of={{
            Name: <MemberLink to={holder} />,
            Type: credential.otherLabel && 'Other, named in their own words',
            Number: <span className="figure">{credential.number}</span>,
            'Issued by': credential.authority,
            'Issued in': credential.jurisdiction ?? 'Not given',
            Expires: formatCalendarDate(credential.expiresAt),
            Reviewed: reviewedAt && `${reviewerName}, ${formatDated(reviewedAt, holder)}`,
            'Rejected for': credential.rejectionReason,
          }}
        />
      </Card>
      <Decisions {...file} />
    </CaseFrame>
  );
}

function Decisions({ credential, places, revision }: CredentialFile): ReactElement {
  const { expiresAt, lapsesAt, status } = credential;
  const { now } = useVisit();
  return (
    <Card title="Decision">
      {status === 'submitted' && lapsesAt <= now && (
        <Banner tone="warning">This date has passed, so verifying it marks it as expired.</Banner>
      )}
      {status === 'verified' && <PlacesAtStake cause="Losing a required license" count={places} />}
      <Form hidden={{ decision: 'verify', revision }}>
        <Field
          accessKey="v"
          defaultValue={expiresAt}
          label="Expiry date on the document"
          name="expiresAt"
          type="date"
        />
        <button>{status === 'verified' || status === 'expired' ? 'Correct' : 'Verify'}</button>
      </Form>
      {status !== 'rejected' && (
        <Form hidden={{ decision: 'reject', revision }}>
          <Field
            accessKey="r"
            label="Reason to reject, which they will read"
            name="reason"
            suggestions={USUAL_REASONS}
          />
          <button className="bad">Reject</button>
        </Form>
      )}
    </Card>
  );
}
