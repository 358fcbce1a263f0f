import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../FieldProps';

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { Input, Text } from '@/components/atoms';
import { CheckRow } from '@/components/molecules';
import { Sheet } from '@/components/organisms/Sheet';

import { PickerBox } from '../PickerBox';

const MATCHES_SHOWN = 7;

export interface Option {
  label: string;
  value: string;
}

interface Props<Typed extends FieldValues, Parsed> extends FieldProps<Typed, Parsed> {
  options: Option[];
}

/** One choice from a list too long to scroll through. */
export function SearchField<Typed extends FieldValues, Parsed>({
  control,
  name,
  options,
  ...box
}: Props<Typed, Parsed>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [search, setSearch] = useState<string>();
  const matches = search === undefined ? [] : matching(options, search);
  return (
    <>
      <PickerBox
        {...box}
        error={fieldState.error?.message}
        icon={ChevronDown}
        onPress={() => setSearch('')}
        shown={options.find(({ value }) => value === field.value)?.label ?? field.value}
      />
      {search !== undefined && (
        <Sheet onClose={() => setSearch(undefined)} title={box.label}>
          <Input
            aria-label="Search"
            autoCorrect={false}
            onChangeText={setSearch}
            placeholder="Search"
          />
          {matches.slice(0, MATCHES_SHOWN).map(({ label, value }) => (
            <CheckRow
              checked={value === field.value}
              key={value}
              onPress={() => {
                field.onChange(value);
                setSearch(undefined);
              }}
              role="radio"
              title={label}
            />
          ))}
          {matches.length === 0 && (
            <Text variant="caption">Nothing matches. Check the spelling.</Text>
          )}
          {matches.length > MATCHES_SHOWN && (
            <Text variant="caption">Type to find the others.</Text>
          )}
        </Sheet>
      )}
    </>
  );
}

function matching(options: Option[], search: string): Option[] {
  const wanted = folded(search);
  return wanted
    ? options.filter(({ label, value }) => folded(`${label} ${value}`).includes(wanted))
    : options;
}

function folded(text: string): string {
  return text
    .normalize('NFD')
    .replaceAll(/[\u0300-\u036F]/g, '')
    .replaceAll(/[\s_-]+/g, ' ')
    .trim()
    .toLowerCase();
}
