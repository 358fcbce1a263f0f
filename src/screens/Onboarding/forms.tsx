import type { Invitation } from '@cordon/contract/organizations/calls';
import type { ReactElement } from 'react';

import { identity, organizationName } from '@cordon/contract/accounts/calls';

import { Button, Row } from '@/components/atoms';
import { BLANK_PROFILE, ProfileFields, profileFormSchema, TextField } from '@/components/fields';
import { FormPage } from '@/components/templates';
import { useOnboard } from '@/hooks/account';
import { useDevice } from '@/hooks/useRuntime';
import { useSchemaForm } from '@/hooks/useSchemaForm';

interface Props {
  onBack(): void;
}

export function ContractorForm({ onBack }: Props): ReactElement {
  const timeZone = useDevice().locale.timeZone();
  const onboard = useOnboard();
  const form = useSchemaForm(profileFormSchema, BLANK_PROFILE, 'onboardContractor');
  const submit = form.submit((values) =>
    onboard.mutateAsync({ ...values, role: 'contractor', timeZone }),
  );
  return (
    <FormPage
      footer={<Steps busy={onboard.isPending} onBack={onBack} onSubmit={submit} />}
      form={form}
      title="Your profile"
    >
      <ProfileFields contractor control={form.control} />
    </FormPage>
  );
}

const firmSchema = identity.omit({ timeZone: true }).extend({ organizationName });

export function FirmForm({
  invitation,
  onBack,
}: { invitation: Invitation | undefined } & Props): ReactElement {
  const timeZone = useDevice().locale.timeZone();
  const onboard = useOnboard();
  const blank = { name: '', organizationName: invitation?.organizationName ?? '', region: '' };
  const form = useSchemaForm(firmSchema, blank, `onboardFirm:${invitation?.id ?? 'new'}`);
  const joining = invitation
    ? { invitationId: invitation.id, role: invitation.role }
    : { role: 'operator' as const };
  const submit = form.submit((values) => onboard.mutateAsync({ ...values, ...joining, timeZone }));
  return (
    <FormPage
      footer={<Steps busy={onboard.isPending} onBack={onBack} onSubmit={submit} />}
      form={form}
      title="About you"
    >
      <TextField autoComplete="name" control={form.control} label="Full name" name="name" />
      <TextField control={form.control} label="Region" name="region" placeholder="City or area" />
      <TextField
        control={form.control}
        label="Organization name"
        name="organizationName"
        readOnly={Boolean(invitation)}
      />
    </FormPage>
  );
}

function Steps({
  busy,
  onBack,
  onSubmit,
}: { busy: boolean; onSubmit(): void } & Props): ReactElement {
  return (
    <Row wrap>
      <Button grow label="Back" onPress={onBack} variant="outline" />
      <Button busy={busy} grow label="Apply to join" onPress={onSubmit} />
    </Row>
  );
}
