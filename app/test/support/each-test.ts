// Every test starts on a fresh install, at the same instant, and fails if it prints a warning.
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup } from '@testing-library/react-native';
import { useOutbox } from '@/core/outbox';
import { usePushPermission } from '@/features/notifications/push/permission.store';
import { useAccount } from '@/store/account.store';
import { useClock } from '@/store/clock.store';
import { useReach } from '@/store/reach.store';
import { replaceBackend, START } from './backend';
import { resetTray } from './fake-notifications';
import { pickerModule } from './fake-picker-dialog';
import { settle } from './user';

declare global {
  function setPhoneZone(zone: string): void;
}

// React records a stack for every element, and Jest's 100 frames make that the main cost of a render.
Error.stackTraceLimit = 6;

const complaints: unknown[][] = [];
console.error = console.warn = (...parts) => void complaints.push(parts);

jest.useFakeTimers({ now: START, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

beforeEach(async () => {
  jest.setSystemTime(START);
  setPhoneZone('America/Los_Angeles');
  replaceBackend();
  resetTray();
  await AsyncStorage.clear();
});

afterEach(async () => {
  cleanup();
  await pickerModule.dismiss();
  useAccount.setState(useAccount.getInitialState());
  useReach.setState(useReach.getInitialState());
  useClock.setState(useClock.getInitialState());
  useOutbox.setState(useOutbox.getInitialState());
  usePushPermission.setState(usePushPermission.getInitialState());
  await settle();
  expect(complaints.splice(0)).toEqual([]);
});
