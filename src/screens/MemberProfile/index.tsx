import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import MessageSquare from 'lucide-react-native/icons/message-square';
import Send from 'lucide-react-native/icons/send';

import { Button, Card, Row } from '@/components/atoms';
import { CheckRow, Section } from '@/components/molecules';
import { CredentialRow, ProfileCard } from '@/components/organisms';
import { QueryPage } from '@/components/templates';
import { useMessageMember } from '@/hooks/chat';
import { useProfile } from '@/hooks/marketplace';
import { useTrustContractor } from '@/hooks/organization';
import { useMember } from '@/hooks/useMember';

export function MemberProfileScreen({
  navigation,
  route,
}: ScreenProps<'MemberProfile'>): ReactElement {
  const { memberId } = route.params;
  const hires = useMember().role === 'operator';
  const message = useMessageMember();
  const trust = useTrustContractor();
  return (
    <QueryPage
      footer={({ role, verified }) =>
        verified && (
          <Row wrap>
            <Button
              busy={message.isPending}
              grow
              icon={MessageSquare}
              label="Message"
              onPress={() => message.mutate(memberId)}
              variant="outline"
            />
            {hires && role === 'contractor' && (
              <Button
                grow
                icon={Send}
                label="Send offer"
                onPress={() => navigation.navigate('SendOffer', { memberId })}
              />
            )}
          </Row>
        )
      }
      query={useProfile(memberId)}
      title="Profile"
    >
      {(profile) => (
        <>
          <ProfileCard
            organizationName={profile.organizationName}
            person={profile}
            verified={profile.verified}
          />
          {hires && profile.role === 'contractor' && (
            <Card>
              <CheckRow
                checked={profile.trusted}
                onPress={() => trust.mutate({ id: memberId, trusted: !profile.trusted })}
                subtitle="A job can go to your trusted people first, or only to them"
                title="On your trusted list"
              />
            </Card>
          )}
          {profile.credentials.length > 0 && (
            <Section title="Credentials">
              <Card gap="lg">
                {profile.credentials.map((credential) => (
                  <CredentialRow credential={credential} key={credential.id} />
                ))}
              </Card>
            </Section>
          )}
        </>
      )}
    </QueryPage>
  );
}
