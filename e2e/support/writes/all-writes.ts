import { ACCOUNT_WRITES } from './account-writes';
import { BOOKING_WRITES } from './booking-writes';
import { CLOSURE_WRITES } from './closure-writes';
import { ORGANISATION_WRITES } from './organisation-writes';
import { SETUP_WRITES } from './setup-writes';
import type { WriteKinds } from './write-kind';

export const ALL_WRITES: WriteKinds = {
  ...BOOKING_WRITES,
  ...SETUP_WRITES,
  ...CLOSURE_WRITES,
  ...ORGANISATION_WRITES,
  ...ACCOUNT_WRITES,
};
