import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { backend, monday } from './support/backend';
import { button, choose, launchAs, tap } from './support/user';

test("the grid draws on a phone's own scroll views, and opens a booking", async () => {
  const club = await backend.openClub();
  await club.book(await club.addConsumer('ada@example.com'), monday('10:00'));
  await launchAs(club.manager);
  await choose('Grid');
  await choose('Mon 1 Feb');
  expect(button('Court 1, 09:00–10:00, Free. Book for a member')).toBeEnabled();
  await tap('Court 1, 10:00–11:00, ada, Match');
  expect(screen.getByRole('heading', { name: 'Booking' })).toBeOnTheScreen();
});
