import type { Offer } from '@cordon/contract/marketplace/calls';
import type { ReactElement } from 'react';

import { elapsed, HOUR } from '@cordon/contract/time';
import { formatDuration } from '@cordon/contract/wording';
import { Duration } from 'luxon';
import { View } from 'react-native';

import { Ring, Text } from '@/components/atoms';
import { useNow } from '@/hooks/useNow';
import { formatBriefly } from '@/wording/figures';

const URGENT = 3 * HOUR;

interface Props {
  offer: Offer;
}

export function Countdown({ offer: { createdAt, offerExpiresAt } }: Props): ReactElement {
  const left = Math.max(0, elapsed(useNow(), offerExpiresAt));
  return (
    <View accessible aria-label={`Closes in ${formatDuration(left)}`} role="timer">
      <Ring
        fraction={left / elapsed(createdAt, offerExpiresAt)}
        size={72}
        tone={left > URGENT ? 'link' : 'bad'}
      >
        <Text maxScale={1} variant={left > URGENT ? 'strong' : 'label'}>
          {left > URGENT ? formatBriefly(left) : Duration.fromMillis(left).toFormat('h:mm:ss')}
        </Text>
      </Ring>
    </View>
  );
}
