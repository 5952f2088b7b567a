import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { backend } from './support/backend';
import { confirmPicker, dismissPicker, pick, pickerShows, turnPicker } from './support/picker';
import { button, choose, launchAs, letSecondsPass, press, settle, tap } from './support/user';

async function openNewRule() {
  const club = await backend.openClub();
  await launchAs(club.manager);
  await press(screen.getByRole('tab', { name: 'Resources' }));
  await tap(/^Court 1/);
  await tap('Availability');
  await tap('Add rule');
}

async function savedRule() {
  await tap('Save');
  expect(screen.getByText('Rule saved')).toBeOnTheScreen();
  return backend.rules.at(-1);
}

// Los Angeles skips 02:30 on 14 March 2027. Kiritimati is a day ahead of UTC from 10:00.
test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'the times and dates saved are those picked, on a phone in %s',
  async (zone) => {
    setPhoneZone(zone);
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
    await openNewRule();

    await tap('Start: 09:00');
    expect(pickerShows().time).toBe('09:00');
    await turnPicker({ time: '02:30' });
    await confirmPicker();
    await pick('End', { time: '23:45' });
    await choose('One-off');
    await tap('First date: Wed 27 Jan 2027');
    expect(pickerShows().date).toBe('2027-01-27');
    await turnPicker({ date: '2027-03-14' });
    await confirmPicker();
    expect(button('Last date: Sun 14 Mar 2027')).toBeOnTheScreen();
    await pick('Last date', { date: '2027-12-31' });

    expect(await savedRule()).toMatchObject({
      kind: 'one_off',
      dayStart: '02:30',
      dayEnd: '23:45',
      validFrom: '2027-03-14',
      validTo: '2027-12-31',
    });
  },
);

test('"Until midnight" saves 24:00, which no picker can give, and previews the last hour', async () => {
  await openNewRule();
  await pick('Start', { time: '22:00' });
  await settle(() => fireEvent(screen.getByLabelText('Until midnight'), 'valueChange', true));

  expect(button('End: 24:00')).toBeDisabled();
  expect(screen.getByText('Match: 22:00, 23:00')).toBeOnTheScreen();
  expect(await savedRule()).toMatchObject({ dayStart: '22:00', dayEnd: '24:00' });
});

test('a dismissed picker changes nothing, and opens again', async () => {
  await openNewRule();
  await tap('End: 17:00');
  await dismissPicker();
  await tap('End: 17:00');
  expect(pickerShows().time).toBe('17:00');
});

test('an open picker keeps what it was turned to while the screen behind it redraws', async () => {
  await openNewRule();
  await tap('Set a first date');
  await tap(/^First date: /);
  await turnPicker({ date: '2027-06-01' });
  await letSecondsPass(60);
  await confirmPicker();

  expect(await savedRule()).toMatchObject({ validFrom: '2027-06-01', validTo: null });
});
