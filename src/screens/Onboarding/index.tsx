import type { Invitation } from '@cordon/contract/organizations/calls';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import Building from 'lucide-react-native/icons/building';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Shield from 'lucide-react-native/icons/shield';
import { useDispatch } from 'react-redux';

import { Button, IconDisc, Text } from '@/components/atoms';
import { LinkCard } from '@/components/molecules';
import { SignOutButton } from '@/components/organisms';
import { QueryPage } from '@/components/templates';
import { useMe } from '@/hooks/signIn';
import { useStored } from '@/hooks/useRuntime';
import { draftChanged } from '@/store/drafts';

import { ContractorForm, FirmForm } from './forms';

type Path = 'contractor' | 'operator' | Invitation;

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactElement {
  const me = useMe();
  const dispatch = useDispatch();
  const chosen = useStored(({ drafts }) => drafts.onboardingPath);
  const choose = (content?: string): unknown =>
    dispatch(draftChanged({ content, name: 'onboardingPath' }));
  const path: Path | undefined =
    chosen === 'contractor' || chosen === 'operator'
      ? chosen
      : me.data?.invitations.find(({ id }) => id === chosen);

  if (path === 'contractor') {
    return <ContractorForm onBack={() => choose()} />;
  }
  if (path) {
    return <FirmForm invitation={path === 'operator' ? undefined : path} onBack={() => choose()} />;
  }
  return (
    <QueryPage query={me} title="Welcome">
      {({ email, invitations }) => (
        <>
          <Text tone="quiet">You are signed in as {email}. How will you use Cordon?</Text>
          {invitations.map(({ id, organizationName, role }) => (
            <LinkCard
              key={id}
              leading={<IconDisc icon={MailOpen} size={48} tone="good" />}
              onPress={() => choose(id)}
              subtitle={`You are invited as ${role}`}
              title={`Join ${organizationName}`}
            />
          ))}
          <LinkCard
            leading={<IconDisc icon={Shield} size={48} />}
            onPress={() => choose('contractor')}
            subtitle="Get verified, find work and build your record"
            title="I am a contractor"
          />
          <LinkCard
            leading={<IconDisc icon={Building} size={48} />}
            onPress={() => choose('operator')}
            subtitle="Hire verified teams for your security firm"
            title="I am an operator"
          />
          <SignOutButton />
          <Button
            label="Delete this account"
            onPress={() => navigation.navigate('DeleteAccount')}
            variant="link"
          />
        </>
      )}
    </QueryPage>
  );
}
