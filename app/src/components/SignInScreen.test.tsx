import { screen, waitFor } from '@testing-library/react-native';
import { PIN, randomPhone } from '../../../sandbox/src/testing/client';
import {
  launchApp,
  restartApp,
  see,
  seeBalance,
  tap,
  type,
  withSandbox,
} from '../testing/appDriver';
import { cut, intercept, rewrite, traffic } from '../testing/network';
import { useConnection } from '../stores/connection';

const sandbox = withSandbox();

async function askForCode(phone) {
  await launchApp();
  await type('Mobile number', phone);
  await tap('Send code');
  await see('Enter the code');
}

async function verifyNewNumber() {
  const phone = randomPhone();
  await askForCode(phone);
  await type('Code', await sandbox.codeFor(phone));
}

test('a newcomer signs up with the code that was sent', async () => {
  await verifyNewNumber();
  await type('Your name', '  Siti   Contoh ');
  await type('6-digit PIN', PIN);
  await type('Repeat the PIN', '482914');
  await tap('Continue');
  await see('The two PINs are not the same.');

  await type('Repeat the PIN', PIN);
  await tap('Continue');
  await seeBalance('Rp0');
  expect(await see('Hello, Siti Contoh')).toBeOnTheScreen();
  expect(await see('No transactions yet')).toBeOnTheScreen();
});

test('a landline number is refused before anything is sent', async () => {
  await launchApp();
  await type('Mobile number', '021 555 0100');
  await tap('Send code');

  await see(/Enter an Indonesian mobile number/);
  expect(traffic.join()).not.toContain('/auth/otp');
});

test('a wrong code says how many tries are left, and the right one still works', async () => {
  const { phone } = await sandbox.signUp({ balance: 50_000 });
  await sandbox.advance(61);
  await askForCode(phone);
  const code = await sandbox.codeFor(phone);
  await type('Code', code === '000000' ? '111111' : '000000');
  await see('Wrong code. 4 tries left.');

  await type('Code', `${code.slice(0, 3)} ${code.slice(3)}`);
  await seeBalance('Rp50,000');
});

test('going back and on again uses the code already sent', async () => {
  await askForCode(randomPhone());
  await tap('Back');
  await tap('Send code');

  await see(/^New code in/);
  expect(traffic.filter((line) => line.includes('/auth/otp'))).toHaveLength(1);
});

test('after a restart, the code that was sent can still be typed', async () => {
  const phone = randomPhone();
  await askForCode(phone);
  await restartApp();
  await type('Code', await sandbox.codeFor(phone));

  await see('Set up your account');
  expect(traffic.filter((line) => line.includes('/auth/otp'))).toHaveLength(1);
});

test('a code that arrives without the server’s reply can be typed', async () => {
  const phone = randomPhone();
  intercept('POST /auth/otp', (send) => send().then(cut));
  await launchApp();
  await type('Mobile number', phone);
  await tap('Send code');
  await tap('I have a code');
  await type('Code', await sandbox.codeFor(phone));

  expect(await see('Set up your account')).toBeOnTheScreen();
});

test('a sign-up that was interrupted resumes at the name and PIN', async () => {
  await verifyNewNumber();
  await see('Set up your account');

  await restartApp();
  expect(await see('Set up your account')).toBeOnTheScreen();
});

test('the language can be changed before signing in, and is remembered', async () => {
  await launchApp();
  await tap('Bahasa Indonesia');
  await restartApp();
  expect(await see('Kirim kode')).toBeOnTheScreen();
});

test('live mode says nothing of play money', async () => {
  intercept(
    'GET /health',
    rewrite((health) => ({ ...health, mode: 'live' }))
  );
  await askForCode(randomPhone());
  await see(/^New code in/);

  await waitFor(() => expect(useConnection.getState().mode).toBe('live'));
  expect(screen.queryByText(/play money|sandbox/i)).toBeNull();
});
