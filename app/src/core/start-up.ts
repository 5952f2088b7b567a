import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { config as configureZod } from 'zod/v4/core';
import { useAccount } from '@/store/account.store';
import { isOffline, useReach } from '@/store/reach.store';
import { startCrashReports } from './crash-reports';
import { serverIsUp } from './http-client';
import { connectLive, live } from './live-connection';
import { refreshMe } from './refresh-me';
import { startStoredCache } from './stored-cache';

const PROBE_MS = 2000;

/** Starts the live connection afresh, without waiting out its back-off, and reads the profile. */
function resume(): void {
  if (!useAccount.getState().token) return;
  if (!live.connected) live.disconnect();
  connectLive();
  void refreshMe();
}

async function waitForServer(): Promise<void> {
  while (!useReach.getState().serverAnswers) {
    await new Promise((resolve) => setTimeout(resolve, PROBE_MS));
    if (useReach.getState().hasNetwork && (await serverIsUp())) useReach.setState({ serverAnswers: true });
  }
}

// A club's own server needs a network, but not the internet.
const noteNetwork = ({ isConnected }: NetworkState): void =>
  useReach.setState({ hasNetwork: isConnected !== false });

function followReach(): void {
  // React Query's own listener knows nothing of phones, or of a server that is away.
  onlineManager.setEventListener(() => undefined);
  useReach.subscribe((reach, before) => {
    onlineManager.setOnline(!isOffline(reach));
    if (before.serverAnswers && !reach.serverAnswers) void waitForServer();
    if (isOffline(reach) || !isOffline(before)) return;
    // A connection made over the old network may be dead without knowing it.
    if (!before.hasNetwork) live.disconnect();
    resume();
  });
  addNetworkStateListener(noteNetwork);
  void getNetworkStateAsync().then(noteNetwork);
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
  await useAccount.persist.rehydrate();
  await startStoredCache();
  followReach();
  followForeground();
  followAccount();
}

let started: Promise<void> | undefined;

/** Restores what the device holds and connects. It runs once, and waits for no network call. */
export const startUp = (): Promise<void> => (started ??= start());
