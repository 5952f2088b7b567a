import type { Named } from '@resource-booking/domain/schedule.contract';
import { useMemo, useState } from 'react';
import { useSearchFold } from '@/hooks/use-search-fold';

interface NameSearch<Item> {
  /** For a `SearchBox`. */
  box: { value: string; onChangeText: (text: string) => void };
  isSearching: boolean;
  matches: readonly Item[];
}

/** Narrows a list to the names that hold every typed word. */
export function useNameSearch<Item extends Named>(items: readonly Item[] | undefined): NameSearch<Item> {
  const fold = useSearchFold();
  const [text, setText] = useState('');
  const wanted = fold(text);
  const isSearching = wanted !== '';
  const names = useMemo(
    () => (isSearching ? items?.map(({ name }) => fold(name)) : undefined),
    [items, isSearching, fold],
  );
  const matches = useMemo(() => {
    const words = wanted.split(' ');
    return (names ? items?.filter((_, at) => words.every((word) => names[at]?.includes(word))) : items) ?? [];
  }, [items, names, wanted]);
  return { box: { value: text, onChangeText: setText }, isSearching, matches };
}
