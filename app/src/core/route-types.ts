import type { NavigatorScreenParams } from '@react-navigation/native';

export type GuestRoutes = {
  Welcome: undefined;
  Register: undefined;
  SignIn: undefined;
  ForgotPassword: undefined;
};

export type JoiningRoutes = {
  RoleChoice: undefined;
  OrgCreate: undefined;
  PublicOrganisations: undefined;
};

/** The screens that both roles have. */
export type MemberRoutes = {
  BookingDetail: { id: string };
  Reschedule: { id: string };
  Notifications: undefined;
  Settings: undefined;
};

export type ConsumerRoutes = MemberRoutes & {
  MyBookings: { when?: 'upcoming' | 'past' } | undefined;
  Book: undefined;
};

export type ManagerTabRoutes = {
  Bookings: { date?: string; resource?: string } | undefined;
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
};

export type RootRoutes = {
  Guest: NavigatorScreenParams<GuestRoutes> | undefined;
  Joining: NavigatorScreenParams<JoiningRoutes> | undefined;
  Manager: NavigatorScreenParams<ManagerRoutes> | undefined;
  Consumer: NavigatorScreenParams<ConsumerRoutes> | undefined;
  VerifyEmail: { token?: string } | undefined;
  ResetPassword: { token?: string } | undefined;
};
