import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../FieldProps';
import type { Option } from '../SearchField';

import { iso31661, iso31662 } from 'iso-3166';
import { useMemo } from 'react';

import { useDevice } from '@/hooks/useRuntime';

import { SearchField } from '../SearchField';

interface Props<Typed extends FieldValues, Parsed> extends FieldProps<Typed, Parsed> {
  /** What the empty value is called here, such as "Any". */
  noneLabel: string;
}

export function JurisdictionField<Typed extends FieldValues, Parsed>({
  noneLabel,
  ...field
}: Props<Typed, Parsed>): ReactElement {
  const ownCountry = useDevice().locale.country();
  const options = useMemo(
    () => [{ label: noneLabel, value: '' }, ...jurisdictions(ownCountry)],
    [noneLabel, ownCountry],
  );
  return <SearchField {...field} options={options} />;
}

/** Countries and their first-level subdivisions, with the phone's own country first. */
function jurisdictions(ownCountry: string): Option[] {
  const all = [
    ...iso31661.map(({ alpha2, name }) => ({ code: alpha2, name })),
    ...iso31662.filter(({ parent }) => !parent.includes('-')),
  ].map(({ code, name }) => ({ label: `${name} (${code})`, value: code }));
  const isOwn = ({ value }: Option): boolean => value.startsWith(ownCountry);
  return [...all.filter(isOwn), ...all.filter((option) => !isOwn(option))];
}
