import type { Page } from '@playwright/test';
import type { Club, Person } from '../club';
import { answer, button, slot } from '../screen';
import { count, read, type Write, type WriteKinds } from './write-kind';

const claimOfEleven = (holder: Person) => ({
  fill: (page: Page) => slot(page, '11:00').click(),
  sender: (page: Page) => button(page, /^Confirm/),
  stored: () => count(holder, '/bookings', ({ localStart }) => localStart === '11:00'),
});

async function cancellation(club: Club, asManager: boolean): Promise<Write> {
  const ada = await club.join('Ada');
  const { id } = await club.book(ada, '10:00');
  return {
    by: asManager ? club.manager : ada,
    at: `bookings/${id}`,
    opener: (page) => button(page, 'Cancel booking'),
    sender: (page) => answer(page, 'Cancel it'),
    done: 'Booking cancelled',
    stored: async () => (await read(ada, `/bookings/${id}`)).status === 'cancelled',
  };
}

export const BOOKING_WRITES: WriteKinds = {
  async 'book any resource'(club) {
    await club.addResource('Court 2');
    const ada = await club.join('Ada');
    return { ...claimOfEleven(ada), by: ada, at: 'book', done: /^Booked Court 1, Mon 1 Feb, 11:00/ };
  },
  async 'book for a member'({ manager, join }) {
    const ada = await join('Ada');
    const at = `book?consumerId=${(await read(ada, '/me')).id}`;
    return { ...claimOfEleven(ada), by: manager, at, done: /^Booked .*Mon 1 Feb, 11:00/ };
  },
  async 'move a booking'({ join, book }) {
    const ada = await join('Ada');
    const at = `bookings/${(await book(ada, '10:00')).id}/reschedule`;
    return { ...claimOfEleven(ada), by: ada, at, done: /^Moved to Court 1, Mon 1 Feb, 11:00/ };
  },
  'cancel a booking': (club) => cancellation(club, false),
  "cancel a member's booking": (club) => cancellation(club, true),
};
