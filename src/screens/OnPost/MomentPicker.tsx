import type { OnPost } from '@cordon/contract/audit/coverage';
import type { Instant } from '@cordon/contract/time';
import type { ReactElement } from 'react';

import { earliest, MINUTE, plus } from '@cordon/contract/time';
import { fromWallClock, toWallClock } from '@cordon/contract/wallClock';
import { formatInZone } from '@cordon/contract/wording';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';

import { Button, Card, Column, IconButton, Row, Text } from '@/components/atoms';
import { DateSheet } from '@/components/organisms/DateSheet';
import { flashDone } from '@/hooks/flash';
import { useRuntime } from '@/hooks/useRuntime';

const STEP_MINUTES = 15;

interface Props {
  moment: OnPost;
  onPick(at: Instant): void;
}

export function MomentPicker({ moment: { at, timeZone }, onPick }: Props): ReactElement {
  const { clock } = useRuntime();
  const [picking, setPicking] = useState(false);

  function pick(wanted: Instant): void {
    const now = clock.now();
    if (wanted > now) {
      flashDone('That moment is still to come, so this shows now.');
    }
    onPick(earliest(wanted, now));
  }

  return (
    <>
      <Card>
        <Row>
          <IconButton
            icon={ChevronLeft}
            label={`${STEP_MINUTES} minutes earlier`}
            onPress={() => pick(plus(at, -STEP_MINUTES * MINUTE))}
          />
          <Column gap="none" grow role="status">
            <Text centered variant="figure">
              {formatInZone(at, timeZone, 'h:mm a ZZZZ')}
            </Text>
            <Text centered variant="caption">
              {formatInZone(at, timeZone, 'ccc, LLL d, yyyy')}
            </Text>
          </Column>
          <IconButton
            icon={ChevronRight}
            label={`${STEP_MINUTES} minutes later`}
            onPress={() => pick(plus(at, STEP_MINUTES * MINUTE))}
          />
        </Row>
        <Button
          icon={Calendar}
          label="Pick a time at the site"
          onPress={() => setPicking(true)}
          variant="outline"
        />
      </Card>
      {picking && (
        <DateSheet
          initial={toWallClock(at, timeZone)}
          mode="datetime"
          onClose={() => setPicking(false)}
          onPick={(wallClock) => pick(fromWallClock(wallClock, timeZone))}
          title="Pick a time at the site"
        />
      )}
    </>
  );
}
