import type { Colleague } from '@cordon/contract/organizations/calls';
import type { ReactElement } from 'react';

import { counted } from '@cordon/contract/wording';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Avatar, Button, Pill } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { ConfirmButton, Sheet } from '@/components/organisms';
import { useRemoveColleague } from '@/hooks/organization';
import { ROLE_NAMES } from '@/wording/names';

interface Props {
  colleague: Colleague;
  isOwner: boolean;
  manageable: boolean;
}

export function ColleagueRow({
  colleague: { id, jobIds, name, role, status },
  isOwner,
  manageable,
}: Props): ReactElement {
  const { navigate } = useNavigation();
  const remove = useRemoveColleague();
  const [open, setOpen] = useState(false);
  const sees = jobIds === 'all' ? 'all deployments' : counted(jobIds.length, 'deployment');
  return (
    <>
      <ListRow
        leading={<Avatar name={name} />}
        onPress={manageable ? () => setOpen(true) : undefined}
        subtitle={[isOwner ? 'Owner' : ROLE_NAMES[role], role === 'viewer' && sees]
          .filter(Boolean)
          .join(' · ')}
        title={name}
        trailing={
          status !== 'active' && (
            <Pill label={status === 'suspended' ? 'Suspended' : 'In review'} tone="warning" />
          )
        }
      />
      {open && (
        <Sheet onClose={() => setOpen(false)} title={name}>
          {role === 'viewer' && (
            <Button
              label="Choose their deployments"
              onPress={() => {
                setOpen(false);
                navigate('ViewerAccess', { memberId: id });
              }}
            />
          )}
          <ConfirmButton
            busy={remove.isPending}
            label="Remove from the organization"
            onConfirm={() => remove.mutate(id)}
            question={{
              confirmLabel: 'Remove',
              text: 'They lose access at once, and would need a new invitation and review.',
              title: `Remove ${name}?`,
            }}
            variant="danger"
          />
        </Sheet>
      )}
    </>
  );
}
