import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { DatePickerProps } from '@/device/Device';
import type { FieldProps } from '../FieldProps';

import { formatInZone } from '@cordon/contract/wording';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { DateSheet } from '@/components/organisms/DateSheet';

import { PickerBox } from '../PickerBox';

const PATTERNS = { date: 'LLL d, yyyy', datetime: 'ccc, LLL d, yyyy, h:mm a', time: 'h:mm a' };

interface Props<Typed extends FieldValues, Parsed> extends FieldProps<Typed, Parsed> {
  mode: DatePickerProps['mode'];
  /** Where the picker starts while the field is empty. */
  suggested: string;
}

/** Holds wall-clock text, such as `2027-06-16T22:00`, so the phone's own zone never shifts it. */
export function DateField<Typed extends FieldValues, Parsed>({
  control,
  mode,
  name,
  suggested,
  ...box
}: Props<Typed, Parsed>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerBox
        {...box}
        error={fieldState.error && (field.value ? fieldState.error.message : 'This is required.')}
        icon={mode === 'time' ? Clock : Calendar}
        onPress={() => setOpen(true)}
        shown={field.value && formatInZone(field.value, 'utc', PATTERNS[mode])}
      />
      {open && (
        <DateSheet
          initial={field.value || suggested}
          mode={mode}
          onClose={() => setOpen(false)}
          onPick={field.onChange}
          title={box.label}
        />
      )}
    </>
  );
}
