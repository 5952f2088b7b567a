import { beforeEach, describe, expect, test } from '@jest/globals';
import { endpoints } from '@resource-booking/domain/contract/endpoints';
import { fireEvent, screen } from '@testing-library/react-native';
import { backend, monday, type Club, type User } from './support/backend';
import { button, choose, launchAs, letSecondsPass, option, settle, tap, type } from './support/user';

const TAKEN = 'This slot was just taken';
const NOTE = 'Note (optional)';

let club: Club, me: User, rival: User;

beforeEach(async () => {
  club = await backend.openClub();
  [me, rival] = [await club.addConsumer(), await club.addConsumer()];
});

const timesOnShow = () =>
  screen.getAllByRole('radio', { name: /^\d\d:\d\d to / }).map(({ props }) => props.accessibilityLabel);

function expectHomeWith(toast: string) {
  expect(screen.getByText(toast)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'My bookings' })).toBeOnTheScreen();
}

async function chooseMondayAtTen() {
  await launchAs(me);
  await tap('Book');
  await choose('10:00 to 11:00');
}

describe('booking', () => {
  test('takes three taps when there is one resource and one capability', async () => {
    await launchAs(me);
    expect(screen.getByText('You have no bookings yet')).toBeOnTheScreen();

    await tap('Book');
    expect(option('Mon 1 Feb, 3 free')).toBeChecked();
    expect(timesOnShow()).toEqual(['09:00 to 10:00', '10:00 to 11:00', '11:00 to 12:00']);
    expect(button('Confirm')).toBeDisabled();
    await choose('10:00 to 11:00');
    await tap('Confirm');

    expectHomeWith('Booked Court 1, Mon 1 Feb, 10:00–11:00');
    expect(button('10:00–11:00')).toBeOnTheScreen();
    expect(backend.bookings).toMatchObject([{ startsAt: monday('10:00'), consumer: { id: me.id } }]);
  });

  test('goes by resource, capability, date and time when there are several', async () => {
    const lesson = await club.addCapability({ name: 'Lesson', durationMin: 30, startMinute: null });
    const court = await club.addCourt('Court 2', {
      capabilityIds: [club.match.id, lesson.id],
      weekdays: [4, 5],
      dayStart: '14:00',
      dayEnd: '15:00',
    });
    await launchAs(me);
    await tap('Book');
    expect(option('Any')).toBeChecked();

    await choose('Court 2');
    await choose(/^Lesson/);
    await choose('Sat 30 Jan, nothing free');
    expect(screen.getByText('No free times this day')).toBeOnTheScreen();
    await choose('Fri 29 Jan, 2 free');
    await choose('14:30 to 15:00');
    await tap('Note');
    await type(NOTE, 'Backhand');
    await tap('Confirm');

    expectHomeWith('Booked Court 2, Fri 29 Jan, 14:30–15:00');
    expect(backend.bookings).toMatchObject([
      {
        resource: { id: court.id },
        capability: { id: lesson.id },
        startsAt: '2027-01-29T14:30:00.000Z',
        note: 'Backhand',
      },
    ]);
  });

  test('sends one request for a double tap', async () => {
    await chooseMondayAtTen();
    const confirm = button('Confirm');
    await settle(() => [confirm, confirm].forEach((tapped) => fireEvent.press(tapped)));

    expect(backend.requestsTo(endpoints.createBooking)).toHaveLength(1);
    expectHomeWith('Booked Court 1, Mon 1 Feb, 10:00–11:00');
  });
});

describe('a slot that someone else takes first', () => {
  test('is refused with a 409, which refreshes the times and keeps the day and the note', async () => {
    backend.deliversLiveEvents = false;
    await launchAs(me);
    await tap('Book');
    await choose(/^Tue 2 Feb/);
    await choose('10:00 to 11:00');
    await tap('Note');
    await type(NOTE, 'Doubles');
    await club.book(rival, '2027-02-02T10:00:00Z');
    await tap('Confirm');

    expect(screen.getByRole('alert', { name: TAKEN })).toBeOnTheScreen();
    expect(option('Tue 2 Feb, 2 free')).toBeChecked();
    expect(timesOnShow()).toEqual(['09:00 to 10:00', '11:00 to 12:00']);
    expect(screen.getByLabelText(NOTE)).toHaveDisplayValue('Doubles');
    expect(button('Confirm')).toBeDisabled();

    await choose('11:00 to 12:00');
    await tap('Confirm');
    expect(backend.bookings).toMatchObject([
      { localStart: '10:00', consumer: { id: rival.id } },
      { localStart: '11:00', consumer: { id: me.id }, localDate: '2027-02-02', note: 'Doubles' },
    ]);
  });

  test('goes before Confirm when the live event arrives', async () => {
    await chooseMondayAtTen();
    await settle(() => club.book(rival, monday('10:00')));

    expect(screen.getByRole('alert', { name: TAKEN })).toBeOnTheScreen();
    expect(timesOnShow()).toEqual(['09:00 to 10:00', '11:00 to 12:00']);
    expect(button('Confirm')).toBeDisabled();
  });
});

describe('a lost reply is settled, and ends in one booking', () => {
  function expectOneBooking() {
    expectHomeWith('Booked Court 1, Mon 1 Feb, 10:00–11:00');
    expect(backend.bookings).toHaveLength(1);
    expect(backend.noticesOf(club.manager)).toHaveLength(1);
  }

  test('when the connection broke, once the server answers again', async () => {
    await chooseMondayAtTen();
    backend.deliversLiveEvents = false;
    backend.loseNextReply(endpoints.createBooking, 'dropped');
    await tap('Confirm');
    await letSecondsPass(3);
    expectOneBooking();
  });

  test("after a timeout, though the booking's own live event came first", async () => {
    await chooseMondayAtTen();
    backend.loseNextReply(endpoints.createBooking, 'silent');
    await tap('Confirm');
    expect(timesOnShow()).not.toContain('10:00 to 11:00');
    expect(screen.queryByText(TAKEN)).toBeNull();
    expect(button('Confirm')).toBeBusy();

    await letSecondsPass(18);
    expectOneBooking();
  });
});

test('a settled booking that can no longer be read is not called booked', async () => {
  await chooseMondayAtTen();
  backend.loseNextReply(endpoints.createBooking, 'silent');
  await tap('Confirm');
  backend.server.records.clubs[0]!.bookings.length = 0;
  await letSecondsPass(18);
  expect(screen.getByText(/10:00–11:00 went through, but no longer stands/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Booked/)).toBeNull();
});

test('Reschedule keeps the held slot until a new one is confirmed', async () => {
  const { body: held } = await club.book(me, monday('10:00'));
  backend.deliversLiveEvents = false;
  await launchAs(me);
  await tap('10:00–11:00');
  await tap('Reschedule');
  expect(option('10:00 to 11:00, held now')).toBeDisabled();

  await choose('11:00 to 12:00');
  await club.book(rival, monday('11:00'));
  await tap('Confirm');
  expect(screen.getByRole('alert', { name: TAKEN })).toBeOnTheScreen();
  expect(timesOnShow()).toEqual(['09:00 to 10:00', '10:00 to 11:00, held now']);
  expect(backend.bookings[0]).toMatchObject(held);

  await choose('09:00 to 10:00');
  await tap('Confirm');
  expectHomeWith('Moved to Court 1, Mon 1 Feb, 09:00–10:00');
  expect(backend.bookings).toMatchObject([{ id: held.id, localStart: '09:00' }, { localStart: '11:00' }]);
});
