import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { PIN, eventually } from '../../../sandbox/src/testing/client';
import {
  enterPin,
  launchApp,
  openAs,
  restartApp,
  see,
  tap,
  type,
  withSandbox,
} from '../testing/appDriver';
import { cut, intercept, rewrite, setOnline } from '../testing/network';
import { phone } from '../testing/phone';

const sandbox = withSandbox();
const DAY_SECONDS = 86_400;

async function openProfile(balance = 0) {
  const customer = await sandbox.signUp({ balance });
  await openAs(customer);
  await see(/^Hello, Siti/);
  await tap('Profile');
  return customer;
}

test('a sign-out made offline reaches the server when the signal returns, even after a restart', async () => {
  const customer = await openProfile();
  const sessionCode = async () => (await customer.send('GET', '/me')).code;
  await setOnline(false);
  await tap('Sign out');
  const dialog = within(screen.getByLabelText('Sign out of this phone?'));
  fireEvent.press(dialog.getByRole('button', { name: 'Sign out' }));
  await see('Send code');
  await waitFor(() => expect(phone.storage.has('user:stage')).toBe(false));
  await restartApp();
  await see('Send code');
  expect(await sessionCode()).toBe('ok');

  await setOnline(true);
  await eventually(async () => (await sessionCode()) === 'session_invalid');
  await waitFor(() => expect(phone.keychain.size).toBe(0));
});

describe('deleting the account', () => {
  async function askToDelete() {
    await openProfile(50_000);
    await tap('Delete account');
    await tap(/^I understand/, 'checkbox');
    await tap('Delete account');
    await enterPin();
  }

  test('says by when the balance is paid out', async () => {
    await askToDelete();
    const due = new Date(+(await sandbox.now()) + 14 * DAY_SECONDS * 1000);
    await see(
      new RegExp(`We pay it by ${due.getDate()} \\w+ ${due.getFullYear()}`)
    );
  });

  test('is forgotten if the request never arrived and the session lived on', async () => {
    intercept('DELETE /me', cut);
    await askToDelete();
    await see('We could not confirm the deletion');
    await restartApp();
    await see('No transactions yet');
    await tap('Statement');
    await see('+Rp50,000');

    screen.unmount();
    await sandbox.advance(31 * DAY_SECONDS);
    await launchApp();
    await see(/^Your (session has ended|account may be deleted)/);
    expect(screen.getByText('Send code')).toBeOnTheScreen();
  });

  test('is still told of days later, if the reply was lost and the signal with it', async () => {
    intercept('DELETE /me', async (send) => {
      await send();
      phone.isConnected = false;
      return cut();
    });
    await askToDelete();
    await see('We could not confirm the deletion');

    await sandbox.advance(3 * DAY_SECONDS);
    await restartApp();
    await setOnline(true);
    expect(await see('Your account may be deleted')).toBeOnTheScreen();
  });
});

test('a declined PIN reset is shown, and can be asked for again', async () => {
  const stop = intercept(
    'GET /me',
    rewrite((user) => ({ ...user, pinReset: 'declined' }))
  );
  await openProfile();
  await tap('Forgot PIN');
  await see('Support declined your request');

  stop();
  await tap('Ask for a reset');
  expect(await see('Waiting for support')).toBeOnTheScreen();
});

test('after a restart, the code for a PIN reset can still be typed', async () => {
  intercept(
    'GET /me',
    rewrite((user) => ({ ...user, pinReset: 'approved' }))
  );
  await openProfile();
  await sandbox.advance(61);
  await tap('Forgot PIN');
  await tap('Send code');
  await screen.findByLabelText('Code');

  await restartApp();
  await tap('Profile');
  await tap('Forgot PIN');
  await tap('I have a code');
  expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
});

test('the old PIN is refused as the new one', async () => {
  await openProfile();
  await tap('Change PIN');
  for (const label of ['Current PIN', 'New 6-digit PIN', 'Repeat the PIN']) {
    await type(label, PIN);
  }
  await tap('Save new PIN');
  expect(await see(/^That is your old PIN/)).toBeOnTheScreen();
});

test('the statement names each destination, and says why a balance was adjusted', async () => {
  const customer = await openProfile(50_000);
  await customer.buy({
    productCode: 'ML28',
    destination: '12345678',
    zoneId: '2001',
  });
  const explanation = 'Pesanan 100123 ternyata gagal';
  intercept(
    'GET /ledger',
    rewrite(({ items: [purchase, deposit] }) => ({
      items: [
        purchase,
        { ...deposit, type: 'adjustment', depositMethod: null, explanation },
      ],
      nextCursor: null,
    }))
  );
  await tap('Statement');

  await see('Correction by support');
  expect(screen.getByText('12345678 (2001)')).toBeOnTheScreen();
  expect(screen.getByText(explanation)).toBeOnTheScreen();
});
