import type { Job } from '@cordon/contract/jobs/job';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import { extensionCost } from '@cordon/contract/payments/quote';
import { elapsed, HOUR, plus } from '@cordon/contract/time';
import { fromWallClock, toWallClock } from '@cordon/contract/wallClock';
import { formatDuration, formatMoment } from '@cordon/contract/wording';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Card, Text } from '@/components/atoms';
import { DateField } from '@/components/fields';
import { ListRow } from '@/components/molecules';
import { ChargeButton } from '@/components/organisms';
import { Loaded, Page } from '@/components/templates';
import { flashDone } from '@/hooks/flash';
import { useJob } from '@/hooks/jobs';
import { useExtendJob } from '@/hooks/payments';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const TITLE = 'Extend the job';

export function ExtendJobScreen({ route }: ScreenProps<'ExtendJob'>): ReactElement {
  return (
    <Loaded query={useJob(route.params.jobId)} title={TITLE}>
      {(job) => <ExtensionForm job={job} />}
    </Loaded>
  );
}

function ExtensionForm({ job }: { job: Job }): ReactElement {
  const { goBack } = useNavigation();
  const extend = useExtendJob(job.id);
  const suggested = toWallClock(plus(job.endAt, HOUR), job.timeZone);
  const { control } = useSchemaForm(z.object({ end: z.string() }), { end: suggested });
  const endAt = fromWallClock(useWatch({ control, name: 'end' }), job.timeZone);
  const later = endAt > job.endAt;

  function charge(): void {
    extend.mutate(
      { endAt, id: job.id },
      {
        onSuccess({ status }) {
          if (status === 'held') {
            flashDone('Extended. The team is being asked.');
            goBack();
          }
        },
      },
    );
  }

  return (
    <Page
      footer={
        <ChargeButton
          cents={later ? extensionCost(job, job.roles, endAt) : 0}
          charge={extend}
          disabled={!later}
          label="Charge and extend"
          onPress={charge}
        />
      }
      title={TITLE}
    >
      <Card>
        <ListRow subtitle={`Now ends ${formatMoment(job.endAt, job.timeZone)}`} title={job.title} />
      </Card>
      <DateField
        control={control}
        hint={
          later
            ? `${formatDuration(elapsed(job.endAt, endAt))} more, in the site’s time.`
            : 'Choose a time after the present end.'
        }
        label="New end"
        mode="datetime"
        name="end"
        suggested={suggested}
      />
      <Text variant="caption">
        Each person’s licenses and calendar are checked again, and they are asked to agree. Whoever
        does not finishes as planned, and a backup who agreed takes over. Time that nobody works is
        refunded.
      </Text>
    </Page>
  );
}
