import type { ReactElement, ReactNode } from 'react';

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { Column } from '@/components/atoms';
import { CheckRow, Chip } from '@/components/molecules';

import { Sheet } from '../Sheet';

interface Props<Value extends string> {
  /** What the chip says with no filter, such as "Any license". */
  anyLabel: string;
  /** Shown in the sheet, above the choices. */
  children?: ReactNode;
  labels: Record<Value, string>;
  onChange(value: undefined | Value): void;
  title: string;
  value: NoInfer<Value> | undefined;
}

export function FilterChip<Value extends string>({
  anyLabel,
  children,
  labels,
  onChange,
  title,
  value,
}: Props<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  if (value !== undefined) {
    return (
      <Chip
        icon={X}
        label={labels[value] ?? value}
        name={`Clear: ${labels[value] ?? value}`}
        onPress={() => onChange(undefined)}
        selected
      />
    );
  }
  return (
    <>
      <Chip icon={ChevronDown} label={anyLabel} onPress={() => setOpen(true)} />
      {open && (
        <Sheet onClose={() => setOpen(false)} title={title}>
          {children}
          <Column gap="none" role="radiogroup">
            {(Object.keys(labels) as Value[]).map((option) => (
              <CheckRow
                checked={false}
                key={option}
                onPress={() => {
                  setOpen(false);
                  onChange(option);
                }}
                role="radio"
                title={labels[option]}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
