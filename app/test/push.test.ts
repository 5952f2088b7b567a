import { beforeEach, describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { backend, monday, type Club, type User } from './support/backend';
import { tapNotification, tray } from './support/fake-notifications';
import { button, launch, launchAs, returnToApp, settle, signIn, tap } from './support/user';

const BODY = 'Court 1, Match, Mon 1 Feb 2027 10:00–11:00';
const HINT = /^Push notifications are off/;

let club: Club, consumer: User;

beforeEach(async () => {
  club = await backend.openClub();
  consumer = await club.addConsumer();
});

const consumerBooks = () => settle(() => club.book(consumer, monday('10:00'), { note: 'Doubles' }));

function expectBookingDetail() {
  expect(screen.getByRole('heading', { name: 'Booking' })).toBeOnTheScreen();
  expect(screen.getByText('Doubles')).toBeOnTheScreen();
}

async function signOut() {
  await tap('Settings');
  await tap('Sign out');
}

describe('with permission', () => {
  test('the phone is asked after the first sign-in, and its device follows whoever is signed in', async () => {
    await launch();
    await tap('Sign in');
    expect(tray.timesAsked).toBe(0);

    await signIn(club.manager);
    const [device] = backend.devices;
    expect(backend.devices).toEqual([
      { token: expect.any(String), platform: Platform.OS, userId: club.manager.id },
    ]);

    await signOut();
    await signIn(consumer);
    expect(backend.devices).toEqual([{ ...device, userId: consumer.id }]);
    expect(tray.timesAsked).toBe(1);
  });

  test('a push is raised once and acknowledged, and a tap on it opens the booking', async () => {
    await launchAs(club.manager);
    await consumerBooks();

    const [channelId] = tray.channels;
    expect(tray.shown).toMatchObject([
      {
        content: { title: 'New booking', body: BODY },
        trigger: Platform.OS === 'android' ? { channelId } : null,
      },
    ]);
    expect(backend.noticesOf(club.manager)).toMatchObject([{ pushed: true }]);

    await settle(() => tapNotification(tray.shown[0]!));
    expectBookingDetail();
  });

  test('a tap that launches the app opens the booking', async () => {
    await launchAs(club.manager);
    await consumerBooks();
    const [notification] = tray.shown;
    screen.unmount();

    tapNotification(notification!);
    await launch();
    expectBookingDetail();
  });

  test('a push that the phone fails to raise is not acknowledged, and stays in the list', async () => {
    await launchAs(club.manager);
    tray.isBroken = true;
    await consumerBooks();

    expect(backend.noticesOf(club.manager)).toMatchObject([{ pushed: false }]);
    expect(button('Notifications, 1 unread')).toBeOnTheScreen();
  });

  test("signing out takes the user's pushes off the phone", async () => {
    await launchAs(club.manager);
    await consumerBooks();
    expect(tray.shown).toHaveLength(1);

    await signOut();
    expect(tray.shown).toEqual([]);
  });
});

describe('without permission', () => {
  beforeEach(async () => {
    tray.answer = 'denied';
    await launchAs(club.manager);
  });

  test('nothing is raised, but the list still works', async () => {
    await consumerBooks();
    expect([backend.devices, tray.shown]).toEqual([[], []]);

    await tap('Notifications, 1 unread');
    await tap(BODY);
    expectBookingDetail();
    expect(backend.noticesOf(club.manager)).toMatchObject([{ read: true, pushed: false }]);
  });

  test('the phone is not asked again', async () => {
    await returnToApp();
    await signOut();
    await signIn(consumer);
    expect(button('Book')).toBeOnTheScreen();
    expect(tray.timesAsked).toBe(1);
  });

  test("Settings shows a hint until pushes are allowed in the system's settings", async () => {
    await tap('Settings');
    expect(screen.getByText(HINT)).toBeOnTheScreen();
    await tap('Open system settings');
    expect(Linking.openSettings).toHaveBeenCalled();

    tray.permission = 'granted';
    await returnToApp();
    expect(screen.queryByText(HINT)).toBeNull();
    expect(backend.devices).toHaveLength(1);
  });
});
