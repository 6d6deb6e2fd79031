import { describe, expect, test } from 'vitest';
import { useSandbox } from '../sandbox/src/testing/useSandbox';
import { androidPhone, cut, loseReply } from './testing/androidPhone';

const sandbox = useSandbox();

describe('with an order in doubt, and a Keystore that', () => {
  async function restartInDoubt(keystoreFaults) {
    const phone = androidPhone(sandbox);
    const customer = await phone.open();
    phone.meddlers.set('POST /orders', loseReply);
    phone.meddlers.set('POST /orders/resolve', cut);
    await phone.buyData('081200000001');
    await phone.see(/^Checking your order/);
    phone.keystoreFaultsLeft = keystoreFaults;
    phone.launch();
    return { phone, customer };
  }

  test('fails once, the user stays signed in', async () => {
    const { phone } = await restartInDoubt(1);
    await phone.see(/^Hello/);
    await phone.see(/^Checking your order/);
    expect(phone.keystoreFaultsLeft).toBe(0);
  });

  test('fails for a whole run, the next start has everything', async () => {
    const { phone } = await restartInDoubt(Infinity);
    await phone.see(/could not open your saved sign-in/);
    phone.keystoreFaultsLeft = 0;
    phone.launch();
    await phone.see(/^Checking your order/);
  });

  test('fails for good, signing in again brings the order back', async () => {
    const { phone, customer } = await restartInDoubt(Infinity);
    await phone.signIn(customer);
    await phone.see(/^Checking your order/);
  });

  test('fails for good, another user gets nothing of the first', async () => {
    const { phone } = await restartInDoubt(Infinity);
    await phone.signIn(await sandbox.signUp());
    await phone.see('No transactions yet');
    expect([...phone.texts(), ...phone.storage].join()).not.toContain(
      '081200000001'
    );
  });
});

test('a category of 8,000 products is read back from the phone', async () => {
  const phone = androidPhone(sandbox);
  await phone.open();
  await phone.find('button', 'Electricity Token');
  phone.meddlers.set('GET /catalogue', async (send) => {
    const response = await send();
    const [first] = (await response.json()).products;
    const products = Array.from({ length: 8000 }, (_, index) => ({
      ...first,
      code: `PLN${index}`,
      name: `Token ⚡🔌 ${index}`,
    }));
    return new Response(JSON.stringify({ products }), response);
  });
  await phone.tap('Electricity Token');
  await phone.see('Token ⚡🔌 0');

  phone.meddlers.set('GET /catalogue', cut);
  phone.launch();
  await phone.tap('Electricity Token');
  await phone.see('Token ⚡🔌 0');
});
