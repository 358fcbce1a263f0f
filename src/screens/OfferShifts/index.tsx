import type { RosterShift } from '@cordon/contract/details/calls';
import type { DirectoryEntry } from '@cordon/contract/marketplace/profile';
import type { ReactElement } from 'react';
import type { PeopleSearch } from '@/components/organisms';
import type { ScreenProps } from '@/navigation/routes';

import { LIVE_STATUSES } from '@cordon/contract/jobs/job';
import { counted, formatShift } from '@cordon/contract/wording';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { Button } from '@/components/atoms';
import { CheckRow, EmptyState, Segments, toggled } from '@/components/molecules';
import { PeopleFilters, PersonCard, Sheet } from '@/components/organisms';
import { ListPage } from '@/components/templates';
import { useOfferShifts, useRoster } from '@/hooks/details';
import { useLastSite } from '@/hooks/jobs';
import { useDirectory } from '@/hooks/marketplace';

const KINDS = { primary: 'Seat', backup: 'Backup' };

type Opening = { role: RosterShift['roles'][number]; shift: RosterShift };

export function OfferShiftsScreen({ route }: ScreenProps<'OfferShifts'>): ReactElement {
  const { detailId, roleName } = route.params;
  const [search, setSearch] = useState<PeopleSearch>({});
  const [person, setPerson] = useState<DirectoryEntry>();
  const openings = (useRoster(detailId).data?.shifts ?? [])
    .filter(({ status }) => LIVE_STATUSES.includes(status))
    .flatMap((shift) =>
      shift.roles.filter(({ name }) => name === roleName).map((role) => ({ role, shift })),
    );
  const neediest = openings.find(({ role }) => role.shortfall) ?? openings.at(-1);

  return (
    <>
      <ListPage
        empty={
          <EmptyState
            hint="Only those licensed for this role are listed. Clear a filter to see more."
            icon={Users}
            title="Nobody qualifies"
          />
        }
        header={<PeopleFilters near={useLastSite()} onChange={setSearch} search={search} />}
        query={useDirectory(search, neediest?.role.id)}
        renderItem={(entry) => (
          <PersonCard person={entry}>
            <Button label="Choose shifts" onPress={() => setPerson(entry)} variant="outline" />
          </PersonCard>
        )}
        title={`Offer ${roleName} shifts`}
      />
      {person && (
        <ShiftChoice onClose={() => setPerson(undefined)} openings={openings} person={person} />
      )}
    </>
  );
}

function ShiftChoice({
  onClose,
  openings,
  person,
}: {
  onClose(): void;
  openings: Opening[];
  person: DirectoryEntry;
}): ReactElement {
  const offer = useOfferShifts();
  const [kind, setKind] = useState<keyof typeof KINDS>('primary');
  const [roleIds, setRoleIds] = useState<string[]>([]);
  return (
    <Sheet onClose={onClose} title={`Shifts for ${person.name}`}>
      <Segments labels={KINDS} onChange={setKind} value={kind} />
      <CheckRow
        checked={roleIds.length === openings.length}
        onPress={() =>
          setRoleIds(roleIds.length === openings.length ? [] : openings.map(({ role }) => role.id))
        }
        title="All shifts"
      />
      {openings.map(({ role, shift }) => (
        <CheckRow
          checked={roleIds.includes(role.id)}
          key={role.id}
          onPress={() => setRoleIds(toggled(roleIds, role.id))}
          subtitle={role.shortfall ?? 'Covered'}
          title={formatShift(shift)}
        />
      ))}
      <Button
        busy={offer.isPending}
        disabled={roleIds.length === 0}
        label={`Offer ${counted(roleIds.length, 'shift')}`}
        onPress={() => offer.mutate({ kind, memberId: person.id, roleIds }, { onSuccess: onClose })}
      />
    </Sheet>
  );
}
