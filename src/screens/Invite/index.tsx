import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import { invite } from '@cordon/contract/organizations/calls';
import { useWatch } from 'react-hook-form';

import { ChoiceField, DeploymentsField, TextField } from '@/components/fields';
import { OnlineButton } from '@/components/organisms';
import { FormPage } from '@/components/templates';
import { useInvite } from '@/hooks/organization';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { ROLE_NAMES } from '@/wording/names';

const HINTS = {
  operator: 'Posts jobs, builds teams, pays, and answers alerts.',
  viewer: 'A client, who watches deployments and reads their trails, and changes nothing.',
};

export function InviteScreen({ navigation }: ScreenProps<'Invite'>): ReactElement {
  const send = useInvite();
  const form = useSchemaForm(invite.body, { email: '', jobIds: [], role: 'operator' });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  const submit = form.submit((invitee) => send.mutateAsync(invitee).then(navigation.goBack));
  return (
    <FormPage
      footer={<OnlineButton busy={send.isPending} label="Send invitation" onPress={submit} />}
      form={form}
      title="Invite someone"
    >
      <TextField
        autoCapitalize="none"
        autoCorrect={false}
        control={control}
        hint="The invitation works once, for 7 days."
        inputMode="email"
        label="Email"
        name="email"
      />
      <ChoiceField
        control={control}
        hint={HINTS[role]}
        label="Role"
        labels={{ operator: ROLE_NAMES.operator, viewer: ROLE_NAMES.viewer }}
        name="role"
      />
      {role === 'viewer' && (
        <DeploymentsField control={control} label="What they can see" name="jobIds" />
      )}
    </FormPage>
  );
}
