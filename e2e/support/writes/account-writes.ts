import { randomUUID } from 'node:crypto';
import { ok } from '../../../server/test/support/api-client';
import { register, type Person } from '../club';
import { answer, button, field, radio, toggle } from '../screen';
import { read, type WriteKinds } from './write-kind';

const UNCONFIRMED_DELETION = 'You were signed out before the server confirmed the deletion';

const isMember = async (person: Person) => (await read(person, '/me')).role !== null;
const isDeleted = async (person: Person) => (await person.api.get('/me')).status === 401;

export const ACCOUNT_WRITES: WriteKinds = {
  async 'create an organisation'(_, site) {
    const ada = await register(site, 'Ada');
    return {
      by: ada,
      at: 'join/new',
      fill: (page) => field(page, 'Organisation name').fill('Padel Club'),
      sender: (page) => button(page, 'Create'),
      done: /Organisation created|Hand out/,
      stored: () => isMember(ada),
    };
  },
  async 'join with the code'({ code }, site) {
    const ada = await register(site, 'Ada');
    return {
      by: ada,
      at: 'join',
      fill: (page) =>
        radio(page, 'Consumer')
          .click()
          .then(() => field(page, 'Organisation code').fill(code)),
      sender: (page) => button(page, 'Join'),
      done: /You have joined|My bookings/,
      stored: () => isMember(ada),
    };
  },
  async 'join a public organisation'({ manager }, site) {
    const name = `Club ${randomUUID().slice(0, 8)}`;
    await ok(manager.api.patch('/orgs', { name, isPublic: true }));
    const ada = await register(site, 'Ada');
    return {
      by: ada,
      at: 'join/public',
      opener: (page) => button(page, new RegExp(name)),
      sender: (page) => answer(page, 'Join'),
      done: /You have joined|My bookings/,
      stored: () => isMember(ada),
    };
  },
  async 'withdraw as a manager'({ join }) {
    const noor = await join('Noor', 'manager');
    return {
      by: noor,
      at: 'join',
      sender: (page) => button(page, 'Withdraw'),
      done: /You are no longer waiting|Request withdrawn/,
      stored: async () => (await read(noor, '/me')).waitingFor === null,
    };
  },
  async 'change the display name'({ manager }) {
    return {
      by: manager,
      at: 'settings',
      fill: (page) =>
        button(page, /^Display name/)
          .click()
          .then(() => field(page, 'Name').fill('May')),
      sender: (page) => answer(page, 'Save'),
      done: 'Name saved',
      stored: async () => (await read(manager, '/me')).displayName === 'May',
    };
  },
  async 'turn emails off'({ join }) {
    const ada = await join('Ada');
    return {
      by: ada,
      at: 'settings',
      sender: (page) => toggle(page, 'Email me about changes'),
      done: 'Emails turned off',
      stored: async () => !(await read(ada, '/me')).actionEmails,
    };
  },
  async 'resend the verification'({ join }, site) {
    const ada = await join('Ada');
    return {
      by: ada,
      at: 'settings',
      sender: (page) => button(page, 'Resend'),
      done: 'A new link is on its way',
      stored: async () => site.mailedLinks(ada.email, 'verify').length - 1,
    };
  },
  async 'mark all as read'({ manager, join, book }) {
    await book(await join('Ada'), '10:00');
    return {
      by: manager,
      at: 'notifications',
      sender: (page) => button(page, 'Mark all as read'),
      done: 'All marked as read',
      stored: async () => (await read(manager, '/notifications')).unread === 0,
    };
  },
  async 'leave the organisation'({ join }) {
    const ada = await join('Ada');
    return {
      by: ada,
      at: 'settings',
      opener: (page) => button(page, 'Leave organisation'),
      sender: (page) => answer(page, 'Leave'),
      done: 'You left Court Club',
      stored: async () => !(await isMember(ada)),
    };
  },
  async 'delete the account'({ join }) {
    const ada = await join('Ada');
    return {
      by: ada,
      at: 'settings',
      opener: (page) => button(page, 'Delete account'),
      sender: (page) => answer(page, 'Delete'),
      done: UNCONFIRMED_DELETION,
      stored: () => isDeleted(ada),
    };
  },
  'delete the account and its organisation': async ({ manager }) => ({
    by: manager,
    at: 'settings',
    async fill(page) {
      await button(page, 'Delete account').click();
      await answer(page, 'Delete').click();
      await toggle(page, /^I understand/).click();
    },
    sender: (page) => answer(page, 'Delete both'),
    done: UNCONFIRMED_DELETION,
    stored: () => isDeleted(manager),
  }),
};
