import type { ReactElement } from 'react';
import type { Read } from '@/hooks/useRead';

import { formatInZone } from '@cordon/contract/wording';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { Skeleton, Touchable } from '@/components/atoms';
import { Fact, Failure } from '@/components/molecules';
import { messageOf } from '@/data/ApiError';
import { useOffline, useRuntime } from '@/hooks/useRuntime';

interface Props {
  query: Pick<Read<unknown>, 'data' | 'dataUpdatedAt' | 'error' | 'isFetching'> & {
    refetch(): unknown;
  };
}

/** Stands where the content will be: a skeleton, or why it is not coming. */
export function Awaiting({ query }: Props): ReactElement {
  return query.error && !query.isFetching ? (
    <Failure message={messageOf(query.error)} onRetry={query.refetch} />
  ) : (
    <Skeleton />
  );
}

/** Says how old the content is, whenever it could not be read afresh. */
export function LastUpdated({ query }: Props): null | ReactElement {
  const { clock, device } = useRuntime();
  const offline = useOffline();
  if (query.data === undefined || !(offline || query.error)) {
    return null;
  }
  const time = formatInZone(
    clock.fromPhoneTime(query.dataUpdatedAt),
    device.locale.timeZone(),
    'LLL d, h:mm a',
  );
  return (
    <Touchable onPress={() => query.refetch()}>
      <Fact icon={CloudOff} text={`Last updated ${time}. Tap to try again.`} tone="quiet" />
    </Touchable>
  );
}
