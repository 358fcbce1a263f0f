import type { ReactElement } from 'react';
import type { DatePickerProps } from '@/device/Device';

import { useState } from 'react';

import { useTheme } from '@/assets/theme/useTheme';
import { Button } from '@/components/atoms';
import { useDevice } from '@/hooks/useRuntime';

import { Sheet } from '../Sheet';

interface Props {
  initial: string;
  mode: DatePickerProps['mode'];
  onClose(): void;
  onPick(value: string): void;
  title: string;
}

export function DateSheet({ initial, mode, onClose, onPick, title }: Props): ReactElement {
  const { DatePicker } = useDevice();
  const { dark } = useTheme();
  const [value, setValue] = useState(initial);
  return (
    <Sheet onClose={onClose} title={title}>
      <DatePicker dark={dark} label={title} mode={mode} onChange={setValue} value={value} />
      <Button
        label="Done"
        onPress={() => {
          onPick(value);
          onClose();
        }}
      />
    </Sheet>
  );
}
