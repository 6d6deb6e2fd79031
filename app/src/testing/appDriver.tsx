import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  expect,
} from '@jest/globals';
import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { PIN, withKey } from '../../../sandbox/src/testing/client';
import { launchSandbox } from '../../../sandbox/src/testing/launch';
import { App } from '../App';
import { setApiSession } from '../services/api/client';
import { useConnection } from '../stores/connection';
import { usePreferences } from '../stores/preferences';
import { useSession } from '../stores/session';
import { emptyUserStores } from '../stores/userStore';
import { phone } from './phone';

configure({ asyncUtilTimeout: 30_000 });

/** A closed app hears no more replies, so none can write to the next test's phone. */
function clearMemory() {
  setApiSession(null);
  emptyUserStores();
  for (const store of [useSession, useConnection, usePreferences]) {
    store.setState(store.getInitialState());
  }
}

/** Starts the real server, in memory, for the tests of one file. */
export function withSandbox() {
  const sandbox = {};
  beforeAll(async () => {
    Object.assign(sandbox, await launchSandbox());
    phone.apiAddress = sandbox.url;
  });
  beforeEach(async () => {
    // Against a real server the app updates by itself, between any two steps of a test.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    await sandbox.setSupplier('auto');
  });
  afterEach(() => {
    cleanup();
    clearMemory();
  });
  afterAll(() => sandbox.stop());
  return sandbox;
}

/** Starts the app with nothing in memory: only the phone's storage remains. */
export async function launchApp() {
  clearMemory();
  render(<App />);
  await screen.findAllByRole('heading');
}

export async function restartApp() {
  screen.unmount();
  await launchApp();
}

/** Opens Home with this customer's session, as a phone that signed in earlier. */
export async function openAs({ token }) {
  phone.keychain.set('topup.session', { password: token });
  phone.storage.set('user:stage', '"signedIn"');
  await launchApp();
  await screen.findByTestId('balance');
}

/** Places a batch of vouchers from elsewhere than this phone. */
export async function activate(customer, destinations) {
  const { transactions } = await customer.call(
    'POST',
    '/orders/batch',
    { productCode: 'TSELVOUCHER', destinations, pin: PIN },
    withKey()
  );
  return transactions;
}

export async function tap(name, role = 'button') {
  const [control] = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function enterPin(pin = PIN) {
  for (const digit of pin) await tap(digit);
}

export const NUMBER = '081234567890';

/** From Home to Confirm. */
export async function chooseData(product = /Internet 4 GB/) {
  await tap('Data');
  await type('Phone number', NUMBER);
  await tap(product);
}

export const setInForeground = (isInForeground) =>
  act(async () => useConnection.setState({ isInForeground }));

/** Brings whatever is open up to date, without waiting for its next poll. */
export async function comeBack() {
  await setInForeground(false);
  await setInForeground(true);
}

export const seeStrip = (title, summary) =>
  waitFor(() =>
    expect(screen.getByTestId('news')).toHaveTextContent(title + summary, {
      exact: false,
    })
  );

export const noStrip = () => expect(screen.queryByTestId('news')).toBeNull();

export const noPinPad = () =>
  expect(screen.queryByRole('button', { name: '1' })).toBeNull();

export const see = async (text) => (await screen.findAllByText(text))[0];

export const seeBalance = (figure) =>
  waitFor(() =>
    expect(screen.getByTestId('balance')).toHaveTextContent(figure)
  );
