import type { Job } from '@cordon/contract/jobs/job';
import type { Share } from '@cordon/contract/payments/payment';
import type { Instant } from '@cordon/contract/time';
import type { ReactElement } from 'react';

import { reason } from '@cordon/contract/fields';
import { formatCents } from '@cordon/contract/money';
import { fromWallClock, toWallClock } from '@cordon/contract/wallClock';
import { formatShift } from '@cordon/contract/wording';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { z } from 'zod';

import { Avatar, Button, Card, Text } from '@/components/atoms';
import { DateField, TextField } from '@/components/fields';
import { Fact, ListRow, Problem } from '@/components/molecules';
import { Sheet } from '@/components/organisms';
import { useCorrectTimes } from '@/hooks/payments';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { basisOf } from '@/wording/captions';

const typedCorrection = z.object({ from: z.string(), to: z.string(), reason });

interface Props {
  job: Job;
  share: Share;
}

export function ShareCard({ job, share }: Props): ReactElement {
  const [correcting, setCorrecting] = useState(false);
  const { amountCents, from, kind, memberName, note, roleName, to, withheldCents } = share;
  return (
    <Card>
      <ListRow
        leading={<Avatar name={memberName} />}
        subtitle={`${roleName} · ${basisOf(share)}`}
        title={memberName}
        trailing={<Text variant="heading">{formatCents(amountCents)}</Text>}
      />
      {from && to && (
        <Fact
          icon={Clock}
          text={formatShift({ endAt: to, startAt: from, timeZone: job.timeZone })}
        />
      )}
      {note && <Fact icon={Pencil} text={`Corrected: ${note}`} />}
      {withheldCents > 0 && (
        <Fact
          icon={Hourglass}
          text={`${formatCents(withheldCents)} more stays held until they agree, or 72 hours pass.`}
          tone="warning"
        />
      )}
      {kind !== 'standby' && (
        <Button label="Correct the times" onPress={() => setCorrecting(true)} variant="link" />
      )}
      {correcting && (
        <CorrectionSheet job={job} onClose={() => setCorrecting(false)} share={share} />
      )}
    </Card>
  );
}

function CorrectionSheet({
  job: { id, startAt, timeZone },
  onClose,
  share,
}: { onClose(): void } & Props): ReactElement {
  const correct = useCorrectTimes(id);
  const recorded = { from: share.from ?? startAt, to: share.to ?? startAt };
  const shown = {
    from: toWallClock(recorded.from, timeZone),
    to: toWallClock(recorded.to, timeZone),
  };
  const form = useSchemaForm(typedCorrection, { ...shown, reason: share.note ?? '' });

  const save = form.submit(async (typed) => {
    // A time that was left alone keeps its seconds, so that correcting the other does not move it.
    const instantOf = (edge: 'from' | 'to'): Instant =>
      typed[edge] === shown[edge] ? recorded[edge] : fromWallClock(typed[edge], timeZone);
    await correct.mutateAsync({
      from: instantOf('from'),
      id: share.assignmentId,
      reason: typed.reason,
      to: instantOf('to'),
    });
    onClose();
  });

  return (
    <Sheet firm onClose={onClose} title={`${share.memberName}’s paid time`}>
      <DateField
        control={form.control}
        label="From"
        mode="datetime"
        name="from"
        suggested={shown.from}
      />
      <DateField
        control={form.control}
        label="Until"
        mode="datetime"
        name="to"
        suggested={shown.to}
      />
      <TextField
        control={form.control}
        hint="They are shown this, and it goes in the audit trail."
        label="Reason"
        name="reason"
      />
      <Problem message={form.formState.errors.root?.message} />
      <Button busy={correct.isPending} label="Save the correction" onPress={save} />
    </Sheet>
  );
}
