import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { agoText } from '@/core/wording';
import { useNow } from '@/hooks/use-now';
import { usePalette } from '@/hooks/use-palette';
import { useIsOffline } from '@/store/reach.store';
import { Button } from '@/components/controls/button';
import { Callout } from './callout';
import { EmptyState } from './empty-state';
import { Txt } from '@/components/base/txt';

/** A query's result. Null data means that the list it was picked from no longer holds it. */
export type Fetched<Data> = Pick<UseQueryResult, 'error' | 'isFetching' | 'dataUpdatedAt'> & {
  data: Data | null | undefined;
  refetch: () => Promise<unknown>;
};

const styles = StyleSheet.create({ spinner: { padding: SPACE.xxl } });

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

function Age({ since }: { since: number }): ReactElement {
  return (
    <Txt as="small" colour="muted">
      Last updated {agoText(since, useNow())}
    </Txt>
  );
}

/** Says so when the data on show may be out of date. */
export function Staleness({ query }: { query: Fetched<unknown> }): ReactElement | null {
  if (useIsOffline()) return <Age since={query.dataUpdatedAt} />;
  if (!query.error || query.isFetching) return null;
  return (
    <Callout text={`Could not refresh. ${query.error.message}`}>
      <Button look="link" label="Retry" onPress={() => void query.refetch()} />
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
  if (query.data === undefined || query.data === null) return <NotLoaded query={query} />;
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
  if (!id) return children(undefined);
  const query = itemOf(list, id);
  return query.data ? children(query.data) : <NotLoaded query={query} />;
}
