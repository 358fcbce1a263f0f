import type { ReactElement } from 'react';

import { useDispatch } from 'react-redux';

import { Button } from '@/components/atoms';
import { Banner } from '@/components/molecules';
import { useStored } from '@/hooks/useRuntime';
import { fieldModeLeft } from '@/store/fieldMode';

import { EmergencyCall } from '../EmergencyCall';

interface Props {
  /** A job that the screen already shows, with its own way into field mode. */
  exceptFor?: string;
}

/** The way out of field mode once the seat or the shift is gone. */
export function FieldModeNotice({ exceptFor }: Props): null | ReactElement {
  const dispatch = useDispatch();
  const jobId = useStored(({ fieldMode }) => fieldMode.jobId);
  return jobId && jobId !== exceptFor ? (
    <Banner
      text="It works until you leave field mode."
      title="You still have the duress button"
      tone="link"
    >
      <EmergencyCall />
      <Button
        label="Leave field mode"
        onPress={() => dispatch(fieldModeLeft())}
        variant="outline"
      />
    </Banner>
  ) : null;
}
