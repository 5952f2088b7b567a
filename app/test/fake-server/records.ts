import type { Role } from '@resource-booking/domain/contract/accounts.contract';
import type { Rule } from '@resource-booking/domain/contract/availability.contract';
import type { Booking } from '@resource-booking/domain/contract/bookings.contract';
import type { Capability, Resource } from '@resource-booking/domain/contract/catalogue.contract';
import type { Page } from '@resource-booking/domain/contract/endpoint';
import type { ServerEvents } from '@resource-booking/domain/contract/live.contract';
import type { BookingNotice } from '@resource-booking/domain/contract/notifications.contract';
import type { Organisation } from '@resource-booking/domain/contract/organisations.contract';
import { notFound } from '@resource-booking/domain/refusal';
import type { Settled } from '@resource-booking/domain/contract/writes.contract';

export interface Club extends Organisation {
  capabilities: Capability[];
  resources: Pick<Resource, 'id' | 'name'>[];
  rules: Rule[];
  bookings: Booking[];
}

export interface Account {
  id: string;
  email: string;
  password: string;
  displayName: string;
  role: Role | null;
  club: Club | null;
  /** Newest first. */
  notices: (BookingNotice & { pushed: boolean })[];
  /** What became of each idempotency key. */
  writes: Map<string, Settled & { request?: string }>;
}

export type Member = Account & { role: Role; club: Club };

/** One bearer token, with the device and the live connection that use it. */
export interface Session {
  account: Account;
  device?: { token: string; platform: string };
  live?: ServerEvents;
}

export interface Records {
  accounts: Account[];
  clubs: Club[];
  sessions: Map<string, Session>;
}

export function byId<Item extends { id: string }>(items: readonly Item[], id: string, what: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw notFound(what);
  return item;
}

export function added<Item>(items: Item[], item: Item): Item {
  items.push(item);
  return item;
}

/** The fake gives every list as one page. */
export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, next: null });
