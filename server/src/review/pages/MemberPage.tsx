import type { ReactElement } from 'react';
import type { MemberFile } from '../cases/memberCase';

import { credentialName } from '@cordon/contract/credentials/expiry';
import { formatRate } from '@cordon/contract/money';
import { formatCalendarDate, formatNumber } from '@cordon/contract/wording';

import { Card, Facts, StatusPill } from '../components/blocks';
import { CaseFrame } from '../components/CaseFrame';
import { NextPage, Row } from '../components/lists';
import { formatDated, ROLE_NAMES } from '../components/names';
import { Duplicates } from '../components/warnings';
import { link } from '../links';
import { MemberDecisions } from './MemberDecisions';

export function MemberPage(file: MemberFile): ReactElement {
  const { duplicates, member, obstacle } = file;
  const pending = member.status === 'pending_review';
  return (
    <CaseFrame
      evidence={
        <>
          <Profile {...file} />
          {member.role === 'contractor' && <Credentials {...file} />}
          <History {...file} />
        </>
      }
      id={member.id}
      keys={{ V: pending && !obstacle && 'Approve, then Enter', R: pending && 'Note' }}
      status={
        member.authId ? (
          <StatusPill status={member.status} />
        ) : (
          <span className="pill neutral">Deleted</span>
        )
      }
      title={member.name}
      warning={<Duplicates of={duplicates} />}
    >
      {member.authId && <MemberDecisions {...file} />}
    </CaseFrame>
  );
}

function Profile({ member }: MemberFile): ReactElement {
  return (
    <Card title="Profile">
      <Facts
        of={{
          Role: ROLE_NAMES[member.role],
          Organization: member.organizationName,
          Email: member.email,
          Region: member.region,
          ...(member.role === 'contractor' && {
            Rate: `${formatRate(member.hourlyRate)}/h`,
            Skills: member.skills.join(', '),
            Deployments: formatNumber(member.completedDeployments),
          }),
          Applied: formatDated(member.createdAt, member),
        }}
      />
    </Card>
  );
}

function Credentials({ credentials }: MemberFile): ReactElement {
  return (
    <Card title="Credentials">
      {credentials.length === 0 && <p className="quiet">They have submitted none.</p>}
      <ul className="rows">
        {credentials.map((credential) => (
          <Row
            detail={`${credential.number} · to ${formatCalendarDate(credential.expiresAt)}`}
            href={link(`/credentials/${credential.id}`)}
            icon="credentials"
            key={credential.id}
            title={credentialName(credential)}
          >
            <StatusPill status={credential.status} />
          </Row>
        ))}
      </ul>
    </Card>
  );
}

function History({ history, member }: MemberFile): ReactElement {
  return (
    <Card title="History">
      <ol className="history">
        {history.items.map(({ actorName, at, detail, seq, summary }) => (
          <li key={seq}>
            <strong>{summary}</strong>
            {detail}
            <small>
              {formatDated(at, member)} · {actorName}
            </small>
          </li>
        ))}
      </ol>
      <NextPage of={history} path={`/members/${member.id}`} />
    </Card>
  );
}
