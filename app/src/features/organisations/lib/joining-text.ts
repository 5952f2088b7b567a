import { WEB_PATHS } from '@resource-booking/domain/web-paths';
import { SERVER_ADDRESS } from '@/core/server-address';

export const invitationText = (name: string, code: string): string =>
  `Join ${name} on Resource Booking with the code ${code}: ${SERVER_ADDRESS}${WEB_PATHS.invitation}?code=${code}`;

export const MANAGERS_SEE = 'Its managers will see your name and email.';

export const NAMESAKE_WARNING =
  'Another public organisation has this name, so people cannot tell the two apart in the list. Add your town to the name, or hand out the code.';

export const NAMESAKE_ADVICE = 'Several have this name. To be sure of yours, ask its manager for the code.';

export const JOINING = { doing: 'Joining', done: 'You have joined' };
