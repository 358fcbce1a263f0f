import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';

import { useState } from 'react';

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
          {moment.seats.map((seat) => (
            <SeatCard key={`${seat.roleId} ${seat.seat}`} moment={moment} seat={seat} />
          ))}
        </>
      )}
    </QueryPage>
  );
}
