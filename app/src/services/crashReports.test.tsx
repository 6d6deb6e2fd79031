import * as firebase from '@react-native-firebase/crashlytics';
import { render } from '@testing-library/react-native';
import { inspect } from 'node:util';
import { Text, TurboModuleRegistry } from 'react-native';
import { PIN } from '../../../sandbox/src/testing/client';
import { ErrorBoundary } from '../components/common';
import {
  enterPin,
  launchApp,
  see,
  seeBalance,
  tap,
  type,
  withSandbox,
} from '../testing/appDriver';
import { phone } from '../testing/phone';
import { reportError, setCrashUser, startCrashReports } from './crashReports';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

const sandbox = withSandbox();
const firebaseHandler = jest.fn();
let globalHandler;

function start({ isLinked }) {
  const { get } = TurboModuleRegistry;
  const registry = jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation((name) =>
      name.includes('Crashlytics') ? isLinked && {} : get(name)
    );
  startCrashReports();
  registry.mockRestore();
}

/** All that Firebase would send. The frames hold only file names and positions. */
function everythingSent() {
  const errors = [
    ...firebase.recordError.mock.calls.map(([, error]) => error),
    ...firebaseHandler.mock.calls.map(([error]) => error),
  ];
  return inspect([errors, firebase.setUserId.mock.calls], {
    showHidden: true,
    depth: null,
    maxStringLength: null,
    maxArrayLength: null,
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  globalHandler = firebaseHandler;
  global.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: (handler) => (globalHandler = handler),
  };
});

test('without Firebase linked, reporting does nothing and breaks nothing', () => {
  start({ isLinked: false });
  setCrashUser('someone');
  reportError(new Error('lost'));

  expect(firebase.getCrashlytics).not.toHaveBeenCalled();
  expect(firebase.recordError).not.toHaveBeenCalled();
});

test('a Firebase that cannot start does not stop the app', () => {
  firebase.getCrashlytics.mockImplementationOnce(() => {
    throw new Error('No Firebase app has been created');
  });
  start({ isLinked: true });
  reportError(new Error('lost'));

  expect(firebase.recordError).not.toHaveBeenCalled();
});

test('an unhandled error reaches Firebase as fatal, without its digits', () => {
  start({ isLinked: true });
  globalHandler(new TypeError(`Bad PIN ${PIN}`), true);

  expect(firebaseHandler).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'Bad PIN #' }),
    true
  );
  expect(everythingSent()).not.toContain(PIN);
});

test('an unhandled rejection is reported in a release build', () => {
  let tracker;
  global.HermesInternal = {
    enablePromiseRejectionTracker: (options) => (tracker = options),
  };
  global.__DEV__ = false;
  start({ isLinked: true });
  global.__DEV__ = true;
  tracker.onUnhandled(1, new Error('No user 081234567890'));

  expect(firebase.recordError.mock.calls[0][1].message).toBe('No user #');
});

test('a screen that crashes is reported, and gives way to one that can reopen the app', async () => {
  start({ isLinked: true });
  const silence = jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error('Cannot show 081234567890');
    return <Text>Working</Text>;
  }
  render(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>
  );
  await see('Something went wrong');
  expect(
    firebase.recordError.mock.calls.map(([, { message }]) => message)
  ).toEqual(['Cannot show #']);

  isBroken = false;
  await tap('Reopen the app');
  await see('Working');
  silence.mockRestore();
});

test('signing in, buying and their failures send the user id and no secret', async () => {
  start({ isLinked: true });
  const customer = await sandbox.signUp({ balance: 100_000 });
  await sandbox.advance(61);
  const destination = '081298765432';
  const wrongPin = '739184';

  // The phone's storage fails in the worst way: its errors quote what they were given.
  const failures = [phone.keychain, phone.storage].map((store) =>
    jest.spyOn(store, 'set').mockImplementation((key, value) => {
      if (key === 'user:attempts') return;
      throw Object.assign(
        new Error(`Could not save ${JSON.stringify(value)}`),
        { value }
      );
    })
  );

  await launchApp();
  await type('Mobile number', customer.phone);
  await tap('Send code');
  await see('Enter the code');
  const code = await sandbox.codeFor(customer.phone);
  await type('Code', code);
  await seeBalance('Rp100,000');
  const token = failures[0].mock.calls[0][1].password;

  await tap('Data');
  await type('Phone number', destination);
  await tap(/Telkomsel Internet 4 GB/);
  await enterPin(wrongPin);
  await see(/Wrong PIN/);
  await sandbox.setSupplier('down');
  await enterPin();
  await see('Service busy, your balance was not charged');
  await sandbox.setSupplier('auto');
  await enterPin();
  await see('Success');
  failures.forEach((failure) => failure.mockRestore());

  const sent = everythingSent();
  expect(firebase.setUserId).toHaveBeenLastCalledWith(
    undefined,
    (await customer.me()).id
  );
  expect(sent).toContain('Could not save');
  for (const secret of [
    PIN,
    wrongPin,
    code,
    token,
    customer.phone.slice(1),
    destination.slice(1),
    'Siti',
  ]) {
    expect(sent).not.toContain(secret);
  }
});
