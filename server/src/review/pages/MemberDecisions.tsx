import type { ReactElement } from 'react';
import type { MemberFile } from '../cases/memberCase';

import { Banner, Card } from '../components/blocks';
import { Field, Form } from '../components/forms';
import { SuspendForm } from '../components/SuspendForm';

export function MemberDecisions(file: MemberFile): ReactElement {
  const { name, revision, status } = file.member;
  return (
    <>
      {status === 'pending_review' && <Application {...file} />}
      <Card title="Account">
        <Form hidden={{ decision: 'rename', revision }}>
          <Field defaultValue={name} label="Name, as on their documents" name="name" />
          <button className="plain">Correct</button>
        </Form>
        {status === 'suspended' ? (
          <Form hidden={{ decision: 'reinstate', revision }}>
            <button>Reinstate</button>
          </Form>
        ) : (
          <SuspendForm places={file.places} revision={revision} />
        )}
      </Card>
    </>
  );
}

function Application({ member: { reviewNote, revision }, obstacle }: MemberFile): ReactElement {
  return (
    <Card title="Application">
      {obstacle && <Banner tone="warning">{obstacle}</Banner>}
      {reviewNote && <p className="quiet">They were last told: {reviewNote}</p>}
      <Form hidden={{ decision: 'approve', revision }}>
        {/* The key only moves to the button: held down, it would otherwise approve a whole run. */}
        <a accessKey="v" hidden href="#approve" />
        <button disabled={Boolean(obstacle)} id="approve">
          Approve
        </button>
      </Form>
      <Form hidden={{ decision: 'note', revision }}>
        <Field accessKey="r" label="Or tell them what to mend" name="note" />
        <button className="plain">Send note</button>
      </Form>
    </Card>
  );
}
