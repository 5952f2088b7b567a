import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useIsOutdated } from '@/hooks/use-outdated';
import { agoText } from '@/core/wording';
import { useNow } from '@/hooks/use-now';
import { usePalette } from '@/hooks/use-palette';
import { useClock } from '@/store/clock.store';
import { useIsOffline } from '@/store/reach.store';
import { useWrites } from '@/store/writes.store';
import { Button } from '@/components/controls/button';
import { Callout } from './callout';
import { EmptyState } from './empty-state';
import { Txt } from '@/components/base/txt';

/** A query's result. Null data means that the list it was picked from no longer holds it. */
export type Fetched<Data> = Pick<UseQueryResult, 'error' | 'isFetching' | 'dataUpdatedAt'> & {
  data: Data | null | undefined;
  refetch: () => Promise<unknown>;
  isPlaceholderData?: boolean;
};

const styles = StyleSheet.create({
  spinner: { padding: SPACE.xxl },
  gone: { padding: SPACE.l, paddingTop: 0 },
});

export function Spinner(): ReactElement {
  return (
    <ActivityIndicator
      accessibilityLabel="Loading"
      size="large"
      color={usePalette().accent}
      style={styles.spinner}
    />
  );
}

/** Stands in for data that is not there: loading, offline, failed or gone. */
export function NotLoaded({ query }: { query: Fetched<unknown> }): ReactElement {
  const offline = useIsOffline();
  if (offline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="amber"
        title="Not saved on this device"
        hint="It will load when you are back online."
      />
    );
  }
  if (query.isFetching) return <Spinner />;
  if (query.error) {
    const retry = { label: 'Retry', onPress: () => void query.refetch() };
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="red"
        title="Could not load"
        hint={query.error.message}
        action={retry}
      />
    );
  }
  if (query.data === undefined) return <Spinner />;
  return <EmptyState icon="trash-outline" tone="muted" title="Not found" hint="It may have been deleted." />;
}

function Age({ since }: { since: number }): ReactElement | null {
  // `since` is on the device's clock.
  const age = agoText(since, useNow() - useClock((clock) => clock.aheadMs));
  const isOutdated = useIsOutdated(since);
  if (!since) return null;
  if (isOutdated)
    return <Callout tone="amber" text={`Out of date: this may have changed. Last updated ${age}.`} />;
  return (
    <Txt as="small" colour="muted">
      Last updated {age}
    </Txt>
  );
}

/** Says so when the data on show may be out of date. */
export function Staleness({ query }: { query: Fetched<unknown> }): ReactElement | null {
  if (useIsOffline()) return <Age since={query.dataUpdatedAt} />;
  if (!query.error) return null;
  return (
    <Callout text={`Could not refresh. ${query.error.message}`}>
      <Button look="link" label="Retry" busy={query.isFetching} onPress={() => void query.refetch()} />
    </Callout>
  );
}

export function Loaded<Data>({
  query,
  children,
}: {
  query: Fetched<Data>;
  children: (data: Data) => ReactNode;
}): ReactElement {
  const offline = useIsOffline();
  // A placeholder is another query's data, which may stand in only while its own is on the way.
  const isStandIn = offline && query.isPlaceholderData;
  if (query.data === undefined || query.data === null || isStandIn) return <NotLoaded query={query} />;
  return (
    <>
      <Staleness query={query} />
      {children(query.data)}
    </>
  );
}

/** One item of a fetched list. Screens pick from their list, so that they open at once and offline. */
export const itemOf = <Item extends { id: string }>(list: Fetched<Item[]>, id: string): Fetched<Item> => ({
  ...list,
  data: list.data && (list.data.find((item) => item.id === id) ?? null),
});

interface EditedProps<Item> {
  list: Fetched<Item[]>;
  /** Without an id, the item is a new one. */
  id: string | undefined;
  children: (item: Item | undefined) => ReactElement;
}

export function Edited<Item extends { id: string }>({ list, id, children }: EditedProps<Item>): ReactElement {
  const query = itemOf(list, id ?? '');
  // The form outlives its record, so that neither a draft nor the result of deleting it is lost.
  const [lastSeen, setLastSeen] = useState(query.data);
  if (query.data && query.data !== lastSeen) setLastSeen(query.data);
  const isWriting = useWrites(({ open }) => open.length > 0);
  if (!id) return children(undefined);
  const item = query.data ?? lastSeen;
  if (!item) return <NotLoaded query={query} />;
  return (
    <>
      {!query.data && !isWriting && (
        <View style={styles.gone}>
          <Callout tone="amber" text="This has been deleted, so changes to it cannot be saved." />
        </View>
      )}
      {children(item)}
    </>
  );
}
