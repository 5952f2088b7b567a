/** Where the web build serves its screens, and the two that mailed links open with `?token=`. */
export const WEB_PATHS = { base: '/app', verify: '/app/verify', reset: '/app/reset' } as const;
