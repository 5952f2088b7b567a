// Only what needs a phone or a socket is replaced.
import { jest } from '@jest/globals';
import axios from 'axios';
import 'react-native-gesture-handler/jestSetup';
import { backendAdapter } from './backend';

axios.defaults.adapter = backendAdapter;

jest.mock('socket.io-client', () => require('./fake-socket'));
jest.mock('expo-notifications', () => require('./fake-notifications'));
jest.mock('expo-task-manager', () => require('./fake-background-tasks').taskManager);
jest.mock('expo-background-task', () => require('./fake-background-tasks').backgroundTask);
jest.mock('expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => require('./fake-notifications').tray.isExpoGo,
}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker',
  () => require('./fake-picker-dialog').pickerModule,
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker',
  () => require('./fake-picker-dialog').pickerModule,
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.mock('expo-linking', () => ({ createURL: (path: string) => `resourcebooking:/${path}` }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => undefined,
}));

// FlashList measures its views until their sizes settle, which without a screen is never.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(800),
    measureFirstChildLayout: sized(800),
    measureItemLayout: sized(100),
  };
});
