import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../App';
import { refreshUser } from '../stores/account';
import { useConnection } from '../stores/connection';
import { signOut } from '../stores/session';
import {
  launchApp,
  openAs,
  restartApp,
  see,
  seeBalance,
  tap,
  type,
  withSandbox,
} from '../testing/appDriver';
import {
  cut,
  intercept,
  rewrite,
  setOnline,
  traffic,
} from '../testing/network';
import { phone } from '../testing/phone';

const sandbox = withSandbox();

const userKeys = () =>
  [...phone.storage.keys()].filter((key) => key.startsWith('user:'));

/** Lets the server answer at once, and holds the answer until released. */
function holdAnswer(route) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  return new Promise((onHeld) => {
    const stop = intercept(route, async (send) => {
      stop();
      const response = await send();
      onHeld(release);
      return released.then(() => response);
    });
  });
}

test('Home paints from the cache while the network hangs', async () => {
  const customer = await sandbox.signUp({ balance: 100_000 });
  await customer.settled((await customer.buy()).id);
  await openAs(customer);
  await see('Electricity Token');

  screen.unmount();
  for (const route of ['GET /overview', 'GET /catalogue', 'GET /health']) {
    intercept(route, () => new Promise(() => {}));
  }
  await launchApp();

  expect(screen.getByTestId('balance')).toHaveTextContent('Rp75,000');
  expect(screen.getByText('Electricity Token')).toBeOnTheScreen();
  expect(screen.getByText('Telkomsel Internet 4 GB')).toBeOnTheScreen();
  expect(screen.getByText('Sandbox: play money')).toBeOnTheScreen();
});

test('offline with no cache reads unavailable, never Rp0 or an empty history', async () => {
  const { token } = await sandbox.signUp({ balance: 100_000 });
  phone.keychain.set('topup.session', { password: token });
  phone.storage.set('user:stage', '"signedIn"');
  await setOnline(false);
  await launchApp();

  await see('Unavailable');
  await see('Unavailable offline');
  expect(screen.queryByText(/Rp0|No transactions yet/)).toBeNull();

  await setOnline(true);
  await seeBalance('Rp100,000');
});

test('a failed refresh signs no one out, and says that the data is old', async () => {
  await openAs(await sandbox.signUp({ balance: 100_000 }));
  intercept('GET /overview', cut);
  await restartApp();

  await see('Could not refresh. Showing saved data.');
  await seeBalance('Rp100,000');
});

test('reopening after a crash drops the cached reply that caused it, and keeps the order keys', async () => {
  const complaints = jest.spyOn(console, 'error').mockImplementation(() => {});
  const attempts = JSON.stringify([{ key: 'unresolved', summary: 'An order' }]);
  intercept('POST /orders/resolve', cut);
  const { token } = await sandbox.signUp({ balance: 100_000 });
  phone.keychain.set('topup.session', { password: token });
  phone.storage.set('user:stage', '"signedIn"');
  phone.storage.set('user:attempts', attempts);
  phone.storage.set('user:resource:overview', '{}');
  render(<App />);

  await tap('Reopen the app');
  await seeBalance('Rp100,000');
  await see('Checking your order');
  expect(phone.storage.get('user:attempts')).toBe(attempts);
  complaints.mockRestore();
});

test('a 401 signs out and wipes the token and the cache', async () => {
  const customer = await sandbox.signUp({ balance: 100_000 });
  await openAs(customer);
  await customer.call('POST', '/auth/sign-out');
  await restartApp();

  await see('Your session has ended. Please sign in again.');
  await waitFor(() => expect(userKeys()).toEqual([]));
  expect(phone.keychain.size).toBe(0);
});

test('a token that outlived an uninstall is no session', async () => {
  const { token } = await sandbox.signUp();
  phone.keychain.set('topup.session', { password: token });
  await launchApp();

  expect(await see('Send code')).toBeOnTheScreen();
  expect(phone.keychain.size).toBe(0);
});

test('a broken keychain means signing in, not a crash', async () => {
  await openAs(await sandbox.signUp());
  const fault = jest.spyOn(phone.keychain, 'get').mockImplementation(() => {
    throw new Error('Keystore unavailable');
  });
  await restartApp();
  fault.mockRestore();

  expect(await see('Send code')).toBeOnTheScreen();
});

test('a reply that arrives after signing out is dropped', async () => {
  await openAs(await sandbox.signUp({ balance: 100_000 }));
  const held = holdAnswer('GET /me');
  const late = refreshUser();
  const release = await held;
  await act(signOut);

  release();
  await expect(late).rejects.toMatchObject({ code: 'session_invalid' });
  expect(userKeys()).toEqual([]);
});

test('an older balance never overwrites a newer one', async () => {
  const customer = await sandbox.signUp({ balance: 100_000 });
  await openAs(customer);
  const held = holdAnswer('GET /me');
  const older = refreshUser();
  const release = await held;
  await customer.fund(50_000);
  await act(refreshUser);

  release();
  await act(() => older);
  expect(screen.getByTestId('balance')).toHaveTextContent('Rp150,000');
});

test('polling rests in the background, and a pending order catches up on return', async () => {
  await sandbox.setSupplier('hold');
  const customer = await sandbox.signUp({ balance: 100_000 });
  const { id } = await customer.buy();
  await openAs(customer);
  await waitFor(() => expect(traffic.join()).toContain(`ids=${id}`));

  await act(async () => useConnection.setState({ isInForeground: false }));
  await act(() => new Promise((resolve) => setTimeout(resolve, 1000)));
  traffic.splice(0);
  await sandbox.sendResult(id, 'failed');
  await act(() => new Promise((resolve) => setTimeout(resolve, 3000)));
  expect(traffic).toEqual([]);

  await act(async () => useConnection.setState({ isInForeground: true }));
  await see('Failed, balance refunded');
  await seeBalance('Rp100,000');
});

test('a category that this release has never heard of is sold like any other', async () => {
  const streaming = {
    code: 'streaming',
    name: 'Streaming',
    destinationLabel: 'Subscriber code',
    destinationHint: 'Two letters and four digits',
    notice: '',
    translations: {},
    destinationKind: 'text',
    destinationPattern: '^[A-Z]{2}\\d{4}$',
  };
  const customer = await sandbox.signUp({ balance: 100_000 });
  const credit = await customer.send('GET', '/catalogue?category=credit');
  const product = {
    ...credit.body.products[0],
    operator: null,
    name: 'One month',
  };
  intercept(
    'GET /catalogue',
    rewrite((catalogue) => ({ ...catalogue, categories: [streaming] }))
  );
  intercept('GET /catalogue?category=streaming', async () =>
    Response.json({ products: [product] }, { headers: credit.headers })
  );
  await openAs(customer);

  await tap('Streaming');
  await type('Subscriber code', 'A12345');
  await tap(/One month/);
  await see('That does not look right. Two letters and four digits');
  await type('Subscriber code', 'AB1234');
  await tap(/One month/);
  expect(await see(/^Enter your PIN/)).toBeOnTheScreen();
});
