import type { ComponentProps, ReactElement } from 'react';

import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Card, Column, Icon, Row } from '@/components/atoms';

import { ListRow } from '../ListRow';

interface Props extends ComponentProps<typeof ListRow> {
  onPress(): void;
}

/** One row on a card of its own, all of which can be tapped. */
export function LinkCard({ onPress, ...row }: Props): ReactElement {
  return (
    <Card onPress={onPress}>
      <Row>
        <Column grow>
          <ListRow {...row} />
        </Column>
        <Icon icon={ChevronRight} tone="quiet" />
      </Row>
    </Card>
  );
}
