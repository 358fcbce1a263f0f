import type { PlannedShift } from '@cordon/contract/details/pattern';
import type { MatchTerms } from '@cordon/contract/marketplace/calls';
import type { ReactElement } from 'react';
import type { JobForm, JobFormControl } from './jobForm';

import { rolesInSlot } from '@cordon/contract/details/calls';
import { patternSchema, planShifts } from '@cordon/contract/details/pattern';
import { postingFields, rateCents } from '@cordon/contract/jobs/posting';
import { countMatches } from '@cordon/contract/marketplace/calls';
import { formatCents } from '@cordon/contract/money';
import { seatsCost, sum } from '@cordon/contract/payments/quote';
import { counted } from '@cordon/contract/wording';
import Users from 'lucide-react-native/icons/users';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Fact, LabeledValue } from '@/components/molecules';
import { useMatchCounts } from '@/hooks/marketplace';
import { formatCount } from '@/wording/figures';

import { toRequest } from './readForm';

// Each estimate needs only part of the form, so it shows before the rest is filled in.
const pricing = z.object({
  rateCents,
  roles: z.array(
    z.object({
      count: z.int().positive(),
      rateCents: rateCents.nullish(),
      slots: z.array(z.int()).optional(),
    }),
  ),
});
const times = postingFields
  .pick({ endAt: true, startAt: true })
  .refine(({ endAt, startAt }) => endAt > startAt);

interface Props {
  control: JobFormControl;
}

export function RunningTotal({ control }: Props): null | ReactElement {
  const form = useWatch({ compute: (values) => values, control });
  const shifts = shiftsOf(form);
  const { data } = pricing.safeParse(toRequest(form));
  if (!data || shifts.length === 0) {
    return null;
  }
  const roles = data.roles.map((role) => ({
    ...role,
    rateCents: role.rateCents ?? data.rateCents,
  }));
  const total = sum(
    shifts.map((shift) =>
      seatsCost(shift, form.schedule === 'one' ? roles : rolesInSlot(roles, shift.slot)),
    ),
  );
  const label = `${shifts.length > 1 ? counted(shifts.length, 'shift') : 'Total'}${form.standbyCents ? ' before standby pay' : ''}, charged when you confirm`;
  return <LabeledValue label={label} total value={formatCents(total)} />;
}

export function RoleMatches({ control, index }: { index: number } & Props): null | ReactElement {
  const form = useWatch({ compute: (values) => values, control });
  // Its name and skills change nobody's eligibility, and typing them should not ask again.
  const roles = form.roles
    .slice(index, index + 1)
    .map((role) => ({ ...role, count: '1', name: 'Role', skills: [] }));
  const { data } = countMatches.body.safeParse({
    ...toRequest({ ...form, roles }),
    ...shiftsOf(form).at(-1),
  });
  return data ? <MatchCount terms={data} /> : null;
}

function MatchCount({ terms }: { terms: MatchTerms }): null | ReactElement {
  const count = useMatchCounts(terms).data?.counts[0];
  if (count === undefined) {
    return null;
  }
  return count > 0 ? (
    <Fact icon={Users} text={`${formatCount(count)} would qualify`} tone="good" />
  ) : (
    <Fact
      icon={Users}
      text="Nobody would be matched at this place, time and rate. You can still pick from the directory."
      tone="warning"
    />
  );
}

function shiftsOf(form: JobForm): PlannedShift[] {
  const request = toRequest(form);
  if (form.schedule === 'one') {
    const { data } = times.safeParse(request);
    return data ? [{ ...data, slot: 0 }] : [];
  }
  const { data } = patternSchema.safeParse(request.pattern);
  return data && form.timeZone ? planShifts(data, form.timeZone) : [];
}
