import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import { formatRate } from '@cordon/contract/money';

import { ProfileFields, profileFormSchema } from '@/components/fields';
import { OnlineButton } from '@/components/organisms';
import { FormPage } from '@/components/templates';
import { useEditProfile } from '@/hooks/account';
import { useMember } from '@/hooks/useMember';
import { useDevice } from '@/hooks/useRuntime';
import { useSchemaForm } from '@/hooks/useSchemaForm';

export function ProfileEditorScreen({ navigation }: ScreenProps<'ProfileEditor'>): ReactElement {
  const { homeGeo, hourlyRate, name, region, role, skills, status } = useMember();
  const timeZone = useDevice().locale.timeZone();
  const edit = useEditProfile();
  const form = useSchemaForm(profileFormSchema, {
    homeGeo,
    hourlyRate: formatRate(hourlyRate),
    name,
    region,
    skills,
  });
  const save = form.submit((values) =>
    edit.mutateAsync({ ...values, timeZone }).then(navigation.goBack),
  );
  return (
    <FormPage
      footer={<OnlineButton busy={edit.isPending} label="Save" onPress={save} />}
      form={form}
      title="Edit profile"
    >
      <ProfileFields
        contractor={role === 'contractor'}
        control={form.control}
        nameVerified={status === 'active'}
      />
    </FormPage>
  );
}
