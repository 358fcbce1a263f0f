import type { ReactElement } from 'react';
import type { Photo } from '@/device/photos';
import type { ScreenProps } from '@/navigation/routes';

import { credentialFields } from '@cordon/contract/credentials/calls';
import { credentialName } from '@cordon/contract/credentials/expiry';
import { DAY, plus } from '@cordon/contract/time';
import { toCalendarDate } from '@cordon/contract/wallClock';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { DateField, JurisdictionField, TextField } from '@/components/fields';
import { OnlineButton } from '@/components/organisms';
import { FormPage } from '@/components/templates';
import { useSubmitCredential } from '@/hooks/account';
import { useMe } from '@/hooks/signIn';
import { useRuntime } from '@/hooks/useRuntime';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { DocumentField } from './DocumentField';
import { LicenseTypeField } from './LicenseTypeField';

const schema = credentialFields.and(
  z.object({ document: z.custom<Photo>(Boolean, 'Add a photo of the document.') }),
);

export function CredentialEditorScreen({
  navigation,
  route,
}: ScreenProps<'CredentialEditor'>): ReactElement {
  const { clock, device } = useRuntime();
  const earlier = useMe().data?.credentials.find(({ id }) => id === route.params?.fromId);
  const [progress, setProgress] = useState(0);
  const send = useSubmitCredential(setProgress);
  const form = useSchemaForm(schema, {
    authority: earlier?.authority ?? '',
    expiresAt: earlier?.status === 'rejected' ? earlier.expiresAt : '',
    jurisdiction: earlier?.jurisdiction ?? '',
    number: earlier?.number ?? '',
    otherLabel: earlier?.otherLabel ?? '',
    type: earlier?.type ?? route.params?.type,
    document: undefined,
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const save = form.submit(async (values) => {
    await send.mutateAsync(values);
    navigation.goBack();
    await device.photos.discard(values.document);
  });

  return (
    <FormPage
      footer={
        <OnlineButton
          busy={send.isPending}
          label={send.isPending ? `Uploading ${Math.round(progress * 100)}%` : 'Send for review'}
          onPress={save}
        />
      }
      form={form}
      title={earlier ? `Replace: ${credentialName(earlier)}` : 'Add a credential'}
    >
      <LicenseTypeField control={control} label="License type" name="type" />
      {type === 'other' && (
        <TextField
          control={control}
          label="What is it?"
          name="otherLabel"
          placeholder="Baton permit"
        />
      )}
      <TextField control={control} label="Issuing authority" name="authority" />
      <JurisdictionField
        control={control}
        hint="Many jobs need a license from their own state or country."
        label="Issued in"
        name="jurisdiction"
        noneLabel="Not stated"
      />
      <TextField
        autoCapitalize="characters"
        autoCorrect={false}
        control={control}
        label="License number"
        name="number"
      />
      <DateField
        control={control}
        hint="The last day on which it is valid."
        label="Expiry date"
        mode="date"
        name="expiresAt"
        suggested={toCalendarDate(plus(clock.now(), 365 * DAY), device.locale.timeZone())}
      />
      <DocumentField
        control={control}
        hint="Only you and the reviewers see it."
        label="Document photo"
        name="document"
      />
    </FormPage>
  );
}
