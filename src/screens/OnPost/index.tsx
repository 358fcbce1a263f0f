import type { OnPost } from '@cordon/contract/audit/coverage';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import { isCovered } from '@cordon/contract/audit/coverage';
import { counted } from '@cordon/contract/wording';
import { useState } from 'react';

import { Text } from '@/components/atoms';
import { QueryPage } from '@/components/templates';
import { useOnPost } from '@/hooks/audit';

import { MomentPicker } from './MomentPicker';
import { SeatCard } from './SeatCard';

export function OnPostScreen({ route }: ScreenProps<'OnPost'>): ReactElement {
  const [at, setAt] = useState(route.params.at);
  return (
    <QueryPage query={useOnPost(route.params.jobId, at)} title="Who was on post?">
      {(moment) => (
        <>
          <MomentPicker moment={moment} onPick={setAt} />
          <Text role="heading" variant="overline">
            {headlineOf(moment)}
          </Text>
          {moment.seats.map((seat) => (
            <SeatCard key={`${seat.roleId} ${seat.seat}`} moment={moment} seat={seat} />
          ))}
        </>
      )}
    </QueryPage>
  );
}

function headlineOf({ at, endAt, seats, startAt }: OnPost): string {
  if (at < startAt || at >= endAt) {
    return at < startAt ? 'Before the shift' : 'After the shift';
  }
  return `${seats.filter(isCovered).length} of ${counted(seats.length, 'seat')} covered then`;
}
