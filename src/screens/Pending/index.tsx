import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import SettingsIcon from 'lucide-react-native/icons/settings';
import UserPen from 'lucide-react-native/icons/user-pen';

import { Button, Card, IconDisc } from '@/components/atoms';
import { Banner, ListRow } from '@/components/molecules';
import { CredentialRow, NotificationBell, SignOutButton } from '@/components/organisms';
import { QueryPage } from '@/components/templates';
import { useAcceptInvitation } from '@/hooks/organization';
import { useMe } from '@/hooks/signIn';
import { useMember } from '@/hooks/useMember';

const MISSING = {
  credential: {
    text: 'Approval needs one verified license. Add it with a photo.',
    title: 'Still missing: a credential',
  },
  organization: {
    text: 'Ask a firm’s owner to invite this email address.',
    title: 'Still missing: an organization',
  },
};

export function PendingScreen({ navigation: { navigate } }: ScreenProps<'Pending'>): ReactElement {
  const { reviewNote, role } = useMember();
  const accept = useAcceptInvitation();
  return (
    <QueryPage action={<NotificationBell />} query={useMe()} title="Pending review">
      {({ credentials, invitations, missing }) => (
        <>
          <Card>
            <ListRow
              leading={<IconDisc icon={Hourglass} size={48} />}
              subtitle="Jobs, chat and the rest stay locked until then, and open by themselves. We will email you too."
              title="A reviewer checks every member"
            />
          </Card>
          {reviewNote ? (
            <Banner text={reviewNote} title="A note from the reviewer" tone="warning" />
          ) : null}
          {missing.map((need) => (
            <Banner key={need} {...MISSING[need]} tone="warning" />
          ))}
          {invitations.map(({ id, organizationName }) => (
            <Button
              busy={accept.isPending}
              key={id}
              label={`Join ${organizationName}`}
              onPress={() => accept.mutate(id)}
            />
          ))}
          {credentials.map((credential) => (
            <Card key={credential.id} onPress={() => navigate('Credentials')}>
              <CredentialRow credential={credential} />
            </Card>
          ))}
          {role === 'contractor' && (
            <Button
              icon={Plus}
              label="Add a credential"
              onPress={() => navigate('CredentialEditor')}
              variant={missing.length > 0 ? 'primary' : 'outline'}
            />
          )}
          <Card>
            <ListRow
              icon={UserPen}
              onPress={() => navigate('ProfileEditor')}
              title="Edit profile"
            />
            <ListRow icon={SettingsIcon} onPress={() => navigate('Settings')} title="Settings" />
          </Card>
          <SignOutButton />
        </>
      )}
    </QueryPage>
  );
}
