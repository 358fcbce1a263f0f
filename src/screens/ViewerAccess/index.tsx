import type { Colleague } from '@cordon/contract/organizations/calls';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import { giveJobs } from '@cordon/contract/organizations/calls';
import { useNavigation } from '@react-navigation/native';

import { DeploymentsField } from '@/components/fields';
import { OnlineButton } from '@/components/organisms';
import { FormPage, Loaded } from '@/components/templates';
import { useGiveJobs, useOrganization } from '@/hooks/organization';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const TITLE = 'Viewer access';

export function ViewerAccessScreen({ route }: ScreenProps<'ViewerAccess'>): ReactElement {
  const { memberId } = route.params;
  return (
    <Loaded query={useOrganization()} title={TITLE}>
      {({ members }) => <AccessForm id={memberId} {...members.find(({ id }) => id === memberId)} />}
    </Loaded>
  );
}

function AccessForm({
  id,
  jobIds = [],
  name = 'they',
}: Partial<Colleague> & Pick<Colleague, 'id'>): ReactElement {
  const { goBack } = useNavigation();
  const give = useGiveJobs();
  const form = useSchemaForm(giveJobs.body, { jobIds });
  const save = form.submit((values) => give.mutateAsync({ ...values, id }).then(goBack));
  return (
    <FormPage
      footer={<OnlineButton busy={give.isPending} label="Save" onPress={save} />}
      form={form}
      title={TITLE}
    >
      <DeploymentsField control={form.control} label={`What ${name} can see`} name="jobIds" />
    </FormPage>
  );
}
