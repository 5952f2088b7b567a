import { jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppState, DeviceEventEmitter } from 'react-native';
import { AppRoot } from '@/navigation/app-root';
import { enterAccount } from '@/store/account.store';
import { PASSWORD, type User } from './backend';

const ROUND_TRIPS = 8;
const ROUND_TRIP_MS = 25;

/** Does something to the phone, then lets the calls that follow from it come back. The clock is a fake. */
export async function settle(action?: () => unknown) {
  if (action) await act(async () => void (await action()));
  for (let trip = 0; trip < ROUND_TRIPS; trip++)
    await act(() => jest.advanceTimersByTimeAsync(ROUND_TRIP_MS));
}

export const letSecondsPass = (seconds: number) =>
  settle(() => jest.advanceTimersByTimeAsync(seconds * 1000));

export const button = (name: string | RegExp) => screen.getByRole('button', { name });
export const option = (name: string | RegExp) => screen.getByRole('radio', { name });

export async function press(element: ReturnType<typeof button>) {
  fireEvent.press(element);
  await settle();
}

export const tap = (name: string | RegExp) => press(button(name));
export const choose = (name: string | RegExp) => press(option(name));

export async function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

export const pressAndroidBack = () => settle(() => DeviceEventEmitter.emit('hardwareBackPress'));

const turnApp = (state: 'active' | 'background') =>
  settle(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)));

export const leaveApp = () => turnApp('background');
export const returnToApp = () => turnApp('active');

export async function launch() {
  render(createElement(AppRoot));
  await settle();
}

/** From the Sign in screen. */
export async function signIn({ email }: User) {
  await type('Email', email);
  await type('Password', PASSWORD);
  await tap('Sign in');
}

/** Launches on a phone where this user has signed in before. */
export async function launchAs(user: User) {
  enterAccount({ token: user.token, me: (await user.get('/me')).body });
  await launch();
}
