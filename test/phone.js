// Stand-ins for the native modules, over the state in device.js.
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { device as mockDevice, resetDevice } from './device.js';
import { network as mockNetwork } from './network.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// React Navigation's stack touches a deprecated module, which would warn in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ default: () => {} }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => mockDevice.db }));
jest.mock('expo-crypto', () => {
  const { randomUUID } = require('node:crypto');
  return { randomUUID: () => randomUUID() };
});
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: async () => mockDevice.voices,
  stop: async () => {},
  speak: (text, options) => mockDevice.spoken.push({ text, ...options }),
}));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: mockDevice.timeZone }],
  getLocales: () => [{ decimalSeparator: mockDevice.decimalSeparator }],
}));
jest.mock('expo-file-system', () => require('./files.js').fileSystem);
jest.mock('expo-audio', () => require('./audio.js').audio);
jest.mock('expo-sharing', () => require('./files.js').sharing);
jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
  __esModule: true,
  default: require('./files.js').actionSheets,
}));
jest.mock('expo-print', () => ({
  async printAsync(options) {
    if (mockDevice.printError) throw mockDevice.printError;
    mockDevice.printed = options;
  },
}));
jest.mock('expo-notifications', () => require('./notifications.js').notifications);
jest.mock('expo-clipboard', () => ({
  getStringAsync: async () => mockDevice.clipboard,
  setStringAsync: async (text) => Boolean((mockDevice.clipboard = text)),
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockDevice.secrets.get(key) ?? null,
  setItemAsync: async (key, value) => mockDevice.secrets.set(key, value),
  deleteItemAsync: async (key) => mockDevice.secrets.delete(key),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener(listener) {
    mockNetwork.listeners.add(listener);
    return { remove: () => mockNetwork.listeners.delete(listener) };
  },
}));
jest.mock('../src/api/connection.js', () => ({ connect: () => mockNetwork.server }));
jest.mock('lottie-react-native', () => require('react-native').View);

// These update themselves on timers of their own, outside any act().
const TIMED = [
  'StackView',
  'BottomTabView',
  'Animated(View)',
  'VirtualizedList',
  'DoubleTapShield',
];
const logError = console.error;
console.error = (message, ...details) => {
  const isTimed = /not wrapped in act/.test(message) && TIMED.includes(details[0]);
  if (!isTimed) logError(message, ...details);
};

configure({ asyncUtilTimeout: 10_000 });
beforeEach(resetDevice);
afterEach(() => jest.useRealTimers());
