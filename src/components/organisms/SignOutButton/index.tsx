import type { ReactElement } from 'react';

import { counted } from '@cordon/contract/wording';
import LogOut from 'lucide-react-native/icons/log-out';

import { useSignOut } from '@/hooks/signIn';
import { useStored } from '@/hooks/useRuntime';
import { ownItems } from '@/store/outbox';

import { ConfirmButton } from '../ConfirmButton';

export function SignOutButton(): ReactElement {
  const signOut = useSignOut();
  const unsent = useStored((state) => ownItems(state).length);
  const inField = useStored(({ fieldMode }) => fieldMode.jobId !== null);
  const consequences = [
    inField && 'Field mode ends, and the duress button goes with it.',
    unsent > 0 &&
      `${counted(unsent, 'unsent item')} will wait on this phone until you sign in again.`,
    'You can sign in again with a code sent to your email.',
  ];
  return (
    <ConfirmButton
      busy={signOut.isPending}
      icon={LogOut}
      label="Sign out"
      onConfirm={signOut.mutate}
      question={{
        confirmLabel: 'Yes, sign out',
        text: consequences.filter(Boolean).join(' '),
        title: 'Sign out?',
      }}
      variant="outline"
    />
  );
}
