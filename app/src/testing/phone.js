/** What the stand-ins for native modules hold. It outlives a restart of the app. */
export const phone = (globalThis.testPhone ??= {
  storage: new Map(),
  keychain: new Map(),
  clipboard: '',
  shared: [],
  isConnected: true,
  networkListeners: new Set(),
});

export function setConnected(isConnected) {
  phone.isConnected = isConnected;
  phone.networkListeners.forEach((listener) => listener());
}

export function wipePhone() {
  phone.storage.clear();
  phone.keychain.clear();
  Object.assign(phone, { clipboard: '', shared: [], isConnected: true });
}
