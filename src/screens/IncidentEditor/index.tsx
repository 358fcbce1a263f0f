import type { Job } from '@cordon/contract/jobs/job';
import type { ReactElement } from 'react';
import type { Photo } from '@/device/photos';
import type { Routes, ScreenProps } from '@/navigation/routes';

import { incidentNames, reportSchema } from '@cordon/contract/incidents/calls';
import { fromWallClock, toWallClock } from '@cordon/contract/wallClock';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { z } from 'zod';

import { Button } from '@/components/atoms';
import { ChoiceField, DateField, PinField, TextField } from '@/components/fields';
import { FormPage, Loaded } from '@/components/templates';
import { useFileIncident } from '@/hooks/incidents';
import { useJob } from '@/hooks/jobs';
import { useRuntime } from '@/hooks/useRuntime';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { PhotosField } from './PhotosField';

const schema = reportSchema
  .pick({ geo: true, kind: true, place: true, text: true })
  .extend({ at: z.string(), photos: z.array(z.custom<Photo>()) });

export function IncidentEditorScreen({ route }: ScreenProps<'IncidentEditor'>): ReactElement {
  const { amends, jobId } = route.params;
  return (
    <Loaded query={useJob(jobId)} title="Incident report">
      {(job) => <ReportForm amends={amends} job={job} />}
    </Loaded>
  );
}

function ReportForm({
  amends,
  job,
}: { job: Job } & Pick<Routes['IncidentEditor'], 'amends'>): ReactElement {
  const navigation = useNavigation<ScreenProps<'IncidentEditor'>['navigation']>();
  const { clock } = useRuntime();
  const file = useFileIncident(job.id);
  const [openedAt] = useState(() => toWallClock(clock.now(), job.timeZone));
  const notFuture = schema.refine(({ at }) => fromWallClock(at, job.timeZone) <= clock.now(), {
    error: 'This time is in the future.',
    path: ['at'],
  });
  const blank = { at: openedAt, geo: null, kind: amends?.kind, photos: [], place: '', text: '' };
  const form = useSchemaForm(notFuture, blank, `incident:${amends?.id ?? job.id}`);
  const { control } = form;

  const send = form.submit(async ({ at, ...report }) => {
    await file.mutateAsync({
      ...report,
      amendsId: amends?.id,
      at: fromWallClock(at, job.timeZone),
    });
    navigation.popTo('Incidents', { jobId: job.id });
  });

  return (
    <FormPage
      footer={
        <Button
          busy={file.isPending}
          label={amends ? 'File the amendment' : 'File the report'}
          onPress={send}
        />
      }
      form={form}
      title={amends ? 'Amend the report' : 'Write a report'}
    >
      <ChoiceField control={control} label="Kind" labels={incidentNames} name="kind" />
      <DateField
        control={control}
        hint="In the site’s time."
        label="When"
        mode="datetime"
        name="at"
        suggested={openedAt}
      />
      <TextField
        control={control}
        hint="Once filed it can be amended, but never changed."
        label={amends ? 'What to add or correct' : 'What happened'}
        multiline
        name="text"
      />
      <PhotosField control={control} label="Photos" name="photos" />
      <TextField
        control={control}
        label="Place"
        name="place"
        placeholder="Which door, floor or street"
      />
      <PinField control={control} hint="Optional." label="Exact spot" name="geo" near={job.geo} />
    </FormPage>
  );
}
