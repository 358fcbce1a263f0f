import type { ReactElement } from 'react';

import Heart from 'lucide-react-native/icons/heart';

import { EmptyState } from '@/components/molecules';
import { PersonCard } from '@/components/organisms';
import { ListPage } from '@/components/templates';
import { useDirectory } from '@/hooks/marketplace';

export function TrustedContractorsScreen(): ReactElement {
  return (
    <ListPage
      empty={
        <EmptyState
          hint="Add people from their profile in the Directory. A job can then go to them first, or only to them."
          icon={Heart}
          title="Nobody on your list yet"
        />
      }
      query={useDirectory({ trusted: 'true' })}
      renderItem={(person) => <PersonCard person={person} />}
      title="Trusted contractors"
    />
  );
}
