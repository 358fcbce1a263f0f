import type { ReactElement } from 'react';
import type { PeopleSearch } from '@/components/organisms';

import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { EmptyState } from '@/components/molecules';
import { PeopleFilters, PersonCard } from '@/components/organisms';
import { ListPage } from '@/components/templates';
import { useLastSite } from '@/hooks/jobs';
import { useDirectory } from '@/hooks/marketplace';

export function DirectoryScreen(): ReactElement {
  const [search, setSearch] = useState<PeopleSearch>({});
  return (
    <ListPage
      empty={
        <EmptyState
          hint="Clear a filter, or search further out."
          icon={Users}
          title="No contractors match"
        />
      }
      header={<PeopleFilters near={useLastSite()} onChange={setSearch} search={search} />}
      query={useDirectory(search)}
      renderItem={(person) => <PersonCard person={person} />}
      title="Directory"
    />
  );
}
