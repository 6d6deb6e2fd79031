import { createNetworking } from './networking';

/** SQLite writes a larger row, but Android's cursor cannot read it back. */
const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

const WINDOW = { width: 360, height: 720, scale: 1, fontScale: 1 };

/** A module whose other methods only draw or listen, and so do nothing here. */
const quiet = (methods = {}) =>
  new Proxy(methods, { get: (known, name) => known[name] ?? (() => {}) });

const constants = (values) => quiet({ getConstants: () => values });

function asyncStorage({ storage }) {
  function read(key) {
    const value = storage.get(key) ?? null;
    if (Buffer.byteLength(value ?? '') > CURSOR_WINDOW_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return [key, value];
  }
  return {
    legacy_multiGet: async (keys) => keys.map(read),
    legacy_multiSet: async (entries) =>
      entries.forEach(([key, value]) => storage.set(key, value)),
    legacy_multiRemove: async (keys) =>
      keys.forEach((key) => storage.delete(key)),
    legacy_getAllKeys: async () => [...storage.keys()],
  };
}

function keychain(device) {
  return {
    async getGenericPasswordForOptions({ service }) {
      const password = device.keychain.get(service);
      if (password === undefined) return false;
      if (device.keystoreFaultsLeft <= 0) return { password };
      device.keystoreFaultsLeft -= 1;
      throw new Error('Could not access Keystore');
    },
    setGenericPasswordForOptions: async ({ service }, _username, password) =>
      device.keychain.set(service, password),
    resetGenericPasswordForOptions: async ({ service }) =>
      device.keychain.delete(service),
  };
}

function datePicker({ datePickers }) {
  return quiet({
    open: () => new Promise((resolve) => datePickers.push({ resolve })),
  });
}

function intents(device) {
  return quiet({
    getInitialURL: async () => null,
    async openURL(url) {
      if (url.startsWith('rawbt:') && !device.hasRawBt) {
        throw new Error(`Could not open URL '${url}': No Activity found`);
      }
      device.openedLinks.push(url);
    },
  });
}

function shareSheet({ sharedTexts }) {
  return quiet({
    getConstants: () => ({}),
    async open({ message }) {
      sharedTexts.push(message);
      return { success: true };
    },
  });
}

function firebase({ crashlytics }) {
  if (!crashlytics) return {};
  const record = (isFatal) => async (error) =>
    void crashlytics.reports.push({ message: error.message, isFatal });
  const app = { appConfig: { name: '[DEFAULT]' }, options: {} };
  return {
    NativeRNFBTurboApp: constants({ NATIVE_FIREBASE_APPS: [app] }),
    NativeRNFBTurboCrashlytics: {
      getConstants: () => ({
        isCrashlyticsCollectionEnabled: true,
        isErrorGenerationOnJSCrashEnabled: true,
        isCrashlyticsJavascriptExceptionHandlerChainingEnabled:
          crashlytics.settings
            .crashlytics_javascript_exception_handler_chaining_enabled,
      }),
      setAttribute: async () => {},
      setUserId: async () => {},
      recordError: record(false),
      recordErrorPromise: record(false),
      crashWithStackPromise: record(true),
    },
  };
}

/** The native side, by module name. `emit` sends the bundle a device event. */
export function createNativeModules(device, emit) {
  return {
    AppState: quiet({ getConstants: () => ({ initialAppState: 'active' }) }),
    DeviceEventManager: quiet(),
    DeviceInfo: constants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    ExceptionsManager: {
      reportException: ({ message }) => device.errors.push(message),
    },
    ImageLoader: quiet(),
    IntentAndroid: intents(device),
    NativeAnimatedModule: quiet(),
    NativeDOMCxx: quiet(),
    NativeMicrotasksCxx: { queueMicrotask },
    NativeReactNativeFeatureFlagsCxx: quiet(),
    Networking: createNetworking(device, emit),
    PlatformConstants: constants({
      Version: 30,
      reactNativeVersion: { major: 0, minor: 86, patch: 0 },
    }),
    SoundManager: quiet(),
    SourceCode: constants({ scriptURL: 'assets://index.android.bundle' }),
    StatusBarManager: constants({ HEIGHT: 24 }),
    RNAsyncStorage: asyncStorage(device),
    RNCClipboard: quiet(),
    RNCDatePicker: datePicker(device),
    RNCMaterialDatePicker: quiet(),
    RNCMaterialTimePicker: quiet(),
    RNCTimePicker: quiet(),
    RNCNetInfo: quiet({ getCurrentState: async () => device.network }),
    RNCSafeAreaContext: constants({}),
    RNGestureHandlerModule: quiet(),
    RNKeychainManager: keychain(device),
    RNShare: shareSheet(device),
    RNSModule: quiet(),
    ...firebase(device),
  };
}
