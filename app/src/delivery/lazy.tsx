import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type ComponentType, type ReactElement } from 'react';
import { create } from 'zustand';
import { Button } from '@/components/controls/button';
import { NotLoaded, Spinner, type Fetched } from '@/components/feedback/loaded';
import { useIsOffline } from '@/store/reach.store';
import { loadAhead, restartApp } from './installed-app';

const NOT_LOADED = 'This part of the app did not arrive. The app may have been updated.';

export interface Lazy<Value> {
  /** Never rejects: a failure shows in `use`. */
  load: () => Promise<void>;
  /** Starts loading if it is wanted, and gives the outcome in the shape of a query. */
  use: (isWanted?: boolean) => Fetched<Value>;
}

/** Code that a browser downloads only when it is needed. A phone has it already, and only runs it late. */
export function lazyValue<Value>(importValue: () => Promise<Value>): Lazy<Value> {
  const useOutcome = create<Omit<Fetched<Value>, 'refetch'>>(() => ({
    data: undefined,
    error: null,
    isFetching: true,
    dataUpdatedAt: 0,
  }));

  async function load(): Promise<void> {
    if (useOutcome.getState().data) return;
    useOutcome.setState({ isFetching: true });
    const outcome = await importValue().then(
      (data) => ({ data, error: null }),
      () => ({ error: new Error(NOT_LOADED) }),
    );
    useOutcome.setState({ ...outcome, isFetching: false });
  }

  // An update removes the old files, and only a reload finds the new ones.
  async function refetch(): Promise<void> {
    await load();
    if (useOutcome.getState().error) restartApp();
  }

  function useValue(isWanted = true): Fetched<Value> {
    const offline = useIsOffline();
    useEffect(() => {
      if (isWanted) void load();
    }, [isWanted, offline]);
    return { ...useOutcome(), refetch };
  }

  return { load, use: useValue };
}

/** An installed app has no Back button of the browser's. */
function Missing({ query }: { query: Fetched<unknown> }): ReactElement {
  const navigation = useContext(NavigationContext);
  return (
    <>
      {query.isFetching ? <Spinner /> : <NotLoaded query={query} />}
      {navigation?.canGoBack() && <Button look="link" label="Back" onPress={() => navigation.goBack()} />}
    </>
  );
}

/**
 * A screen or other component that is left out of the first download. A browser fetches it once the
 * first screen is up, so that it opens at once and offline; `ahead: false` waits until it is shown.
 */
export function lazyPart<Props extends object>(
  importPart: () => Promise<ComponentType<Props>>,
  { ahead = true } = {},
): ComponentType<Props> {
  const part = lazyValue(importPart);
  if (ahead) loadAhead(part.load);
  return function LazyPart(props: Props): ReactElement {
    const query = part.use();
    const { data: Part } = query;
    return Part ? <Part {...props} /> : <Missing query={query} />;
  };
}
