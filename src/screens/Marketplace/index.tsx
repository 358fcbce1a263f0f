import type { JobType } from '@cordon/contract/jobs/job';
import type { JobFilters } from '@cordon/contract/marketplace/calls';
import type { ReactElement } from 'react';

import { jobTypeNames } from '@cordon/contract/jobs/names';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { useState } from 'react';

import { EmptyState, Segments } from '@/components/molecules';
import { ListPage } from '@/components/templates';
import { useListingCounts, useListings } from '@/hooks/marketplace';
import { formatCount } from '@/wording/figures';

import { Filters } from './Filters';
import { ListingCard } from './ListingCard';

export function MarketplaceScreen(): ReactElement {
  const [type, setType] = useState<JobType>('hot');
  const [filters, setFilters] = useState<JobFilters>({});
  const counts = useListingCounts(filters).data;
  // All three are read, so that each is there to show offline.
  const listings = {
    hot: useListings('hot', filters),
    solo: useListings('solo', filters),
    team: useListings('team', filters),
  };
  const labelOf = (kind: JobType): string =>
    counts ? `${jobTypeNames[kind]} · ${formatCount(counts[kind])}` : jobTypeNames[kind];
  const filtered = Object.values(filters).some(Boolean);

  return (
    <ListPage
      empty={
        <EmptyState
          hint={
            filtered
              ? 'Clear a filter to see more.'
              : 'New ones appear here, and those that fit you arrive as offers.'
          }
          icon={Briefcase}
          title={`No ${type} jobs right now`}
        />
      }
      header={
        <>
          <Segments
            labels={{ hot: labelOf('hot'), solo: labelOf('solo'), team: labelOf('team') }}
            onChange={setType}
            value={type}
          />
          <Filters filters={filters} onChange={setFilters} />
        </>
      }
      query={listings[type]}
      renderItem={(job) => <ListingCard job={job} />}
      title="Jobs"
    />
  );
}
