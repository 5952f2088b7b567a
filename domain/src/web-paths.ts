/** Where the web build serves its screens, the two that mailed links open with `?token=`, and the invitation's. */
export const WEB_PATHS = {
  base: '/app',
  verify: '/app/verify',
  reset: '/app/reset',
  invitation: '/app/invitation',
} as const;
