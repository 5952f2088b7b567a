import { answer, button, checkbox, field } from '../screen';
import { ok } from '../../../server/test/support/api-client';
import type { Page } from '@playwright/test';
import { count, isGone, read, type WriteKinds } from './write-kind';

const save = (page: Page) => button(page, 'Save');
const typeName = (page: Page) => field(page, 'Name').fill('Padel');
const isPadel = ({ name }: { name: string }) => name === 'Padel';

export const SETUP_WRITES: WriteKinds = {
  'add a resource': async ({ manager }) => ({
    by: manager,
    at: 'manage/resource',
    fill: typeName,
    sender: save,
    done: 'Resource saved',
    stored: () => count(manager, '/resources', isPadel),
  }),
  'edit a resource': async ({ manager, court }) => ({
    by: manager,
    at: `manage/resource/${court.id}`,
    fill: typeName,
    sender: save,
    done: 'Resource saved',
    stored: () => count(manager, '/resources', isPadel),
  }),
  'delete a resource': async ({ manager, court }) => ({
    by: manager,
    at: `manage/resource/${court.id}`,
    opener: (page) => button(page, 'Delete resource'),
    sender: (page) => answer(page, 'Delete'),
    done: 'Resource deleted',
    stored: () => isGone(manager, `/resources/${court.id}`),
  }),
  'add a capability': async ({ manager }) => ({
    by: manager,
    at: 'manage/capability',
    fill: typeName,
    sender: save,
    done: 'Capability saved',
    stored: () => count(manager, '/capabilities', isPadel),
  }),
  'edit a capability': async ({ manager, match }) => ({
    by: manager,
    at: `manage/capability/${match.id}`,
    fill: typeName,
    sender: save,
    done: 'Capability saved',
    stored: () => count(manager, '/capabilities', isPadel),
  }),
  'delete a capability': async ({ manager, match }) => ({
    by: manager,
    at: `manage/capability/${match.id}`,
    opener: (page) => button(page, 'Delete capability'),
    sender: (page) => answer(page, 'Delete'),
    done: 'Capability deleted',
    stored: () => isGone(manager, `/capabilities/${match.id}`),
  }),
  'add a rule': async ({ manager, court }) => ({
    by: manager,
    at: `manage/resource/${court.id}/rule`,
    sender: save,
    done: 'Rule saved',
    stored: () => count(manager, `/rules?resource=${court.id}`, ({ id }) => id !== court.ruleId),
  }),
  'edit a rule': async ({ manager, court }) => ({
    by: manager,
    at: `manage/resource/${court.id}/rule/${court.ruleId}`,
    fill: (page) => checkbox(page, /^Sat/).click(),
    sender: save,
    done: 'Rule saved',
    stored: async () => (await read(manager, `/rules/${court.ruleId}`)).weekdays.includes(6),
  }),
  'delete a rule': async ({ manager, court }) => ({
    by: manager,
    at: `manage/resource/${court.id}/rule/${court.ruleId}`,
    opener: (page) => button(page, 'Delete rule'),
    sender: (page) => answer(page, 'Delete'),
    done: 'Rule deleted',
    stored: () => isGone(manager, `/rules/${court.ruleId}`),
  }),
  async 'copy availability'({ manager, court }) {
    const { id } = await ok(manager.api.post('/resources', { name: 'Court 2' }));
    return {
      by: manager,
      at: `manage/resource/${court.id}/copy`,
      fill: (page) => checkbox(page, /^Court 2/).click(),
      sender: (page) => button(page, 'Copy'),
      done: /Availability copied|Added 1 rule/,
      stored: () => count(manager, `/rules?resource=${id}`),
    };
  },
};
