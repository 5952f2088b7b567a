import { beforeEach, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { backend } from './support/backend';
import { button, choose, launchAs, option, pressAndroidBack, tap, type } from './support/user';

const home = () => screen.queryByRole('heading', { name: 'My bookings' });

beforeEach(async () => {
  const club = await backend.openClub();
  await launchAs(await club.addConsumer());
  await tap('Book');
  await choose('10:00 to 11:00');
});

test('lets go of the chosen slot first, and leaves Book second', async () => {
  await pressAndroidBack();
  expect(option('10:00 to 11:00')).not.toBeChecked();
  expect(button('Confirm')).toBeDisabled();
  expect(home()).toBeNull();

  await pressAndroidBack();
  expect(home()).toBeOnTheScreen();
  expect(backend.bookings).toEqual([]);
});

test('asks before a typed note is lost', async () => {
  await tap('Note');
  await type('Note (optional)', 'Doubles');
  await pressAndroidBack();
  await pressAndroidBack();
  await tap('Keep editing');
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Doubles');

  await pressAndroidBack();
  await tap('Discard');
  expect(home()).toBeOnTheScreen();
});
