/** A resource's room includes the organisation, so an outsider who watches its id hears nothing. */
export const rooms = {
  user: (userId: string): string => `user:${userId}`,
  device: (userId: string, token: string): string => `device:${userId}:${encodeURIComponent(token)}`,
  members: (orgId: string): string => `members:${orgId}`,
  managers: (orgId: string): string => `managers:${orgId}`,
  waiting: (orgId: string): string => `waiting:${orgId}`,
  watchers: (orgId: string, resourceId: string): string => `watchers:${orgId}:${resourceId}`,
};
