import type { GivenJobs } from '@cordon/contract/organizations/calls';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../FieldProps';

import { formatShift } from '@cordon/contract/wording';
import { useController } from 'react-hook-form';

import { Button, Card } from '@/components/atoms';
import { CheckRow, Field, toggled } from '@/components/molecules';
import { useDeployments } from '@/hooks/jobs';

/** Which deployments a viewer is given: `'all'`, or a list of ids. */
export function DeploymentsField<Typed extends FieldValues, Parsed>({
  control,
  hint,
  label,
  name,
}: FieldProps<Typed, Parsed>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const jobs = useDeployments();
  const given: GivenJobs = field.value;
  return (
    <Field error={fieldState.error?.message} hint={hint} label={label}>
      <Card>
        <CheckRow
          checked={given === 'all'}
          onPress={() => field.onChange(given === 'all' ? [] : 'all')}
          subtitle="Now and in future, for every client of yours"
          title="All deployments"
        />
        {given !== 'all' &&
          jobs.data
            ?.filter(({ status }) => status !== 'draft')
            .map((job) => (
              <CheckRow
                checked={given.includes(job.id)}
                key={job.id}
                onPress={() => field.onChange(toggled(given, job.id))}
                subtitle={formatShift(job)}
                title={job.title}
              />
            ))}
        {given !== 'all' && jobs.hasNextPage && (
          <Button label="Show earlier ones" onPress={jobs.fetchNextPage} variant="link" />
        )}
      </Card>
    </Field>
  );
}
