import { ok } from '../../../server/test/support/api-client';
import { MONDAY, type Club } from '../club';
import { answer, button, field } from '../screen';
import { count, isGone, type WriteKinds } from './write-kind';

const addClosure = ({ manager }: Club) =>
  ok(
    manager.api.post('/closures', {
      resourceIds: null,
      validFrom: MONDAY,
      validTo: MONDAY,
      reason: 'Holiday',
    }),
  );

const repairs = ({ manager }: Club) => count(manager, '/closures', ({ reason }) => reason === 'Repair');

export const CLOSURE_WRITES: WriteKinds = {
  async 'close a resource and cancel its bookings'(club) {
    await club.book(await club.join('Ada'), '10:00');
    return {
      by: club.manager,
      at: `manage/closure?resourceId=${club.court.id}`,
      async fill(page) {
        await field(page, 'Reason').fill('Repair');
        await page.getByLabel('Last date', { exact: true }).fill(MONDAY);
      },
      opener: (page) => button(page, /1 booking/),
      sender: (page) => answer(page, 'Cancel 1 booking'),
      done: 'Closure saved',
      stored: () => repairs(club),
    };
  },
  'edit a closure': async (club) => ({
    by: club.manager,
    at: `manage/closure/${(await addClosure(club)).id}`,
    fill: (page) => field(page, 'Reason').fill('Repair'),
    sender: (page) => button(page, 'Save'),
    done: 'Closure saved',
    stored: () => repairs(club),
  }),
  async 'delete a closure'(club) {
    const { id } = await addClosure(club);
    return {
      by: club.manager,
      at: `manage/closure/${id}`,
      opener: (page) => button(page, 'Delete closure'),
      sender: (page) => answer(page, 'Delete'),
      done: 'Closure deleted',
      stored: () => isGone(club.manager, `/closures/${id}`),
    };
  },
};
