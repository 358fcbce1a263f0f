import type { Geo } from '@cordon/contract/geo';
import type { DirectorySearch } from '@cordon/contract/marketplace/calls';
import type { ReactElement } from 'react';

import { licenseNames } from '@cordon/contract/credentials/licenses';
import { formatRate } from '@cordon/contract/money';
import Heart from 'lucide-react-native/icons/heart';
import { useState } from 'react';

import { Input, Row, Text } from '@/components/atoms';
import { COMMON_SKILLS } from '@/components/fields';
import { Chip } from '@/components/molecules';
import { DISTANCE_LABELS } from '@/wording/names';

import { FilterChip } from '../FilterChip';
import { PinMap } from '../PinMap';

const RATE_LABELS = Object.fromEntries(
  [3000, 4500, 6000, 8500, 12_000].map((cents) => [cents, `Up to ${formatRate(cents)}/h`]),
);

export type PeopleSearch = Partial<DirectorySearch>;

interface Props {
  /** Where distance is measured from, until the operator moves the pin. */
  near: Geo | undefined;
  onChange(search: PeopleSearch): void;
  search: PeopleSearch;
}

export function PeopleFilters({ near, onChange, search }: Props): ReactElement {
  const [pin = near, setPin] = useState<Geo>();
  const [typedSkill, setTypedSkill] = useState('');
  const skillChoices = [typedSkill.trim(), ...COMMON_SKILLS].filter(Boolean);
  const set = (values: PeopleSearch): void => onChange({ ...search, ...values });

  return (
    <Row wrap>
      <FilterChip
        anyLabel="Any license"
        labels={licenseNames}
        onChange={(license) => set({ license })}
        title="License"
        value={search.license}
      />
      <FilterChip
        anyLabel="Any skill"
        labels={Object.fromEntries(skillChoices.map((name) => [name, name]))}
        onChange={(skill) => set({ skill })}
        title="Skill"
        value={search.skill}
      >
        <Input
          aria-label="Another skill"
          defaultValue={typedSkill}
          maxLength={60}
          onChangeText={setTypedSkill}
          placeholder="Another skill"
        />
      </FilterChip>
      <FilterChip
        anyLabel="Any distance"
        labels={pin ? DISTANCE_LABELS : {}}
        onChange={(km) =>
          set(
            km
              ? { ...pin, withinKm: Number(km) }
              : { lat: undefined, lng: undefined, withinKm: undefined },
          )
        }
        title="Distance from the pin"
        value={search.withinKm?.toString()}
      >
        <PinMap label="Search center" onChange={setPin} pin={pin} />
        {!pin && <Text variant="caption">Tap the map to say where to search from.</Text>}
      </FilterChip>
      <FilterChip
        anyLabel="Any rate"
        labels={RATE_LABELS}
        onChange={(cents) => set({ maxRate: cents ? Number(cents) : undefined })}
        title="Hourly rate"
        value={search.maxRate?.toString()}
      />
      <Chip
        icon={Heart}
        label="Trusted"
        onPress={() => set({ trusted: search.trusted ? undefined : 'true' })}
        role="checkbox"
        selected={Boolean(search.trusted)}
      />
    </Row>
  );
}
