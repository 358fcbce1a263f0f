import type { ReactElement } from 'react';
import type { JobForm, JobFormControl } from './jobForm';

import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Divider } from '@/components/atoms';
import { ChoiceField, TextField } from '@/components/fields';
import { LinkCard } from '@/components/molecules';

const REACHES: Record<JobForm['reach'], string> = {
  everyone: 'Everyone',
  trusted_first: 'Trusted first',
  trusted_only: 'Trusted only',
};

const REACH_HINTS: typeof REACHES = {
  everyone: 'The best matches get an offer, and anyone can apply.',
  trusted_first:
    'Your trusted contractors get the first offers. Others follow if they do not fill it.',
  trusted_only: 'Only your trusted contractors get offers, and it stays off the marketplace.',
};

const OPTIONAL = ['standbyCents', 'welfareCheckMinutes', 'postRadiusM'] as const;

interface Props {
  control: JobFormControl;
}

export function ExtraFields({ control }: Props): ReactElement {
  const reach = useWatch({ control, name: 'reach' });
  const inUse = useWatch({ control, name: OPTIONAL }).some(Boolean) || reach !== 'everyone';
  const [opened, setOpened] = useState(false);
  if (inUse && !opened) {
    setOpened(true);
  }
  return opened ? (
    <>
      <Divider />
      <ChoiceField
        control={control}
        hint={REACH_HINTS[reach]}
        label="Who gets it"
        labels={REACHES}
        name="reach"
      />
      <TextField
        control={control}
        hint="Dollars for each backup who stays available and is not needed."
        inputMode="decimal"
        label="Standby pay"
        name="standbyCents"
        placeholder="None"
      />
      <TextField
        control={control}
        hint="Minutes between “I’m OK” taps. Five minutes overdue opens an alert."
        inputMode="numeric"
        label="Welfare check interval"
        name="welfareCheckMinutes"
        placeholder="None"
      />
      <TextField
        control={control}
        hint="Meters from the pin. Leaving it warns the guard and you."
        inputMode="numeric"
        label="Post radius"
        name="postRadiusM"
        placeholder="None"
      />
    </>
  ) : (
    <LinkCard
      onPress={() => setOpened(true)}
      subtitle="Trusted people first, standby pay, welfare checks, post radius"
      title="More options"
    />
  );
}
