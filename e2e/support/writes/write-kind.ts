import type { Locator, Page } from '@playwright/test';
import { allPages, ok } from '../../../server/test/support/api-client';
import type { Club, Person } from '../club';
import type { Site } from '../site';

/** One write, ready to be made through the screens. */
export interface Write {
  by: Person;
  at: string;
  /** Fills in the form, or otherwise gets to the controls below. */
  fill?: (page: Page) => Promise<unknown>;
  /** Opens the question that comes first. */
  opener?: (page: Page) => Locator;
  sender: (page: Page) => Locator;
  /** What the screen says once it has happened. */
  done: string | RegExp;
  /** How many times the server holds its effect. */
  stored: () => Promise<number | boolean>;
}

export type WriteKinds = Record<string, (club: Club, site: Site) => Promise<Write>>;

export const read = (person: Person, path: string) => ok(person.api.get(path));

export const count = async (person: Person, path: string, matches: (item: any) => boolean = () => true) =>
  (await allPages(person.api, path)).filter(matches).length;

export const isGone = async (person: Person, path: string) => (await person.api.get(path)).status === 404;
