import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { EmptyState, type EmptyStateProps } from '@/components/feedback/empty-state';
import { Column } from '@/components/base/layout';
import { LongList } from './long-list';
import { NotLoaded, Spinner, Staleness, type Fetched } from '@/components/feedback/loaded';

type Paged = Partial<Pick<UseInfiniteQueryResult, 'hasNextPage' | 'isFetchingNextPage'>> & {
  fetchNextPage?: (options: { cancelRefetch: boolean }) => Promise<unknown>;
};

interface CardListProps<Item> {
  query: Fetched<readonly Item[]> & Paged;
  card: (item: Item) => ReactElement;
  empty: EmptyStateProps;
  /** Scrolls with the list. */
  header?: ReactNode;
  /** Leaves no gap between the items. */
  flush?: boolean;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.l },
  header: { paddingTop: SPACE.xxs, paddingBottom: SPACE.m },
  item: { paddingBottom: SPACE.s },
});

/** A list with its loading, empty, failed and offline states, pull to refresh, and further pages. */
export function CardList<Item extends { id: string }>({
  query,
  card,
  empty,
  header,
  flush,
}: CardListProps<Item>): ReactElement {
  const [isPulled, setPulled] = useState(false);
  const [endSeenAt, setEndSeenAt] = useState<number | null>(null);
  const wantsMore =
    endSeenAt === query.data?.length && query.hasNextPage && !query.isFetching && !query.error;
  const { fetchNextPage } = query;
  // Reaching the end during a refresh is remembered, because the list reports it only once.
  useEffect(() => {
    if (wantsMore) void fetchNextPage?.({ cancelRefetch: false });
  }, [wantsMore, fetchNextPage]);

  return (
    <LongList
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={!flush && styles.item}>{card(item)}</View>}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap="m" style={styles.header}>
          {header}
          {query.data && <Staleness query={query} />}
        </Column>
      }
      ListEmptyComponent={query.data ? <EmptyState {...empty} /> : <NotLoaded query={query} />}
      ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
      onEndReached={() => setEndSeenAt(query.data?.length ?? null)}
      refreshing={isPulled && query.isFetching}
      onRefresh={() => {
        setPulled(true);
        void query.refetch().finally(() => setPulled(false));
      }}
    />
  );
}
