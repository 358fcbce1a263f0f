import type { Listing } from '@cordon/contract/jobs/job';
import type { ReactElement } from 'react';

import { formatNumber, formatShift } from '@cordon/contract/wording';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';

import { Fact } from '@/components/molecules';

interface Props {
  job: Listing;
}

/** When and where. The street shows only to those whom the server told. */
export function JobFacts({ job }: Props): ReactElement {
  const { address, city, distanceKm } = job;
  const distance = distanceKm === null ? '' : ` · ${formatNumber(Math.max(1, distanceKm))} km`;
  return (
    <>
      <Fact icon={Clock} text={formatShift(job)} />
      <Fact icon={MapPin} text={address ? `${address}, ${city}` : city + distance} />
    </>
  );
}
