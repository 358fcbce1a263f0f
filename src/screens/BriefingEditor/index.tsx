import type { Briefing } from '@cordon/contract/briefings/calls';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import { writeBriefing } from '@cordon/contract/briefings/calls';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { TextField } from '@/components/fields';
import { OnlineButton } from '@/components/organisms';
import { FormPage, Loaded } from '@/components/templates';
import { isRefusal } from '@/data/ApiError';
import { useBriefing, useWriteBriefing } from '@/hooks/briefings';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const TITLE = 'Write the briefing';
const schema = writeBriefing.body.omit({ version: true });

export function BriefingEditorScreen({ route }: ScreenProps<'BriefingEditor'>): ReactElement {
  const { jobId } = route.params;
  return (
    <Loaded query={useBriefing(jobId)} title={TITLE}>
      {(briefing) => <BriefingForm briefing={briefing} jobId={jobId} />}
    </Loaded>
  );
}

function BriefingForm({
  briefing: { contacts, dress, orders, version },
  jobId,
}: {
  briefing: Briefing;
  jobId: string;
}): ReactElement {
  const { goBack } = useNavigation();
  const write = useWriteBriefing(jobId);
  const form = useSchemaForm(schema, { contacts, dress, orders }, `briefing:${jobId}`);
  // A colleague's change, arriving meanwhile, is written over only after a refusal has said so.
  const [opened] = useState(version);
  const known = isRefusal(write.error, 'briefing_changed') ? version : opened;
  const save = form.submit((values) =>
    write.mutateAsync({ ...values, version: known }).then(goBack),
  );
  return (
    <FormPage
      footer={<OnlineButton busy={write.isPending} label="Save and tell the team" onPress={save} />}
      form={form}
      title={TITLE}
    >
      <TextField
        control={form.control}
        hint="Where to stand, what to watch, and what to do if."
        label="Post orders"
        multiline
        name="orders"
      />
      <TextField control={form.control} label="Contacts" multiline name="contacts" />
      <TextField control={form.control} label="Dress" name="dress" />
    </FormPage>
  );
}
