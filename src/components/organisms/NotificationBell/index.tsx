import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';

import { IconButton } from '@/components/atoms';
import { useBellCount } from '@/hooks/notifications';

export function NotificationBell(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <IconButton
      count={useBellCount()}
      icon={Bell}
      label="Notifications"
      onPress={() => navigate('Notifications')}
    />
  );
}
