import { beforeEach, jest } from '@jest/globals';
import { phone as mockPhone, wipePhone } from './phone';

beforeEach(wipePhone);

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => mockPhone.storage.get(key) ?? null,
  setItem: async (key, value) => void mockPhone.storage.set(key, value),
  getMany: async (keys) =>
    Object.fromEntries(keys.map((key) => [key, mockPhone.storage.get(key)])),
  setMany: async (rows) =>
    Object.entries(rows).forEach((row) => mockPhone.storage.set(...row)),
  getAllKeys: async () => [...mockPhone.storage.keys()],
  removeMany: async (keys) =>
    keys.forEach((key) => mockPhone.storage.delete(key)),
}));

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: async ({ service }) =>
    mockPhone.keychain.get(service) ?? false,
  setGenericPassword: async (username, password, { service }) =>
    mockPhone.keychain.set(service, { username, password }),
  resetGenericPassword: async ({ service }) =>
    mockPhone.keychain.delete(service),
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  async refresh() {},
  addEventListener(listener) {
    const tell = () => listener({ isConnected: mockPhone.isConnected });
    mockPhone.networkListeners.add(tell);
    tell();
    return () => mockPhone.networkListeners.delete(tell);
  },
}));

jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: (text) => (mockPhone.clipboard = text),
}));

jest.mock('react-native-share', () => ({
  open: async ({ message, url }) => mockPhone.shared.push(message ?? url),
}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

jest.mock('react-native-gesture-handler', () => ({
  GestureHandlerRootView: require('react-native').View,
}));

jest.mock('react-native-linear-gradient', () => require('react-native').View);

// The server's port is known only once it is running.
jest.mock('../services/apiAddress', () => ({
  get apiAddress() {
    return mockPhone.apiAddress;
  },
}));
