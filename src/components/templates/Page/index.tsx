import type { ReactElement, ReactNode, Ref } from 'react';
import type { FrameProps } from '../Frame';

import { RefreshControl, ScrollView } from 'react-native';

import { Column } from '@/components/atoms';

import { Frame, pageColumn, pageEnds } from '../Frame';
import { usePullToRefresh } from '../usePullToRefresh';

interface Props extends FrameProps {
  children: ReactNode;
  onRefresh?(): Promise<unknown>;
  scroller?: Ref<ScrollView>;
}

export function Page({ children, onRefresh, scroller, ...frame }: Props): ReactElement {
  const pull = usePullToRefresh(onRefresh);
  return (
    <Frame {...frame}>
      <ScrollView
        contentContainerStyle={pageEnds}
        keyboardShouldPersistTaps="handled"
        ref={scroller}
        refreshControl={onRefresh && <RefreshControl {...pull} />}
        // A page with nothing to tap can still be scrolled from a keyboard.
        tabIndex={0}
      >
        <Column style={pageColumn}>{children}</Column>
      </ScrollView>
    </Frame>
  );
}
