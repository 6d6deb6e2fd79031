import { readFileSync } from 'node:fs';
import vm from 'node:vm';
import { createFabric } from './fabric';
import { createNativeModules } from './nativeModules';

const BUNDLE = new URL('../../app/dist/android/index.js', import.meta.url);
const FRAME_MS = 16;

/** Node has these, and Hermes does not. */
const AS_HERMES = `
  delete Array.prototype.toSorted;
  delete Object.groupBy;
  delete Map.groupBy;
  delete globalThis.WebAssembly;
  Intl = {
    Collator: Intl.Collator,
    DateTimeFormat: Intl.DateTimeFormat,
    NumberFormat: Intl.NumberFormat,
  };
`;

const bundle = new vm.Script(readFileSync(BUNDLE, 'utf8'), {
  filename: BUNDLE.pathname,
});

/** Runs the release bundle in a new context, as Android starts the app's process. */
export function startAppProcess(device) {
  let isAlive = true;
  let surface = 0;
  const timers = new Set();
  const callableModules = {};
  const fabric = createFabric();

  function emit(...event) {
    if (isAlive) callableModules.RCTDeviceEventEmitter().emit(...event);
  }

  const timer =
    (start) =>
    (work, delayMs, ...args) => {
      if (!isAlive) return 0;
      const id = Number(start(work, delayMs, ...args));
      timers.add(id);
      return id;
    };

  const context = vm.createContext({
    RN$Bridgeless: true,
    RN$registerCallableModule: (name, get) => (callableModules[name] = get),
    HermesInternal: { hasPromise: () => true },
    nativeModuleProxy: createNativeModules(device, emit),
    nativeFabricUIManager: fabric.uiManager,
    __nativeComponentRegistry__hasComponent: () => true,
    nativeLoggingHook() {},
    nativePerformanceNow: () => performance.now(),
    setTimeout: timer(setTimeout),
    setInterval: timer(setInterval),
    requestAnimationFrame: (draw) => timer(setTimeout)(draw, FRAME_MS),
    btoa,
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
  });
  vm.runInContext(AS_HERMES, context);
  bundle.runInContext(context);

  return {
    fabric,
    emit,
    evaluate: (code) => vm.runInContext(code, context),
    createActivity() {
      surface += 10;
      context.RN$AppRegistry.runApplication('TopUp', {
        rootTag: surface + 1,
        initialProps: {},
        fabric: true,
      });
    },
    destroyActivity: () => context.RN$stopSurface(surface + 1),
    kill() {
      isAlive = false;
      timers.forEach(clearTimeout);
    },
  };
}
