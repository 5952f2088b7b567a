import { expect, test } from '@jest/globals';
import { endpoints } from '@resource-booking/domain/contract/endpoints';
import { screen } from '@testing-library/react-native';
import { backend } from './support/backend';
import {
  choose,
  launchAs,
  leaveApp,
  letSecondsPass,
  pressAndroidBack,
  returnToApp,
  tap,
} from './support/user';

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
  backend.loseNextReply(endpoints.createBooking, 'silent');
  await tap('Confirm');
  backend.hangs = true;
  await pressAndroidBack();
  await leaveApp();
  await letSecondsPass(60);
  expect(screen.getByRole('heading', { name: 'My bookings' })).toBeOnTheScreen();
  expect(screen.getByText(/may have gone through/)).toBeOnTheScreen();

  await tap('Settings');
  await tap('Sign out');
  expect(screen.getByText(/10:00–11:00 has had no answer yet/)).toBeOnTheScreen();
  await tap('Wait');

  backend.hangs = false;
  await returnToApp();
  await letSecondsPass(60);
  expect(screen.queryByText(/may have gone through/)).toBeNull();
  expect(screen.getByText(/^Booked Court 1, Mon 1 Feb, 10:00/)).toBeOnTheScreen();
  expect(backend.bookings).toHaveLength(1);
  await tap(/^OK/);
  expect(screen.queryByText(/^Booked/)).toBeNull();
});
