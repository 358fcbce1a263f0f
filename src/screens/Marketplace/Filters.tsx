import type { JobFilters } from '@cordon/contract/marketplace/calls';
import type { ReactElement } from 'react';

import { requirableType } from '@cordon/contract/credentials/licenses';
import { toCalendarDate } from '@cordon/contract/wallClock';
import { formatCalendarDate } from '@cordon/contract/wording';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { Row, Text } from '@/components/atoms';
import { Chip } from '@/components/molecules';
import { DateSheet, FilterChip } from '@/components/organisms';
import { useMember } from '@/hooks/useMember';
import { useRuntime } from '@/hooks/useRuntime';
import { DISTANCE_LABELS, REQUIRABLE_NAMES } from '@/wording/names';

interface Props {
  filters: JobFilters;
  onChange(filters: JobFilters): void;
}

export function Filters({ filters, onChange }: Props): ReactElement {
  const { clock } = useRuntime();
  const { homeGeo, timeZone } = useMember();
  const [pickingDay, setPickingDay] = useState(false);
  const setDay = (day?: string): void => onChange({ ...filters, from: day, to: day });
  return (
    <Row wrap>
      <FilterChip
        anyLabel="Any distance"
        labels={homeGeo ? DISTANCE_LABELS : {}}
        onChange={(km) => onChange({ ...filters, withinKm: km ? Number(km) : undefined })}
        title="Distance from home"
        value={filters.withinKm?.toString()}
      >
        {!homeGeo && (
          <Text tone="quiet">Drop a home pin on your profile to filter by distance.</Text>
        )}
      </FilterChip>
      {filters.from ? (
        <Chip
          icon={X}
          label={formatCalendarDate(filters.from)}
          name="Clear the date"
          onPress={() => setDay()}
          selected
        />
      ) : (
        <Chip icon={ChevronDown} label="Any date" onPress={() => setPickingDay(true)} />
      )}
      <FilterChip
        anyLabel="Any license"
        labels={REQUIRABLE_NAMES}
        onChange={(license) => onChange({ ...filters, license })}
        title="Required license"
        value={requirableType.safeParse(filters.license).data}
      />
      {pickingDay && (
        <DateSheet
          initial={toCalendarDate(clock.now(), timeZone)}
          mode="date"
          onClose={() => setPickingDay(false)}
          onPick={setDay}
          title="Jobs on this day"
        />
      )}
    </Row>
  );
}
