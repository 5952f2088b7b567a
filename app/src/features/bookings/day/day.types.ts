import type { Booking } from '@resource-booking/domain/contract/bookings.contract';
import type { Resource } from '@resource-booking/domain/contract/catalogue.contract';
import type { ReactNode } from 'react';
import type { EmptyStateProps } from '@/components/feedback/empty-state';
import type { Fetched } from '@/components/feedback/loaded';

/** What the list and the grid are both given. */
export interface DayViewProps {
  date: string;
  /** The filter, if one is set. */
  resource: Resource | undefined;
  /** Already filtered. */
  bookings: Fetched<Booking[]>;
  header: ReactNode;
  /** Takes the place of either view while the organisation has no resource. */
  firstStep: EmptyStateProps | undefined;
}
