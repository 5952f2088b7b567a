import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { queryCache } from '@/core/query-cache';
import { useAccount } from '@/store/account.store';

const SETTLE_MS = 500;
const TEXT_FIELDS = 'textarea, input:not([type=checkbox], [type=date])';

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

const holdsText = (): boolean =>
  [...document.querySelectorAll<HTMLInputElement>(TEXT_FIELDS)].some((field) => field.value !== '');

const holdsDraft = (): boolean => holdsText() || document.querySelector('[role=dialog]') !== null;

export function restartApp(): void {
  if (!holdsText() || confirm('Reload the app? What you have typed will be lost.')) location.reload();
}

/** Reloads once nothing would be lost, and the page is out of view or has been left alone for a minute. */
function restartWhenUnnoticed(isAtHome: () => boolean): void {
  let isInUse = true;
  const restartIfSafe = (): void => {
    if ((document.hidden || !isInUse) && isAtHome() && !holdsDraft()) restartApp();
  };
  for (const use of ['pointerdown', 'keydown', 'wheel'])
    addEventListener(use, () => (isInUse = true), { capture: true, passive: true });
  document.addEventListener('visibilitychange', restartIfSafe);
  setInterval(() => {
    restartIfSafe();
    isInUse = false;
  }, millisecondsInMinute);
  restartIfSafe();
}

/** Stores the app on a member's device, and takes its updates. `isAtHome` says that no screen is open over the first. */
export function keepInstalled(isAtHome: () => boolean): void {
  // Browsers have no service workers on plain HTTP.
  if (!('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;

  let versionsSeen = serviceWorker.controller ? 1 : 0;
  serviceWorker.addEventListener('controllerchange', () => {
    if (++versionsSeen === 2) restartWhenUnnoticed(isAtHome);
  });

  function install(): void {
    const role = useAccount.getState().me?.role;
    if (!role) return;
    serviceWorker
      .register(`/service-worker.js?role=${role}`)
      .then((registration) => registration.update())
      // Offline, the next turn tries again.
      .catch(() => undefined);
  }

  void firstScreenShown.then(() => {
    install();
    useAccount.subscribe(({ me }, before) => me?.role === before.me?.role || install());
    setInterval(install, millisecondsInHour);
    document.addEventListener('visibilitychange', () => document.hidden || install());
  });
}
