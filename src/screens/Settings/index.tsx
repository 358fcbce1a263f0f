import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';
import type { Appearance } from '@/store/preferences';

import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import { useDispatch } from 'react-redux';

import { Card, Text } from '@/components/atoms';
import { ListRow, Section, Segments } from '@/components/molecules';
import { Page } from '@/components/templates';
import { usePermission } from '@/hooks/usePermission';
import { useDevice, useStored } from '@/hooks/useRuntime';
import { appearanceChosen } from '@/store/preferences';

const APPEARANCES: Record<Appearance, string> = { dark: 'Dark', light: 'Light', system: 'System' };

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { appVersion } = useDevice();
  const dispatch = useDispatch();
  const appearance = useStored(({ preferences }) => preferences.appearance);
  const address = useStored(({ account }) => account.current?.email);
  const notifications = usePermission('notifications');
  const allowed = notifications.state === 'granted';
  return (
    <Page title="Settings">
      <Section title="Appearance">
        <Segments
          labels={APPEARANCES}
          onChange={(choice) => dispatch(appearanceChosen(choice))}
          value={appearance}
        />
      </Section>
      <Section title="Account">
        <Card gap="lg">
          <ListRow icon={Mail} subtitle={address} title="Email" />
          <ListRow
            icon={Bell}
            onPress={allowed ? undefined : notifications.ask}
            subtitle={allowed ? 'Allowed' : 'Off. Allow them to hear of alerts and offers'}
            title="Notifications"
          />
          <ListRow
            icon={Trash}
            onPress={() => navigation.navigate('DeleteAccount')}
            title="Delete account"
            tone="bad"
          />
        </Card>
      </Section>
      <Text centered variant="caption">
        Cordon {appVersion}
      </Text>
    </Page>
  );
}
