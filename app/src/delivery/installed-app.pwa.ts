import { queryCache } from '@/core/query-cache';

const SETTLE_MS = 500;

/** Resolves when the first screen has what it asked for, so that nothing competes with it for the link. */
const firstScreenShown = new Promise<void>((resolve) => {
  const timer = setInterval(() => {
    if (queryCache.isFetching() || document.fonts.status === 'loading') return;
    clearInterval(timer);
    resolve();
  }, SETTLE_MS);
});

export function loadAhead(load: () => Promise<void>): void {
  void firstScreenShown.then(load);
}

export function restartApp(): void {
  location.reload();
}

export function keepInstalled(_isAtRest: () => boolean): void {}
