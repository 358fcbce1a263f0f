import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import { CODE_DIGITS } from '@cordon/contract/accounts/calls';
import { useState } from 'react';

import { Button, Text } from '@/components/atoms';
import { Banner } from '@/components/molecules';
import { Page } from '@/components/templates';
import { messageOf } from '@/data/ApiError';
import { flashDone } from '@/hooks/flash';
import { useRequestCode, useSignIn } from '@/hooks/signIn';

import { CodeCells } from './CodeCells';

export function EnterCodeScreen({ navigation, route }: ScreenProps<'EnterCode'>): ReactElement {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const signIn = useSignIn(email);
  const request = useRequestCode();
  const error = signIn.error ?? request.error;

  function type(digits: string): void {
    setCode(digits);
    if (digits.length === CODE_DIGITS && digits !== code) {
      signIn.mutate(digits);
    }
  }

  function resend(): void {
    signIn.reset();
    setCode('');
    request.mutate(email, { onSuccess: () => flashDone('A new code is on its way.') });
  }

  return (
    <Page title="Check your email">
      <Text tone="quiet">
        Enter the six digits that we sent to <Text variant="strong">{email}</Text>.
      </Text>
      <CodeCells onChange={type} value={code} />
      {error && <Banner title={messageOf(error)} tone="bad" />}
      <Button
        busy={signIn.isPending}
        disabled={code.length < CODE_DIGITS}
        label="Sign in"
        onPress={() => signIn.mutate(code)}
      />
      <Button busy={request.isPending} label="Send a new code" onPress={resend} variant="outline" />
      <Button label="Use another address" onPress={navigation.goBack} variant="link" />
    </Page>
  );
}
