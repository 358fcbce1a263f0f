import type { ReactElement } from 'react';

import ShieldOff from 'lucide-react-native/icons/shield-off';

import { Button } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { FieldModeNotice, SignOutButton } from '@/components/organisms';
import { Page } from '@/components/templates';
import { useMe } from '@/hooks/signIn';

export function SuspendedScreen(): ReactElement {
  const me = useMe();
  return (
    <Page title="Account suspended">
      <EmptyState
        hint="Your places have passed to their backups. The reviewer’s reason is in the email that we sent you."
        icon={ShieldOff}
        title="A reviewer has suspended this account"
        tone="bad"
      />
      <FieldModeNotice />
      <Button busy={me.isFetching} label="Check again" onPress={me.refetch} variant="outline" />
      <SignOutButton />
    </Page>
  );
}
