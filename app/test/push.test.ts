import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notificationEndpoints } from '@resource-booking/domain/contract/notifications.contract';
import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { useOutbox } from '@/core/outbox';
import { useAccount } from '@/store/account.store';
import { useReach } from '@/store/reach.store';
import '../index';
import { backend, monday, type Club, type User } from './support/backend';
import { runBackgroundTasks } from './support/fake-background-tasks';
import { tapNotification, tray } from './support/fake-notifications';
import { button, launch, launchAs, letSecondsPass, returnToApp, settle, signIn, tap } from './support/user';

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

async function checkInBackground() {
  const results = runBackgroundTasks();
  await settle();
  return results;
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

  test('a push is raised once and acknowledged, and a tap on it opens the booking and reads it', async () => {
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
    expect(backend.noticesOf(club.manager)).toMatchObject([{ read: true }]);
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

  test('a failed question is put again, and a failed registration is shown and repeated', async () => {
    tray.isBroken = true;
    await launchAs(club.manager);
    await tap('Settings');
    tray.isBroken = false;
    const answerApp = backend.answerApp.bind(backend);
    const fault = jest
      .spyOn(backend, 'answerApp')
      .mockImplementation((request) =>
        request.url.endsWith(notificationEndpoints.registerDevice.path)
          ? { status: 500 }
          : answerApp(request),
      );
    await returnToApp();
    expect(tray.timesAsked).toBe(1);
    expect(screen.getByText(/^Push notifications are not set up yet/)).toBeOnTheScreen();

    fault.mockRestore();
    await letSecondsPass(15);
    expect(backend.devices).toHaveLength(1);
    expect(screen.queryByText(/^Push notifications/)).toBeNull();
  });

  test('in Expo Go, with no channel and no background tasks, it asks and raises all the same', async () => {
    tray.isExpoGo = true;
    await launchAs(club.manager);
    await consumerBooks();
    expect(tray.shown).toMatchObject([{ content: { body: BODY }, trigger: null }]);
    expect(tray.tasks.size).toBe(0);
  });

  test("signing out takes the user's pushes off the phone, and ends the checks", async () => {
    await launchAs(club.manager);
    await consumerBooks();
    expect(tray.shown).toHaveLength(1);

    await signOut();
    expect(tray.shown).toEqual([]);
    await checkInBackground();
    expect(tray.tasks.size).toBe(0);
  });
});

test("a manager's reason shows in the list, and not in the push", async () => {
  const { body: booking } = await club.book(consumer, monday('10:00'));
  await launchAs(consumer);
  await settle(() => club.manager.request('DELETE', `/bookings/${booking.id}`, { reason: 'Torn net' }));
  expect(tray.shown).toMatchObject([{ content: { title: 'Booking cancelled', body: BODY } }]);
  await tap('Notifications, 1 unread');
  expect(screen.getByText('Reason: Torn net')).toBeOnTheScreen();
});

describe('the background check', () => {
  const shownTimes = () => tray.shown.map(({ content }) => content.body?.slice(-11, -6));

  test('raises each unread notification once, also beside live pushes', async () => {
    await club.book(consumer, monday('09:00'));
    await letSecondsPass(60);
    await launchAs(club.manager);
    expect([...tray.tasks.values()]).toEqual([15]);

    backend.deliversLiveEvents = false;
    await club.book(consumer, monday('10:00'));
    backend.deliversLiveEvents = true;
    await club.book(consumer, monday('11:00'));
    await checkInBackground();
    await checkInBackground();
    // The booking from before the sign-in is only in the list.
    expect(shownTimes().sort()).toEqual(['10:00', '11:00']);
  });

  test('works in an app that the system started for it, and tries again after a failure', async () => {
    await launchAs(club.manager);
    screen.unmount();
    await club.book(consumer, monday('09:00'));
    await club.book(consumer, monday('10:00'));
    await club.book(consumer, monday('11:00'));
    backend.noticesOf(club.manager)[1]!.read = true;
    // A new process has only what is stored.
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    await settle(() => useAccount.setState(useAccount.getInitialState()));
    await AsyncStorage.multiSet(stored as [string, string][]);
    jest.spyOn(useAccount.persist, 'hasHydrated').mockReturnValueOnce(false);

    tray.isBroken = true;
    expect(await checkInBackground()).toEqual([2]);
    tray.isBroken = false;
    expect(await checkInBackground()).toEqual([1]);
    expect(shownTimes()).toEqual(['09:00', '11:00']);
  });
});

describe('without permission', () => {
  beforeEach(async () => {
    tray.answer = 'denied';
    await launchAs(club.manager);
  });

  test('nothing is raised, but the list works, and a mark made offline arrives', async () => {
    await consumerBooks();
    expect([backend.devices, tray.shown]).toEqual([[], []]);

    await tap('Notifications, 1 unread');
    await settle(() => useReach.setState({ hasNetwork: false }));
    await tap(BODY);
    await tap('Back');
    expect(screen.queryByLabelText('Unread')).toBeNull();
    expect(useOutbox.getState().waiting).toHaveLength(1);

    await settle(() => useReach.setState({ hasNetwork: true }));
    expect(screen.queryByLabelText('Unread')).toBeNull();
    expect(backend.noticesOf(club.manager)).toMatchObject([{ read: true, pushed: false }]);
  });

  test('each user of the phone is asked once', async () => {
    await returnToApp();
    expect(tray.timesAsked).toBe(1);
    await signOut();
    await signIn(consumer);
    expect(button('Book')).toBeOnTheScreen();
    expect(tray.timesAsked).toBe(2);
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
