// Replaces the libraries that contain native code, and nothing of the app's own.

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('./fileSystem'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./imageManipulator'));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  NetworkStateType: { WIFI: 'WIFI', ETHERNET: 'ETHERNET' },
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  ...jest.requireActual('./incomingIntents').linking,
}));
jest.mock('expo-sharing', () => ({
  ...jest.requireActual('expo-sharing'),
  ...jest.requireActual('./incomingIntents').sharing,
}));
jest.mock('expo-audio', () => jest.requireActual('./audio').audio);
jest.mock('expo-media-control', () => jest.requireActual('./audio').mediaControl);
jest.mock('expo-speech', () => jest.requireActual('./audio').speech);
jest.mock('expo-sqlite', () => jest.requireActual('./sqlite'));
jest.mock('@pchmn/expo-material3-theme', () => ({ isDynamicThemeSupported: false }));
jest.mock('react-native-blob-util', () => jest.requireActual('./blobUtil').default);
jest.mock('llama.rn', () => ({ initLlama: jest.fn() }));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-tcp-socket', () => ({ createServer: jest.fn() }));
jest.mock('react-native-zeroconf', () => jest.fn(() => ({ on: jest.fn() })));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-zip-archive', () => jest.requireActual('./zipArchive'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Without native layout, FlashList measures every view as empty and renders no item.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 120, height: 200 }),
}));

// Hermes has no Buffer. Seeing Node's, @exodus/bytes would take Expo's TextDecoder for a complete one.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/encoding.js');
globalThis.Buffer = nodeBuffer;

// The five-minute cache timers of react-query would keep Jest's process alive.
jest.requireActual('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

// The preset reports version 1000, for which libraries would use APIs that are deprecated in ours.
const { Platform, ReactNativeVersion } = jest.requireActual('react-native');
const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

// The whole app runs on real timers and files here, so its updates cannot be wrapped in act.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
