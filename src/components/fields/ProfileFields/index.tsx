import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';

import { identity } from '@cordon/contract/accounts/calls';
import { hourlyRate } from '@cordon/contract/accounts/member';
import { geo, skills, typedDollars } from '@cordon/contract/fields';

import { PinField } from '../PinField';
import { SkillsField } from '../SkillsField';
import { TextField } from '../TextField';

export const profileFormSchema = identity
  .omit({ timeZone: true })
  .extend({ skills, hourlyRate: typedDollars(hourlyRate), homeGeo: geo.nullable() });

type Typed = z.input<typeof profileFormSchema>;

export const BLANK_PROFILE: Typed = {
  homeGeo: null,
  hourlyRate: '',
  name: '',
  region: '',
  skills: [],
};

interface Props {
  contractor: boolean;
  control: Control<Typed, unknown, z.output<typeof profileFormSchema>>;
  nameVerified?: boolean;
}

export function ProfileFields({ contractor, control, nameVerified }: Props): ReactElement {
  return (
    <>
      <TextField
        autoComplete="name"
        control={control}
        hint={
          nameVerified
            ? 'Verified, so only a reviewer can change it.'
            : 'As on your official documents.'
        }
        label="Full name"
        name="name"
        readOnly={nameVerified}
      />
      <TextField control={control} label="Region" name="region" placeholder="City or area" />
      {contractor && (
        <>
          <TextField
            control={control}
            hint="In US dollars. Matched offers pay at least this."
            inputMode="decimal"
            label="Hourly rate"
            name="hourlyRate"
          />
          <SkillsField control={control} label="Skills" name="skills" />
          <PinField
            control={control}
            hint="For matching jobs within 100 km. Kept to about 1 km, and shown to nobody."
            label="Home area"
            name="homeGeo"
          />
        </>
      )}
    </>
  );
}
