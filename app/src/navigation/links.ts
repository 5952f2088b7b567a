import type { LinkingOptions, PathConfigMap } from '@react-navigation/native';
import { WEB_PATHS } from '@resource-booking/domain/web-paths';
import { createURL } from 'expo-linking';
import type { RootRoutes } from '@/core/route-types';
import type { Stage } from '@/store/account.store';

const MEMBER_PATHS = {
  Book: 'book',
  BookingDetail: 'bookings/:id',
  Reschedule: 'bookings/:id/reschedule',
  Notifications: 'notifications',
  Settings: 'settings',
};

const STAGE_PATHS: Pick<PathConfigMap<RootRoutes>, Stage> = {
  Guest: {
    initialRouteName: 'Welcome',
    screens: { Welcome: 'welcome', Register: 'register', SignIn: 'sign-in', ForgotPassword: 'forgot' },
  },
  Joining: {
    initialRouteName: 'RoleChoice',
    screens: { RoleChoice: 'join', OrgCreate: 'join/new', PublicOrganisations: 'join/public' },
  },
  Consumer: {
    initialRouteName: 'MyBookings',
    screens: { MyBookings: 'my-bookings', ...MEMBER_PATHS },
  },
  Manager: {
    initialRouteName: 'ManagerHome',
    screens: {
      ManagerHome: {
        path: 'manage',
        screens: {
          Bookings: 'bookings',
          Resources: 'resources',
          Capabilities: 'capabilities',
          Organisation: 'organisation',
        },
      },
      ResourceEdit: 'manage/resource/:id?',
      CapabilityEdit: 'manage/capability/:id?',
      Availability: 'manage/resource/:resourceId/availability',
      RuleEdit: 'manage/resource/:resourceId/rule/:id?',
      CopyHours: 'manage/resource/:resourceId/copy',
      Closures: 'manage/closures',
      ClosureEdit: 'manage/closure/:id?',
      UpcomingBookings: 'manage/upcoming',
      Members: 'manage/members',
      Member: 'manage/members/:id',
      ...MEMBER_PATHS,
    },
  },
};

const underBase = (path: string): string => path.slice(WEB_PATHS.base.length + 1);

/** Only this stage's addresses are known, so any other lands on the user's own first screen. */
export const linksFor = (stage: Stage): LinkingOptions<RootRoutes> => ({
  prefixes: [createURL('/')],
  config: {
    path: WEB_PATHS.base,
    screens: {
      [stage]: STAGE_PATHS[stage],
      Invitation: underBase(WEB_PATHS.invitation),
      VerifyEmail: underBase(WEB_PATHS.verify),
      ResetPassword: underBase(WEB_PATHS.reset),
    },
  },
});
