import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { endpoints } from '@resource-booking/domain/endpoints';
import { screen } from '@testing-library/react-native';
import { queryCache } from '@/core/query-cache';
import { rowStorage } from '@/core/row-storage';
import { backend } from './support/backend';
import { choose, launchAs, leaveApp, letSecondsPass, pressAndroidBack, returnToApp, tap } from './support/user';

const banner = () => screen.queryByText(/^The server is not answering/);

async function openHome() {
  const club = await backend.openClub();
  await launchAs(await club.addConsumer());
}

test('a server that hangs shows the banner within 30 seconds, and its return clears it', async () => {
  await openHome();
  backend.hangs = true;
  await letSecondsPass(30);
  expect(banner()).toBeOnTheScreen();

  backend.hangs = false;
  await letSecondsPass(10);
  expect(banner()).toBeNull();
});

test('a booking whose reply is lost is settled on returning to the app, after Back has left its form', async () => {
  await openHome();
  await tap('Book');
  await choose(/^10:00 to 11:00/);
  backend.loseNextReply(endpoints.createBooking, 'dropped');
  await leaveApp();
  await tap('Confirm');
  await pressAndroidBack();
  await letSecondsPass(60);
  expect(screen.getByRole('heading', { name: 'My bookings' })).toBeOnTheScreen();
  expect(screen.getByText(/may have gone through/)).toBeOnTheScreen();

  await returnToApp();
  await letSecondsPass(60);
  expect(screen.queryByText(/may have gone through/)).toBeNull();
  expect(screen.getByText(/^Booked Court 1, Mon 1 Feb, 10:00/)).toBeOnTheScreen();
  expect(backend.bookings).toHaveLength(1);
  await tap(/^OK/);
  expect(screen.queryByText(/^Booked/)).toBeNull();
});

test('the stored cache stays within what Android can read back, and keeps what is in use', async () => {
  await openHome();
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
