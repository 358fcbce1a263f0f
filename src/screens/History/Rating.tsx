import type { DeploymentRecord } from '@cordon/contract/history/calls';
import type { ReactElement } from 'react';

import { TOP_RATING } from '@cordon/contract/history/calls';
import { counted } from '@cordon/contract/wording';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';

import { useTheme } from '@/assets/theme/useTheme';
import { Button, Row, Touchable } from '@/components/atoms';
import { Fact } from '@/components/molecules';
import { useRate } from '@/hooks/history';

const STARS = Array.from({ length: TOP_RATING }, (_, index) => index + 1);

interface Props {
  canRate: boolean;
  record: DeploymentRecord;
}

export function Rating({
  canRate,
  record: { id, jobId, memberName, rating },
}: Props): ReactElement {
  const { colors } = useTheme();
  const rate = useRate(jobId);
  const [chosen, setChosen] = useState(0);
  if (rating !== null || !canRate) {
    return (
      <Fact
        icon={Star}
        text={rating ? `Rated ${rating} of ${TOP_RATING}` : 'Not rated'}
        tone={rating ? 'warning' : 'quiet'}
      />
    );
  }
  return (
    <>
      <Row aria-label={`Rating for ${memberName}`} gap="none" role="radiogroup">
        {STARS.map((stars) => (
          <Touchable
            aria-checked={stars === chosen}
            aria-label={counted(stars, 'star')}
            key={stars}
            onPress={() => setChosen(stars)}
            role="radio"
          >
            <Star
              color={colors.warning}
              fill={stars <= chosen ? colors.warning : 'none'}
              size={28}
              strokeWidth={1.8}
            />
          </Touchable>
        ))}
      </Row>
      {chosen > 0 && (
        <Button
          busy={rate.isPending}
          label={`Give ${counted(chosen, 'star')}, for good`}
          onPress={() => rate.mutate({ id, rating: chosen })}
        />
      )}
    </>
  );
}
