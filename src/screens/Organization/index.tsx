import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import { elapsed, MINUTE } from '@cordon/contract/time';
import { counted, formatWait } from '@cordon/contract/wording';
import Building from 'lucide-react-native/icons/building';
import Mail from 'lucide-react-native/icons/mail';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';

import { Button, Card, Column, IconButton, IconDisc, Row } from '@/components/atoms';
import { ListRow, Section } from '@/components/molecules';
import { QueryPage } from '@/components/templates';
import { useOrganization, useRevokeInvitation } from '@/hooks/organization';
import { useMember } from '@/hooks/useMember';
import { useNow } from '@/hooks/useNow';
import { ROLE_NAMES } from '@/wording/names';

import { ColleagueRow } from './ColleagueRow';

export function OrganizationScreen({ navigation }: ScreenProps<'Organization'>): ReactElement {
  const { id: ownId } = useMember();
  const now = useNow(MINUTE);
  const revoke = useRevokeInvitation();
  return (
    <QueryPage
      footer={({ ownerId }) =>
        ownerId === ownId && (
          <Button
            icon={UserPlus}
            label="Invite someone"
            onPress={() => navigation.navigate('Invite')}
          />
        )
      }
      query={useOrganization()}
      title="Organization"
    >
      {({ invitations, members, name, ownerId }) => (
        <>
          <Card>
            <ListRow
              leading={<IconDisc icon={Building} size={48} />}
              subtitle={counted(members.length, 'member')}
              title={name}
            />
          </Card>
          <Section title="Members">
            <Card gap="md">
              {members.map((colleague) => (
                <ColleagueRow
                  colleague={colleague}
                  isOwner={colleague.id === ownerId}
                  key={colleague.id}
                  manageable={ownerId === ownId && colleague.id !== ownId}
                />
              ))}
            </Card>
          </Section>
          {invitations.length > 0 && (
            <Section title="Invited">
              <Card gap="md">
                {invitations.map(({ email, expiresAt, id, role }) => (
                  <Row key={id}>
                    <Column grow>
                      <ListRow
                        icon={Mail}
                        subtitle={`${ROLE_NAMES[role]} · open for ${formatWait(elapsed(now, expiresAt))}`}
                        title={email}
                      />
                    </Column>
                    {ownerId === ownId && (
                      <IconButton
                        icon={X}
                        label={`Take back the invitation to ${email}`}
                        onPress={() => revoke.mutate(id)}
                        tone="quiet"
                      />
                    )}
                  </Row>
                ))}
              </Card>
            </Section>
          )}
        </>
      )}
    </QueryPage>
  );
}
