import { randomUUID } from 'node:crypto';
import type { Me, SignedIn } from '@resource-booking/domain/contract/accounts.contract';
import { endpoints } from '@resource-booking/domain/contract/endpoints';
import { Refusal } from '@resource-booking/domain/refusal';
import { added, type Account, type Records } from './records';
import { route } from './router';

export const meOf = (account: Account): Me => ({
  ...account,
  organisation: account.club,
  emailVerified: true,
  waitingFor: null,
  notice: null,
  actionEmails: true,
  emailHintSeen: false,
});

function signIn({ sessions }: Records, account: Account): SignedIn {
  const token = randomUUID();
  sessions.set(token, { account });
  return { token, me: meOf(account) };
}

export const accountRoutes = [
  route(endpoints.register, ({ records, body }) => {
    const account = added(records.accounts, {
      ...body,
      id: randomUUID(),
      displayName: body.email.replace(/@.*/, ''),
      role: null,
      club: null,
      notices: [],
      writes: new Map(),
    });
    return signIn(records, account);
  }),
  route(endpoints.signIn, ({ records, body }) => {
    const account = records.accounts.find(({ email }) => email === body.email);
    if (account?.password !== body.password) {
      throw new Refusal(401, 'wrong_credentials', 'The email or the password is wrong.');
    }
    return signIn(records, account);
  }),
  route(endpoints.readMailService, () => ({ sends: true })),
  route(endpoints.signOut, ({ records, token }) => void records.sessions.delete(token)),
  route(endpoints.readMe, ({ caller }) => meOf(caller)),
];
