import { ok } from '../../../server/test/support/api-client';
import { answer, button, field, radio, toggle } from '../screen';
import { count, read, type WriteKinds } from './write-kind';

const at = 'manage/organisation';

export const ORGANISATION_WRITES: WriteKinds = {
  'rename the organisation': async ({ manager }) => ({
    by: manager,
    at,
    fill: (page) =>
      button(page, 'Edit name')
        .click()
        .then(() => field(page, 'Name').fill('Padel Club')),
    sender: (page) => answer(page, 'Save'),
    done: 'Name saved',
    stored: async () => (await read(manager, '/orgs')).name === 'Padel Club',
  }),
  'make it public': async ({ manager }) => ({
    by: manager,
    at,
    sender: (page) => toggle(page, 'Public'),
    done: 'The organisation is public',
    stored: async () => (await read(manager, '/orgs')).isPublic,
  }),
  'change the time zone': async ({ manager }) => ({
    by: manager,
    at,
    fill: (page) =>
      button(page, /^Time zone/)
        .click()
        .then(() => field(page, 'Search: Time zone').fill('Lisbon')),
    opener: (page) => button(page, /^Europe\/Lisbon/),
    sender: (page) => answer(page, 'Change'),
    done: 'Time zone changed',
    stored: async () => (await read(manager, '/orgs')).timeZone === 'Europe/Lisbon',
  }),
  'regenerate the code': async ({ manager, code }) => ({
    by: manager,
    at,
    opener: (page) => button(page, 'Regenerate code'),
    sender: (page) => answer(page, 'Regenerate'),
    done: 'New code ready',
    stored: async () => (await read(manager, '/orgs')).code !== code,
  }),
  async 'confirm a manager'({ manager, join }) {
    await join('Noor', 'manager');
    await join('Omar', 'manager');
    return {
      by: manager,
      at,
      opener: (page) => button(page, 'Confirm Noor'),
      sender: (page) => answer(page, 'Make manager'),
      done: 'Noor is now a manager',
      stored: async () => 2 - (await count(manager, '/orgs/managers', ({ waiting }) => waiting)),
    };
  },
  async 'decline a manager'({ manager, join }) {
    await join('Noor', 'manager');
    await join('Omar', 'manager');
    return {
      by: manager,
      at,
      opener: (page) => button(page, 'Decline Noor'),
      sender: (page) => answer(page, 'Decline'),
      done: 'Noor was declined',
      stored: async () => 3 - (await count(manager, '/orgs/managers')),
    };
  },
  async 'remove a member'({ manager, join }) {
    const { id } = await read(await join('Ada'), '/me');
    return {
      by: manager,
      at: `manage/members/${id}`,
      opener: (page) => button(page, 'Remove'),
      sender: (page) => answer(page, 'Remove'),
      done: 'Ada was removed',
      stored: () => count(manager, '/orgs/members?removed=true'),
    };
  },
  async 'allow a member again'({ manager, join }) {
    for (const name of ['Ada', 'Ben'])
      await ok(manager.api.delete(`/orgs/members/${(await read(await join(name), '/me')).id}`));
    return {
      by: manager,
      at: 'manage/members',
      fill: (page) => radio(page, 'Removed').click(),
      opener: (page) => button(page, /^Allow again/).first(),
      sender: (page) => answer(page, 'Allow'),
      done: /can join again/,
      stored: async () => 2 - (await count(manager, '/orgs/members?removed=true')),
    };
  },
};
