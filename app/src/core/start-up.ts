import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { config as configureZod } from 'zod/v4/core';
import { followMotionPreference } from '@/hooks/use-entrance';
import { useAccount } from '@/store/account.store';
import { useClock } from '@/store/clock.store';
import { isOffline, useReach } from '@/store/reach.store';
import { useWrites } from '@/store/writes.store';
import { startCrashReports } from './crash-reports';
import { connectLive, live } from './live-connection';
import { emptyOutbox, useOutbox } from './outbox';
import { fetchAgain, queryCache } from './query-cache';
import { refreshMe } from './refresh-me';
import { startStoredCache } from './stored-cache';
import { joinOtherTabs } from './tabs';
import { probeServer, quietForMs } from './transport';
import { keepWritesWithOwner } from './writes';

const PROBE_MS = 2000;
const LONGEST_QUIET_MS = 15_000;

/** Starts the live connection afresh, without waiting out its back-off, and reads the profile. */
function resume(): void {
  if (!useAccount.getState().token) return;
  if (!live.connected) live.disconnect();
  connectLive();
  void refreshMe();
}

/** Asks after a server that is away, and after one that has been quiet, since a hang breaks no connection. */
async function watchServer(): Promise<void> {
  const { hasNetwork, outage } = useReach.getState();
  const isQuiet = useAccount.getState().token && quietForMs() > LONGEST_QUIET_MS;
  if (hasNetwork && focusManager.isFocused() && (outage || isQuiet)) {
    // Without the live connection, only asking keeps the screen current.
    if (!outage && !live.connected) void Promise.all([refreshMe(), fetchAgain()]);
    await probeServer();
  }
  setTimeout(watchServer, PROBE_MS);
}

// A club's own server needs a network, but not the internet.
const noteNetwork = ({ isConnected }: NetworkState): void =>
  useReach.setState({ hasNetwork: isConnected !== false });

function followReach(): void {
  // React Query's own listener knows nothing of phones, or of a server that is away.
  onlineManager.setEventListener(() => undefined);
  useReach.subscribe((reach, before) => {
    if (reach.outage && reach.hasNetwork && !before.hasNetwork) void probeServer();
    if (isOffline(reach) === isOffline(before)) return;
    // A fetch that hangs would hold up the one that recovery starts.
    if (isOffline(reach)) void queryCache.cancelQueries({ fetchStatus: 'fetching' });
    onlineManager.setOnline(!isOffline(reach));
    if (isOffline(reach)) return;
    // The old connection may be dead without knowing it, and has missed events.
    live.disconnect();
    resume();
  });
  addNetworkStateListener(noteNetwork);
  void getNetworkStateAsync().then(noteNetwork);
  setTimeout(watchServer, PROBE_MS);
}

function followForeground(): void {
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state !== 'active') return;
    // A suspended app misses network events.
    void getNetworkStateAsync().then(noteNetwork);
    resume();
  });
}

function followAccount(): void {
  useAccount.subscribe(({ token }, before) => {
    if (token === before.token) return;
    live.disconnect();
    connectLive();
  });
  resume();
}

async function start(): Promise<void> {
  // The server's content security policy forbids compiling code at run time.
  configureZod({ jitless: true });
  startCrashReports();
  void followMotionPreference();
  await Promise.all([useAccount, useClock, useOutbox, useWrites].map((store) => store.persist.rehydrate()));
  await startStoredCache();
  followReach();
  followForeground();
  followAccount();
  keepWritesWithOwner();
  joinOtherTabs();
  void emptyOutbox();
}

let started: Promise<void> | undefined;

/** Restores what the device holds and connects. It runs once, and waits for no network call. */
export const startUp = (): Promise<void> => (started ??= start());
