import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { decodeEscPos } from '../app/src/testing/decodeEscPos';
import { useSandbox } from '../sandbox/src/testing/useSandbox';
import { androidPhone, NO_SIGNAL } from './testing/androidPhone';

const sandbox = useSandbox();
const PATIENT = { timeout: 20_000 };

test('a dialog asks for the keyboard once it is shown', async () => {
  const phone = androidPhone(sandbox);
  await phone.open();
  await phone.buyData('081200000001');
  await phone.tap(/^Edit/);
  const { tag } = await phone.find('field', 'Selling price');
  await expect.poll(phone.focusedTag, PATIENT).toBe(tag);
});

test('the open date picker is left alone while the screen behind it changes', async () => {
  const phone = androidPhone(sandbox);
  await phone.open();
  await phone.tap('History');
  await phone.tap('Dates');
  await phone.tap('Choose dates');
  await phone.tap(/^From/);
  await expect.poll(() => phone.datePickers, PATIENT).not.toEqual([]);

  for (const network of [NO_SIGNAL, {}]) {
    phone.setNetwork(network);
    await phone.finishRequests();
  }
  expect(phone.datePickers).toHaveLength(1);
  const timestamp = new Date(2025, 2, 9, 12).getTime();
  phone.datePickers[0].resolve({ action: 'dateSetAction', timestamp });
  await phone.find('button', 'From: 9 Mar 2025');
});

test('TalkBack is told of a field’s error, of each PIN digit and of a wrong PIN', async () => {
  const phone = androidPhone(sandbox);
  await phone.open();
  await phone.chooseData('0812');
  const error = await phone.find('announcement', /digits/);
  const field = await phone.find('field', 'Phone number');
  expect(field.props.accessibilityHint).toBe(phone.nameOf(error));

  await phone.type('Phone number', '081200000001');
  await phone.tap(/Telkomsel Internet 4 GB/);
  await phone.enterPin('0');
  await phone.find('announcement', '1 of 6 digits entered');
  await phone.enterPin('00000');
  await phone.find('announcement', /^Wrong PIN/);
});

test('a receipt goes to RawBT in one tap, and without RawBT the app says what to do', async () => {
  const phone = androidPhone(sandbox);
  await phone.open();
  await phone.buyData('081200000001');
  await phone.tap('Receipt');
  await phone.tap('SN large');
  await phone.tap('Print');
  await phone.see(/^No printing app answered/);
  await phone.tap('Send to another app');
  await expect
    .poll(() => phone.sharedTexts, PATIENT)
    .toEqual([expect.stringMatching(/^Phone number {8}081200000001$/m)]);
  await phone.tap('Get RawBT on Google Play');
  await phone.tap('Close');
  await phone.seeNo(/^No printing app answered/);

  phone.hasRawBt = true;
  await phone.tap('Print');
  await expect
    .poll(() => phone.openedLinks, PATIENT)
    .toEqual([
      'https://play.google.com/store/apps/details?id=ru.a402d.rawbtprinter',
      expect.stringMatching(/^rawbt:base64,[A-Za-z\d+/]+=*$/),
    ]);
  const [, data] = phone.openedLinks[1].split(',');
  const { lines } = decodeEscPos(Buffer.from(data, 'base64'));
  expect(lines.map(({ text }) => text)).toContain(
    'Phone number        081200000001'
  );
  expect(lines.filter(({ width }) => width === 2)).not.toEqual([]);
});

test('Firebase ends the app on a fatal error alone', async () => {
  const settings = JSON.parse(readFileSync('app/firebase.json'))[
    'react-native'
  ];
  const reports = [];
  const phone = androidPhone(sandbox, { crashlytics: { settings, reports } });
  phone.launch();
  await phone.see('Sign in');

  phone.evaluate(`ErrorUtils.reportError(new Error('Slip 0812'))`);
  await expect.poll(() => reports, PATIENT).toHaveLength(1);
  phone.evaluate(`ErrorUtils.reportFatalError(new Error('Fall 0812'))`);
  await expect.poll(() => reports, PATIENT).toHaveLength(2);
  expect(reports).toEqual([
    { message: 'Slip #', isFatal: false },
    { message: 'Fall #', isFatal: true },
  ]);
  expect(phone.errors.splice(0)).toEqual(['Error: Slip #']);
});
