import type { ReactElement } from 'react';
import type { JobFormControl } from './jobForm';

import { MAX_SHIFTS_A_DAY } from '@cordon/contract/details/pattern';
import { DAY, elapsed, HOUR, plus } from '@cordon/contract/time';
import { fromWallClock, toCalendarDate, toWallClock } from '@cordon/contract/wallClock';
import { formatDuration, formatShift } from '@cordon/contract/wording';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useWatch } from 'react-hook-form';

import { Button, Column, Divider, Row } from '@/components/atoms';
import { ChoiceField, DateField } from '@/components/fields';
import { Fact } from '@/components/molecules';
import { useRuntime } from '@/hooks/useRuntime';

import { WEEKDAYS } from './jobForm';

const SCHEDULES = { one: 'One shift', several: 'Several shifts' };
const USUAL_SHIFT = 8 * HOUR;

interface Props {
  canRepeat: boolean;
  control: JobFormControl;
}

export function ScheduleFields({ canRepeat, control }: Props): ReactElement {
  const { clock } = useRuntime();
  const [schedule, start, end, zone] = useWatch({
    control,
    name: ['schedule', 'startAt', 'endAt', 'timeZone'],
  });
  const timeZone = zone || 'UTC';
  const tomorrow = toCalendarDate(plus(clock.now(), DAY), timeZone);
  const startAt = fromWallClock(start || `${tomorrow}T09:00`, timeZone);
  const endAt = end ? fromWallClock(end, timeZone) : plus(startAt, USUAL_SHIFT);
  return (
    <>
      <Divider />
      {canRepeat && (
        <ChoiceField control={control} label="Schedule" labels={SCHEDULES} name="schedule" />
      )}
      {schedule === 'several' ? (
        <PatternFields control={control} suggestedDay={tomorrow} />
      ) : (
        <>
          <DateField
            control={control}
            label="Start"
            mode="datetime"
            name="startAt"
            suggested={toWallClock(startAt, timeZone)}
          />
          <DateField
            control={control}
            label="End"
            mode="datetime"
            name="endAt"
            suggested={toWallClock(endAt, timeZone)}
          />
          {start && end && endAt > startAt ? (
            <Fact
              icon={Clock}
              text={`${formatDuration(elapsed(startAt, endAt))} · ${formatShift({ endAt, startAt, timeZone })}`}
              tone="link"
            />
          ) : null}
        </>
      )}
    </>
  );
}

function PatternFields({
  control,
  suggestedDay,
}: {
  control: JobFormControl;
  suggestedDay: string;
}): ReactElement {
  const { append, fields, remove } = useFieldArray({ control, name: 'pattern.shifts' });
  const { firstDay, shifts } = useWatch({ control, name: 'pattern' });
  // The next shift most likely runs from the last one's end round to the first one's start.
  const addShift = (): void =>
    append({ end: shifts[0]?.start ?? '', start: shifts.at(-1)?.end ?? '' });
  return (
    <>
      <DateField
        control={control}
        label="First day"
        mode="date"
        name="pattern.firstDay"
        suggested={suggestedDay}
      />
      <DateField
        control={control}
        hint="The last day on which a shift starts."
        label="Last day"
        mode="date"
        name="pattern.lastDay"
        suggested={firstDay || suggestedDay}
      />
      <ChoiceField
        control={control}
        label="On these days"
        labels={WEEKDAYS}
        name="pattern.weekdays"
      />
      {fields.map(({ id }, index) => (
        <Row align="flex-start" key={id}>
          {(['start', 'end'] as const).map((edge) => (
            <Column grow key={edge}>
              <DateField
                control={control}
                label={`Shift ${index + 1} ${edge}`}
                mode="time"
                name={`pattern.shifts.${index}.${edge}`}
                suggested="07:00"
              />
            </Column>
          ))}
        </Row>
      ))}
      {fields.length < MAX_SHIFTS_A_DAY && (
        <Button icon={Plus} label="Add a shift each day" onPress={addShift} variant="dashed" />
      )}
      {fields.length > 1 && (
        <Button
          label={`Remove shift ${fields.length}`}
          onPress={() => remove(fields.length - 1)}
          variant="link"
        />
      )}
    </>
  );
}
