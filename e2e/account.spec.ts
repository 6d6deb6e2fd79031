import { PIN } from '../sandbox/src/testing/client';
import { signInToOffice } from '../server/src/office/testing/staffClient';
import { expect, test } from './testing/fixtures';

const NEW_PIN = '705816';

async function fillNewPin(app, again = NEW_PIN) {
  await app.field('New 6-digit PIN').fill(NEW_PIN);
  await app.field('Repeat the PIN').fill(again);
}

async function expectOnlyNewPinBuys(customer) {
  expect((await customer.order({ pin: PIN })).code).toBe('pin_wrong');
  expect((await customer.order({ pin: NEW_PIN })).code).toBe('ok');
}

async function askToDelete(app) {
  await app.tap('Profile');
  await app.tap('Delete account');
  await app.page.getByRole('checkbox').click();
  await app.tap('Delete account');
}

const sessionCode = async (customer) =>
  (await customer.send('GET', '/me')).code;
const storedKeys = (page) => page.evaluate('Object.keys(localStorage)');

test('Profile shows the name and number, and the chosen language outlasts a restart', async ({
  app,
  page,
  customer,
}) => {
  await app.tap('Profile');
  await expect(app.text('Siti Contoh')).toBeVisible();
  await expect(app.text((await customer.me()).phone)).toBeVisible();
  await app.expectAccessible();

  await app.option('Indonesia').click();
  await expect(app.heading('Profil')).toBeVisible();
  await page.reload();
  await expect(app.balance).toHaveText('Rp100.000');
});

test('signing out ends the session and leaves nothing of the user behind', async ({
  app,
  page,
  customer,
}) => {
  await app.tap('Profile');
  await app.tap('Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expect(app.field('Mobile number')).toBeVisible();
  await expect.poll(() => sessionCode(customer)).toBe('session_invalid');
  await expect
    .poll(async () =>
      (await storedKeys(page)).filter((key) => !key.startsWith('device:'))
    )
    .toEqual([]);
});

test('the PIN changes only with the current one, typed twice alike', async ({
  app,
  customer,
}) => {
  await app.tap('Profile');
  await app.tap('Change PIN');
  await app.field('Current PIN').fill('111111');
  await fillNewPin(app, '705817');
  await app.tap('Save new PIN');
  await expect(app.text('The two PINs are not the same.')).toBeVisible();

  await fillNewPin(app);
  await app.tap('Save new PIN');
  await expect(app.text('Wrong PIN. 2 tries left.')).toBeVisible();
  await app.expectAccessible();

  await app.field('Current PIN').fill(PIN);
  await app.tap('Save new PIN');
  await expect(app.text('Your PIN is changed')).toBeVisible();
  await expectOnlyNewPinBuys(customer);
});

test('a PIN change whose reply is lost is not called a failure', async ({
  app,
  page,
  customer,
}) => {
  await page.route('**/me/pin', (route) =>
    route.fetch().then(() => route.abort())
  );
  await app.tap('Profile');
  await app.tap('Change PIN');
  await app.field('Current PIN').fill(PIN);
  await fillNewPin(app);
  await app.tap('Save new PIN');

  await expect(app.text(/cannot tell whether your PIN changed/)).toBeVisible();
  await expectOnlyNewPinBuys(customer);
});

test('a forgotten PIN is reset by staff approval and a fresh code', async ({
  app,
  sandbox,
  customer,
}) => {
  await sandbox.advance(61);
  await app.tap('Profile');
  await app.tap('Forgot PIN');
  await app.tap('Ask for a reset');
  await expect(app.text('Waiting for support')).toBeVisible();
  await app.expectAccessible();

  const staff = await signInToOffice(sandbox.url);
  await staff.act(`/users/${(await customer.me()).id}`, 'PIN reset approved');
  await app.tap('Send code');
  await app.tap('Use this code');
  await fillNewPin(app);
  await app.tap('Save new PIN');

  await expect(app.text('Your PIN is changed')).toBeVisible();
  await expectOnlyNewPinBuys(customer);
});

test('deletion needs the balance acknowledged, and its payout reference survives a restart', async ({
  app,
  page,
  sandbox,
  customer,
}) => {
  await app.tap('Profile');
  await app.tap('Delete account');
  await expect(app.text('You still have Rp100,000')).toBeVisible();
  await expect(app.button('Delete account')).toBeDisabled();
  await app.expectAccessible();
  await page.getByRole('checkbox').click();
  await app.tap('Delete account');
  await app.enterPin('111111');
  await expect(app.text('Wrong PIN. 2 tries left.')).toBeVisible();

  await app.enterPin();
  await expect(app.text('Your account is deleted')).toBeVisible();
  await page.reload();
  await expect(app.text('Rp100,000')).toBeVisible();
  await app.expectAccessible();
  await app.tap('Copy payout reference');
  const reference = await app.clipboard();
  expect(reference).toMatch(/^P\w+/);
  const staff = await signInToOffice(sandbox.url);
  expect((await staff.open('/payouts')).text).toContain(reference);
  expect(await sessionCode(customer)).toBe('session_invalid');

  await app.tap('Done');
  await expect(app.field('Mobile number')).toBeVisible();
});

test('a balance that changes has to be acknowledged again', async ({
  app,
  page,
  customer,
}) => {
  await askToDelete(app);
  await customer.fund(20_000);
  await app.enterPin();

  await expect(app.text('Your account was not deleted')).toBeVisible();
  await expect(app.text('You still have Rp120,000')).toBeVisible();
  await expect(page.getByRole('checkbox')).not.toBeChecked();
  expect(await sessionCode(customer)).toBe('ok');
});

test('a deletion whose reply is lost still tells the user how to claim the balance', async ({
  app,
  page,
  customer,
}) => {
  await askToDelete(app);
  await page.route('**/me', (route) =>
    route.request().method() === 'DELETE'
      ? route.fetch().then(() => route.abort())
      : route.continue()
  );
  await app.enterPin();

  await expect(app.text('Your account may be deleted')).toBeVisible();
  await expect(app.text('Rp100,000')).toBeVisible();
  await expect(app.text(/find the payout by your phone number/)).toBeVisible();
  expect(await sessionCode(customer)).toBe('session_invalid');
});
