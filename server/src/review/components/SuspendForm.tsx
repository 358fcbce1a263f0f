import type { ReactElement } from 'react';

import { Field, Form } from './forms';
import { PlacesAtStake } from './warnings';

export function SuspendForm({
  places,
  revision,
}: {
  places: number;
  revision: number;
}): ReactElement {
  return (
    <Form hidden={{ decision: 'suspend', revision }}>
      <PlacesAtStake cause="Suspension" count={places} />
      <Field label="Reason to suspend, which they will read" name="reason" />
      <button className="bad">Suspend</button>
    </Form>
  );
}
