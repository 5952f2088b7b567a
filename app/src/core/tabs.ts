import { takeOverWrites } from './writes';

/** A phone runs the app once, so whatever sent a stored write is gone. */
export const joinOtherTabs = (): void => takeOverWrites(0);
