import type { ReactElement } from 'react';
import type { ReportFile } from '../cases/reportCase';

import { Card, Facts, MemberLink, StatusPill } from '../components/blocks';
import { CaseFrame } from '../components/CaseFrame';
import { Form } from '../components/forms';
import { formatDated } from '../components/names';
import { Photo } from '../components/Photo';
import { SuspendForm } from '../components/SuspendForm';
import { link } from '../links';

export function ReportPage(file: ReportFile): ReactElement {
  const { author, places, report, reporter } = file;
  const { closedAt, createdAt, id, reason } = report;
  return (
    <CaseFrame
      evidence={<Message {...file} />}
      id={id}
      keys={{}}
      status={
        <span className={`pill ${closedAt ? 'neutral' : 'warning'}`}>
          {closedAt ? 'Closed' : 'Open'}
        </span>
      }
      title="Reported message"
    >
      <Card title="The report">
        <blockquote>{reason}</blockquote>
        <Facts
          of={{
            From: <MemberLink to={reporter} />,
            Made: formatDated(createdAt, author),
            Closed: closedAt && formatDated(closedAt, author),
          }}
        />
      </Card>
      {!closedAt && (
        <Card title="Decision">
          <Form hidden={{ decision: 'close' }}>
            <button>Close without action</button>
          </Form>
          {author.status !== 'suspended' && (
            <SuspendForm places={places} revision={author.revision} />
          )}
        </Card>
      )}
    </CaseFrame>
  );
}

function Message({ author, message, report }: ReportFile): ReactElement {
  const { at, location, photoId, text } = message;
  return (
    <>
      <Card title="The message">
        {text && <blockquote>{text}</blockquote>}
        {location && <p className="quiet">It shared a location, which reviewers are not shown.</p>}
        {!text && !location && !photoId && (
          <p className="quiet">It went with its author’s account.</p>
        )}
        <Facts
          of={{
            Author: <MemberLink to={author} />,
            Standing: author.authId && <StatusPill status={author.status} />,
            Sent: formatDated(at, author),
          }}
        />
      </Card>
      {photoId && <Photo alt="What was sent" src={link(`/reports/${report.id}/photo`)} />}
    </>
  );
}
