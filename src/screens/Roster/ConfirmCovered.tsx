import type { Roster } from '@cordon/contract/details/calls';
import type { ReactElement } from 'react';

import { isConfirmable } from '@cordon/contract/details/calls';
import { sum } from '@cordon/contract/payments/quote';
import { counted } from '@cordon/contract/wording';
import { useState } from 'react';

import { Button, Text } from '@/components/atoms';
import { ChargeButton, PaymentAccountCard, Sheet } from '@/components/organisms';
import { useFundShifts } from '@/hooks/details';

interface Props {
  roster: Roster;
}

export function ConfirmCovered({ roster }: Props): ReactElement {
  const fund = useFundShifts();
  const [open, setOpen] = useState(false);
  const covered = roster.shifts.filter(isConfirmable);
  const label = `Confirm ${counted(covered.length, 'covered shift')}`;

  function confirm(): void {
    fund.mutate(
      { id: roster.id, jobIds: covered.map(({ id }) => id) },
      { onSuccess: ({ status }) => setOpen(status === 'failed') },
    );
  }

  return (
    <>
      <Button disabled={covered.length === 0} label={label} onPress={() => setOpen(true)} />
      {open && (
        <Sheet onClose={() => setOpen(false)} title={label}>
          <Text tone="quiet">
            Each shift is charged by itself. If a charge fails, that shift and the later ones stay
            open.
          </Text>
          <PaymentAccountCard />
          <ChargeButton
            cents={sum(covered.map(({ costCents }) => costCents))}
            charge={fund}
            label="Charge and confirm"
            onPress={confirm}
          />
        </Sheet>
      )}
    </>
  );
}
