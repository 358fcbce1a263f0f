import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import Heart from 'lucide-react-native/icons/heart';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SettingsIcon from 'lucide-react-native/icons/settings';
import UserPen from 'lucide-react-native/icons/user-pen';
import Wallet from 'lucide-react-native/icons/wallet';

import { Card } from '@/components/atoms';
import { Banner, ListRow } from '@/components/molecules';
import {
  CredentialsCard,
  NotificationBell,
  ProfileCard,
  SignOutButton,
} from '@/components/organisms';
import { Page } from '@/components/templates';
import { useMe } from '@/hooks/signIn';
import { useMember } from '@/hooks/useMember';

export function ProfileScreen(): ReactElement {
  const { navigate } = useNavigation();
  const member = useMember();
  const me = useMe();
  const { homeGeo, role } = member;
  return (
    <Page action={<NotificationBell />} onRefresh={me.refetch} title="Profile">
      <ProfileCard organizationName={me.data?.organization?.name} person={member} verified />
      {role === 'contractor' && !homeGeo && (
        <Banner
          icon={MapPinOff}
          text="Add one under Edit profile."
          title="Without a home pin you get no matched offers"
          tone="warning"
        />
      )}
      {role === 'contractor' && <CredentialsCard />}
      <Card>
        <ListRow icon={UserPen} onPress={() => navigate('ProfileEditor')} title="Edit profile" />
        {role === 'operator' && (
          <>
            <ListRow
              icon={Building}
              onPress={() => navigate('Organization')}
              title="Organization"
            />
            <ListRow
              icon={Heart}
              onPress={() => navigate('TrustedContractors')}
              title="Trusted contractors"
            />
          </>
        )}
        {role !== 'viewer' && (
          <>
            <ListRow icon={Wallet} onPress={() => navigate('Payments')} title="Payments" />
            <ListRow icon={ScrollText} onPress={() => navigate('History')} title="History" />
          </>
        )}
        <ListRow icon={SettingsIcon} onPress={() => navigate('Settings')} title="Settings" />
      </Card>
      <SignOutButton />
    </Page>
  );
}
