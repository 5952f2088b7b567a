import type { NavigatorScreenParams } from '@react-navigation/native';

export type GuestRoutes = {
  Welcome: undefined;
  Register: undefined;
  SignIn: { email?: string } | undefined;
  ForgotPassword: { email?: string } | undefined;
};

export type JoiningRoutes = {
  RoleChoice: undefined;
  OrgCreate: undefined;
  PublicOrganisations: undefined;
};

/** What the Book flow opens on. `start` is a local time, and a manager books for `consumerId`. */
export type BookStart = {
  consumerId?: string;
  resourceId?: string;
  capabilityId?: string;
  date?: string;
  start?: string;
};

/** The screens that both roles have. */
export type MemberRoutes = {
  Book: BookStart | undefined;
  BookingDetail: { id: string };
  Reschedule: { id: string };
  Notifications: undefined;
  Settings: undefined;
};

export type ConsumerRoutes = MemberRoutes & {
  MyBookings: { when?: 'upcoming' | 'past' } | undefined;
};

export type ManagerTabRoutes = {
  Bookings: { date?: string; resource?: string; view?: 'list' | 'grid' } | undefined;
  Resources: undefined;
  Capabilities: undefined;
  Organisation: undefined;
};

export type ManagerRoutes = MemberRoutes & {
  ManagerHome: NavigatorScreenParams<ManagerTabRoutes> | undefined;
  ResourceEdit: { id?: string } | undefined;
  CapabilityEdit: { id?: string } | undefined;
  Availability: { resourceId: string };
  RuleEdit: { resourceId: string; id?: string };
  CopyHours: { resourceId: string };
  Closures: { resourceId?: string } | undefined;
  ClosureEdit: { id?: string; resourceId?: string } | undefined;
  /** Upcoming bookings of a capability or resource, or only those that lie outside its hours. */
  UpcomingBookings: { capability?: string; resource?: string; outsideHours?: 'true' };
  Members: undefined;
  Member: { id: string };
};

export type RootRoutes = {
  Guest: NavigatorScreenParams<GuestRoutes> | undefined;
  Joining: NavigatorScreenParams<JoiningRoutes> | undefined;
  Manager: NavigatorScreenParams<ManagerRoutes> | undefined;
  Consumer: NavigatorScreenParams<ConsumerRoutes> | undefined;
  Invitation: { code?: string } | undefined;
  VerifyEmail: { token?: string } | undefined;
  ResetPassword: { token?: string } | undefined;
};
