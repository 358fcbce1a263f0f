import type { RequirableType } from '@cordon/contract/credentials/licenses';
import type { ReactElement } from 'react';
import type { JobFormHandle } from './jobForm';

import { detailTypeNames } from '@cordon/contract/jobs/names';
import { MAX_ROLES } from '@cordon/contract/jobs/posting';
import { formatClock } from '@cordon/contract/wording';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';

import { Button, Card, Column, Divider, IconButton, Row, Text } from '@/components/atoms';
import { ChoiceField, SkillsField, TextField } from '@/components/fields';
import { Problem } from '@/components/molecules';
import { REQUIRABLE_NAMES } from '@/wording/names';

import { RoleMatches } from './estimates';
import { BLANK_ROLE } from './jobForm';

const USUAL_LICENSE: Partial<Record<string, RequirableType>> = {
  armed: 'armed',
  ep: 'executive_protection',
  unarmed: 'unarmed',
};

interface Props {
  form: JobFormHandle;
}

export function RoleFields({ form }: Props): ReactElement {
  const { control } = form;
  const { append, fields, remove } = useFieldArray({ control, name: 'roles' });
  const type = useWatch({ control, name: 'type' });
  const { roles: error } = useFormState({ control, name: 'roles' }).errors;
  return (
    <>
      <Divider />
      <TextField
        control={control}
        hint="In US dollars, for every role that sets none of its own."
        inputMode="decimal"
        label="Hourly rate"
        name="rateCents"
      />
      {fields.map(({ id }, index) => (
        <OneRole
          form={form}
          index={index}
          key={id}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      <Problem message={error?.root?.message ?? error?.message} />
      {type !== 'solo' && fields.length < MAX_ROLES && (
        <Button
          icon={Plus}
          label="Add a role"
          onPress={() => append(BLANK_ROLE)}
          variant="dashed"
        />
      )}
    </>
  );
}

function OneRole({
  form: { control, setValue },
  index,
  onRemove,
}: { index: number; onRemove?(): void } & Props): ReactElement {
  const role = `roles.${index}` as const;
  const [schedule, shifts, detail, required] = useWatch({
    control,
    name: ['schedule', 'pattern.shifts', `${role}.detailType`, `${role}.requiredTypes`],
  });

  function swapUsualLicense(chosen: string): void {
    const kept = required.filter((license) => license !== USUAL_LICENSE[detail]);
    const usual = USUAL_LICENSE[chosen];
    if (usual) {
      setValue(`${role}.requiredTypes`, [...new Set([usual, ...kept])]);
    }
  }

  return (
    <Card gap="lg">
      <Row>
        <Text grow variant="overline">
          Role {index + 1}
        </Text>
        {onRemove && (
          <IconButton
            icon={Trash}
            label={`Remove role ${index + 1}`}
            onPress={onRemove}
            tone="quiet"
          />
        )}
      </Row>
      <TextField control={control} label="Role name" name={`${role}.name`} />
      <ChoiceField
        control={control}
        label="Detail type"
        labels={detailTypeNames}
        name={`${role}.detailType`}
        onChosen={swapUsualLicense}
      />
      <Row align="flex-start">
        <Column grow>
          <TextField control={control} inputMode="numeric" label="Seats" name={`${role}.count`} />
        </Column>
        <Column grow>
          <TextField
            control={control}
            inputMode="decimal"
            label="Own rate"
            name={`${role}.rateCents`}
            placeholder="Optional"
          />
        </Column>
      </Row>
      <ChoiceField
        control={control}
        label="Required licenses"
        labels={REQUIRABLE_NAMES}
        name={`${role}.requiredTypes`}
      />
      <SkillsField control={control} label="Wanted skills" name={`${role}.skills`} />
      {schedule === 'several' && shifts.length > 1 && (
        <ChoiceField
          control={control}
          hint="Choose none for every shift."
          label="Only on these shifts"
          labels={Object.fromEntries(
            shifts.map(({ start }, slot) => [slot, formatClock(start, 'utc')]),
          )}
          name={`${role}.slots`}
        />
      )}
      <RoleMatches control={control} index={index} />
    </Card>
  );
}
