import { expect, test } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { useLayoutEffect } from 'react';
import { useNow } from '@/hooks/use-now';
import { noteServerTime, serverNow } from '@/store/clock.store';
import { START } from './support/backend';

test("a screen takes the server's time that arrives while it is being drawn", () => {
  const { result } = renderHook(() => {
    useLayoutEffect(() => noteServerTime(START + millisecondsInHour, 0), []);
    return useNow();
  });
  expect(result.current).toBe(START + millisecondsInHour);
});

test('a slow reply does not set a right clock back, and a quick one corrects a fast clock', () => {
  noteServerTime(START - 12_000, 12_000);
  expect(serverNow()).toBe(START);
  noteServerTime(START - 12_000, 0);
  expect(serverNow()).toBe(START - 12_000);
});
