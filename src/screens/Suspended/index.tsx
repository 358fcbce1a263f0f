import type { ReactElement } from 'react';

import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useDispatch } from 'react-redux';

import { Button } from '@/components/atoms';
import { Banner, EmptyState } from '@/components/molecules';
import { EmergencyCall, SignOutButton } from '@/components/organisms';
import { Page } from '@/components/templates';
import { useMe } from '@/hooks/signIn';
import { useStored } from '@/hooks/useRuntime';
import { fieldModeLeft } from '@/store/fieldMode';

export function SuspendedScreen(): ReactElement {
  const me = useMe();
  const dispatch = useDispatch();
  const inField = useStored(({ fieldMode }) => fieldMode.jobId !== null);
  return (
    <Page title="Account suspended">
      <EmptyState
        hint="Your places have passed to their backups. The reviewer’s reason is in the email that we sent you."
        icon={ShieldOff}
        title="A reviewer has suspended this account"
        tone="bad"
      />
      {inField && (
        <Banner
          text="It works until you leave field mode."
          title="You still have the duress button"
          tone="link"
        >
          <EmergencyCall />
          <Button
            label="Leave field mode"
            onPress={() => dispatch(fieldModeLeft())}
            variant="outline"
          />
        </Banner>
      )}
      <Button busy={me.isFetching} label="Check again" onPress={me.refetch} variant="outline" />
      <SignOutButton />
    </Page>
  );
}
