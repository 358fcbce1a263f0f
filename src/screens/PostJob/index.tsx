import type { DetailPosting } from '@cordon/contract/details/calls';
import type { Job, JobType } from '@cordon/contract/jobs/job';
import type { Posting } from '@cordon/contract/jobs/posting';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';
import type { JobForm } from './jobForm';

import { assignmentsOf } from '@cordon/contract/jobs/assignmentsOf';
import { jobTypeNames } from '@cordon/contract/jobs/names';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button, Row } from '@/components/atoms';
import { ChoiceField, TextField } from '@/components/fields';
import { Banner } from '@/components/molecules';
import { OnlineButton } from '@/components/organisms';
import { FormPage, Loaded } from '@/components/templates';
import { isFinal } from '@/data/ApiError';
import { usePostDetail } from '@/hooks/details';
import { flashProblem } from '@/hooks/flash';
import { useJob, useSaveJob } from '@/hooks/jobs';
import { useDevice } from '@/hooks/useRuntime';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { RunningTotal } from './estimates';
import { ExtraFields } from './ExtraFields';
import { blankForm, formOf } from './jobForm';
import { jobFormSchema } from './readForm';
import { RoleFields } from './RoleFields';
import { ScheduleFields } from './ScheduleFields';
import { SiteFields } from './SiteFields';

const TYPE_HINTS: Record<JobType, string> = {
  hot: 'Urgent. Offers close in 2 hours.',
  solo: 'One person. Offers close in 24 hours.',
  team: 'Several roles or seats. Offers close in 24 hours.',
};

export function PostJobScreen({ route }: ScreenProps<'PostJob'>): ReactElement {
  const { locale } = useDevice();
  const { copyId, editId } = route.params ?? {};
  const sourceId = editId ?? copyId;
  return sourceId ? (
    <FromJob editing={Boolean(editId)} jobId={sourceId} />
  ) : (
    <Editor draftName="job" start={() => blankForm(locale.timeZone())} />
  );
}

function FromJob({ editing, jobId }: { editing: boolean; jobId: string }): ReactElement {
  return (
    <Loaded query={useJob(jobId)} title="Job">
      {(job) => <Editor edited={editing ? job : undefined} start={() => formOf(job)} />}
    </Loaded>
  );
}

interface Props {
  draftName?: string;
  edited?: Job;
  start(): JobForm;
}

function Editor({ draftName, edited, start }: Props): ReactElement {
  const navigation = useNavigation<ScreenProps<'PostJob'>['navigation']>();
  const saveJob = useSaveJob(edited?.id);
  const postShifts = usePostDetail();
  const [defaults] = useState(start);
  const form = useSchemaForm<JobForm, DetailPosting | Posting>(jobFormSchema, defaults, draftName);
  const { control } = form;
  const [type, schedule] = useWatch({ control, name: ['type', 'schedule'] });
  const published = edited && edited.status !== 'draft';
  const termsLocked = edited && assignmentsOf(edited).some(({ acceptedAt }) => acceptedAt);
  const busy = saveJob.isPending || postShifts.isPending;

  async function send(posting: DetailPosting | Posting, revised: boolean): Promise<void> {
    if ('pattern' in posting) {
      const roster = await postShifts.mutateAsync(posting);
      if (revised) {
        flashProblem('Check the shifts. If your first try arrived, they lack your later changes.');
      }
      return navigation.replace('Roster', { detailId: roster.id });
    }
    const { id: jobId } = await saveJob.mutateAsync({ ...posting, revised });
    return edited
      ? navigation.goBack()
      : navigation.replace(posting.status === 'open' ? 'TeamBuilder' : 'JobDetail', { jobId });
  }

  const save = (status: Posting['status']): (() => void) =>
    form.submit((values) => {
      const posting = 'pattern' in values ? values : { ...values, status };
      const content = JSON.stringify(posting);
      const first = form.getValues('unanswered') ?? content;
      return send(posting, content !== first).catch((error: unknown) => {
        if (!isFinal(error)) {
          form.setValue('unanswered', first);
        }
        throw error;
      });
    });

  return (
    <FormPage
      footer={
        <>
          {!termsLocked && <RunningTotal control={control} />}
          <Row wrap>
            {!published && schedule === 'one' && (
              <Button
                disabled={busy}
                grow
                label="Save draft"
                onPress={save('draft')}
                variant="outline"
              />
            )}
            <OnlineButton
              busy={busy}
              grow
              label={published ? 'Save changes' : 'Publish'}
              onPress={save('open')}
            />
          </Row>
        </>
      }
      form={form}
      title={edited ? 'Edit job' : 'Post a job'}
    >
      {published && (
        <Banner
          title={
            termsLocked
              ? 'Someone has accepted, so only the title and description can change.'
              : 'Changing the time, site, rates or roles sends fresh offers.'
          }
          tone="link"
        />
      )}
      {!termsLocked && (
        <ChoiceField
          control={control}
          hint={TYPE_HINTS[type]}
          label="Type"
          labels={jobTypeNames}
          name="type"
        />
      )}
      <TextField control={control} label="Title" name="title" />
      <TextField
        control={control}
        hint="Every member can read this. Keep the client and the street for the briefing."
        label="Description"
        multiline
        name="description"
      />
      {!termsLocked && (
        <>
          <SiteFields form={form} />
          <ScheduleFields canRepeat={!edited} control={control} />
          <RoleFields form={form} />
          <ExtraFields control={control} />
        </>
      )}
    </FormPage>
  );
}
