/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory cannot use imports */
import 'react-native-gesture-handler/jestSetup';

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `lankainfo://${path}`,
  addEventListener: () => ({ remove() {} }),
  openURL: jest.fn(async () => true),
}));
jest.mock('expo-font', () => ({ isLoaded: () => true, loadAsync: () => new Promise(() => {}) }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: () => ({ remove() {} }),
}));

// Jest lays nothing out, so the list is told that it is tall enough to draw fifty rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(5000),
    measureFirstChildLayout: box(5000),
    measureItemLayout: box(100),
  };
});
