import type { Named } from '@resource-booking/domain/contract/schedule.contract';
import { useMemo, useState } from 'react';
import { useSearchFold } from '@/hooks/use-search-fold';

interface NameSearch<Item> {
  /** For a `SearchBox`. */
  box: { value: string; onChangeText: (text: string) => void };
  isSearching: boolean;
  matches: readonly Item[];
}

const NONE: never[] = [];

/** "court 1" finds "Court 12" and "1st court", but not "Court 21". */
const holds = (name: string, wanted: string): boolean =>
  name.includes(wanted) || wanted.split(' ').every((word) => ` ${name}`.includes(` ${word}`));

/** Narrows a list to the names that hold the typed text, or a word starting with each typed word. */
export function useNameSearch<Item extends Named>(items: readonly Item[] = NONE): NameSearch<Item> {
  const [text, setText] = useState('');
  const isSearching = text.trim() !== '';
  const fold = useSearchFold(isSearching);
  const folded = useMemo(() => items.map((item) => ({ item, name: fold(item.name) })), [items, fold]);
  const matches = useMemo(() => {
    const wanted = fold(text);
    return folded.filter(({ name }) => holds(name, wanted)).map(({ item }) => item);
  }, [folded, fold, text]);
  return { box: { value: text, onChangeText: setText }, isSearching, matches };
}
