import type { Payment } from '@cordon/contract/payments/payment';
import type { ReactElement } from 'react';

import { formatCents } from '@cordon/contract/money';
import { elapsed, MINUTE } from '@cordon/contract/time';
import Scale from 'lucide-react-native/icons/scale';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';

import { Button, Row } from '@/components/atoms';
import { Fact } from '@/components/molecules';
import { ConfirmButton, NoteSheet } from '@/components/organisms';
import { useAnswerLoweredHours } from '@/hooks/payments';
import { useNow } from '@/hooks/useNow';
import { formatBriefly } from '@/wording/figures';

interface Props {
  payment: Payment;
}

export function LoweredHours({ payment: { amountCents, dueAt, id, jobId } }: Props): ReactElement {
  const now = useNow(MINUTE);
  const answer = useAnswerLoweredHours(jobId);
  const [objecting, setObjecting] = useState(false);
  if (dueAt === null) {
    return (
      <Fact
        icon={Scale}
        text="You objected. It stays held until a reviewer settles it."
        tone="link"
      />
    );
  }
  return (
    <>
      <Fact
        icon={Timer}
        text={`Unless you object within ${formatBriefly(elapsed(now, dueAt))}, the lower hours stand.`}
        tone="warning"
      />
      <Row wrap>
        <ConfirmButton
          grow
          label="Agree"
          onConfirm={() => answer.mutate({ action: 'agree', id })}
          question={{
            confirmLabel: 'Yes, agree',
            text: `You give up the ${formatCents(amountCents)} that is held.`,
            title: 'Agree to the lower hours?',
          }}
          variant="outline"
        />
        <Button grow label="Object" onPress={() => setObjecting(true)} />
      </Row>
      {objecting && (
        <NoteSheet
          confirmLabel="Send objection"
          explanation="A reviewer reads both sides and the audit trail, and decides."
          label="Why are the hours wrong?"
          onClose={() => setObjecting(false)}
          onSend={(reason) => answer.mutateAsync({ action: 'object', id, reason })}
          title="Object to the lower hours"
        />
      )}
    </>
  );
}
