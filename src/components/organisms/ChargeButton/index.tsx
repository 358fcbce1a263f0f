import type { ChargeResult } from '@cordon/contract/payments/payment';
import type { ReactElement } from 'react';
import type { Write } from '@/hooks/useWrite';

import { formatCents } from '@cordon/contract/money';

import { Banner, LabeledValue } from '@/components/molecules';
import { messageOf } from '@/data/ApiError';

import { OnlineButton } from '../OnlineButton';

interface Props {
  cents: number;
  /** The attempt so far. */
  charge: Pick<Write<ChargeResult>, 'data' | 'error' | 'isPending'>;
  disabled?: boolean;
  label: string;
  onPress(): void;
}

/** The sum, the button that charges it, and why the last try failed. */
export function ChargeButton({ cents, charge, ...button }: Props): ReactElement {
  return (
    <>
      {charge.error && <Banner title={messageOf(charge.error)} tone="bad" />}
      {charge.data?.status === 'failed' && (
        <Banner text={charge.data.message} title="The charge failed" tone="bad" />
      )}
      <LabeledValue label="Charged now, held until completion" total value={formatCents(cents)} />
      <OnlineButton {...button} busy={charge.isPending} />
    </>
  );
}
