import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import { requestCode } from '@cordon/contract/accounts/calls';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Repeat from 'lucide-react-native/icons/repeat';
import Siren from 'lucide-react-native/icons/siren';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '@/assets/theme';
import { Button, Column, Emblem, Text } from '@/components/atoms';
import { TextField } from '@/components/fields';
import { Fact, Problem } from '@/components/molecules';
import { useRequestCode } from '@/hooks/signIn';
import { useSchemaForm } from '@/hooks/useSchemaForm';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const form = useSchemaForm(requestCode.body, { email: '' });
  const request = useRequestCode();
  const { errors, isSubmitting } = form.formState;
  const submit = form.submit(async ({ email }) => {
    await request.mutateAsync(email);
    navigation.navigate('EnterCode', { email });
  });

  return (
    <ScrollView contentContainerStyle={styles.page} keyboardShouldPersistTaps="handled">
      <Column align="center" gap="sm">
        <Emblem />
        <Text role="heading" variant="display">
          Cordon
        </Text>
        <Text centered tone="quiet">
          The closed network for private security.
        </Text>
      </Column>
      <Column>
        <TextField
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          control={form.control}
          hint="Sign in or apply to join with a one-time code."
          inputMode="email"
          label="Email"
          name="email"
          onSubmitEditing={submit}
          placeholder="name@example.com"
        />
        <Problem message={errors.root?.message} />
        <Button busy={isSubmitting} label="Send code" onPress={submit} />
      </Column>
      <Column>
        <Fact icon={BadgeCheck} text="Every member and license is reviewed" tone="quiet" />
        <Fact icon={Repeat} text="Every role has a checked backup" tone="quiet" />
        <Fact icon={Siren} text="A guard in trouble is heard at once" tone="quiet" />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    alignSelf: 'center',
    flexGrow: 1,
    gap: space.xxl,
    justifyContent: 'center',
    maxWidth: 440,
    padding: space.xl,
    width: '100%',
  },
});
