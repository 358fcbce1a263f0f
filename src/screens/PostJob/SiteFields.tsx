import type { Geo } from '@cordon/contract/geo';
import type { ReactElement } from 'react';
import type { JobFormHandle } from './jobForm';

import { Divider } from '@/components/atoms';
import { JurisdictionField, PinField, SearchField, TextField } from '@/components/fields';
import { useFindTimeZone, useLastSite, useTimeZones } from '@/hooks/jobs';

interface Props {
  form: JobFormHandle;
}

export function SiteFields({ form: { control, setValue } }: Props): ReactElement {
  const findZone = useFindTimeZone();
  const zones = useTimeZones().map((value) => ({ label: value.replaceAll('_', ' '), value }));

  function adoptZoneOf(pin: Geo): void {
    findZone.mutate(pin, {
      // Left as it was, the phone's own zone would silently shift a distant job's hours.
      onError: () => setValue('timeZone', ''),
      onSuccess: ({ timeZone }) => setValue('timeZone', timeZone),
    });
  }

  return (
    <>
      <Divider />
      <PinField
        control={control}
        hint="Tap the map. Only the hired team sees the exact pin and address."
        label="Site"
        name="geo"
        near={useLastSite()}
        onDropped={adoptZoneOf}
      />
      <TextField control={control} label="Address" name="address" />
      <TextField control={control} label="City" name="city" />
      <SearchField
        control={control}
        hint="Set from the pin. All times below are the site’s."
        label="Time zone"
        name="timeZone"
        options={zones}
      />
      <JurisdictionField
        control={control}
        hint="First aid and driver licenses count from anywhere."
        label="Whose license is needed"
        name="jurisdiction"
        noneLabel="Any"
      />
    </>
  );
}
