import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver } from '@tanstack/react-query';
import { queryCache } from '@/core/query-cache';
import { rowStorage } from '@/core/row-storage';
import { startStoredCache } from '@/core/stored-cache';
import { letSecondsPass } from './support/user';

test('the stored cache stays within what Android can read back, and keeps what is in use', async () => {
  await startStoredCache();
  const shown = new QueryObserver(queryCache, {
    queryKey: ['catalogue', 'resources'],
    queryFn: () => ['Court 1'],
  });
  shown.subscribe(() => undefined);
  await letSecondsPass(2);
  const note = Array(2000).fill('網球🎾網球');
  for (let opened = 0; opened < 400; opened++) queryCache.setQueryData(['bookings', 'opened', opened], note);
  queryCache.setQueryData(['bookings', 'huge'], Array(100).fill(note));
  await letSecondsPass(2);

  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Math.max(...rows.map(([, row]) => Buffer.byteLength(row ?? '')))).toBeLessThan(1_600_000);
  const { queries } = JSON.parse(await rowStorage.getItem('lists')).clientState;
  const keys = queries.map(({ queryKey }: { queryKey: unknown[] }) => queryKey.join(' '));
  expect(keys).toContain('catalogue resources');
  expect(keys.length).toBeLessThanOrEqual(120);
});
