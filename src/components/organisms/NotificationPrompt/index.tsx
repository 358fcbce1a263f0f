import type { ReactElement } from 'react';

import BellRing from 'lucide-react-native/icons/bell-ring';

import { Button } from '@/components/atoms';
import { Banner } from '@/components/molecules';
import { usePermission } from '@/hooks/usePermission';

/** Says why, before the system asks its one question. */
export function NotificationPrompt(): null | ReactElement {
  const { ask, state } = usePermission('notifications');
  return state === 'askable' ? (
    <Banner
      icon={BellRing}
      text="Alerts, activations and offers cannot wait until you next look."
      title="Allow notifications"
      tone="link"
    >
      <Button label="Continue" onPress={ask} variant="outline" />
    </Banner>
  ) : null;
}
