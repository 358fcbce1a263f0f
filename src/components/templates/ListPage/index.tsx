import type { ReactElement, ReactNode } from 'react';
import type { PagedRead } from '@/hooks/useRead';
import type { FrameProps } from '../Frame';

import { FlashList } from '@shopify/flash-list';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { space } from '@/assets/theme';
import { Column, Skeleton } from '@/components/atoms';
import { isFinal } from '@/data/ApiError';

import { Frame, pageColumn, pageEnds } from '../Frame';
import { Awaiting, LastUpdated } from '../ReadStates';
import { usePullToRefresh } from '../usePullToRefresh';

interface Props<Item> extends FrameProps {
  empty: ReactElement;
  /** Scrolls with the list, and stays while it loads. */
  header?: ReactNode;
  query: { data: Item[] | undefined } & Omit<PagedRead<unknown>, 'data'>;
  renderItem(item: Item, index: number): ReactElement;
  /** No space between items, for rows that join into one card. */
  seamless?: boolean;
}

/** A paged list, with its loading, empty, failed and offline states. */
export function ListPage<Item extends { id: string }>({
  empty,
  header,
  query,
  renderItem,
  seamless,
  ...frame
}: Props<Item>): ReactElement {
  const pull = usePullToRefresh(query.refetch);
  const items = isFinal(query.error) ? undefined : query.data;
  return (
    <Frame {...frame}>
      <FlashList
        contentContainerStyle={pageEnds}
        data={items}
        keyboardShouldPersistTaps="handled"
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <View style={pageColumn}>{items ? empty : <Awaiting query={query} />}</View>
        }
        ListFooterComponent={
          <View style={pageColumn}>{query.isFetchingNextPage && <Skeleton cards={1} />}</View>
        }
        ListHeaderComponent={
          <Column style={[pageColumn, Boolean(header) && styles.spaced]}>
            {header}
            {items && <LastUpdated query={query} />}
          </Column>
        }
        // A new first item should come into view, not be hidden above the fold.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
        refreshControl={<RefreshControl {...pull} />}
        renderItem={({ index, item }) => (
          // Without the key, a recycled cell would put one item's open question to another item.
          <View key={item.id} style={[pageColumn, !seamless && styles.spaced]}>
            {renderItem(item, index)}
          </View>
        )}
        tabIndex={0}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: space.md } });
