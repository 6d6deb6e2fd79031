import { withoutSecrets } from './withoutSecrets';

const TOKEN = 'qXw_LkPzvNrTbYhGfDsAeUiOmJcV-qXwLkPzvNrTbYh';

test.each([
  ['Wrong PIN 482913', 'Wrong PIN #'],
  ['No user +62 812-3456-7890', 'No user +# #-#-#'],
  ['pin 4,8,2 or ４８２', 'pin #,#,# or #'],
  ['Cannot save {"name":\n"Siti"}', 'Cannot save [hidden]'],
  [`Bearer ${TOKEN} expired`, 'Bearer [hidden] expired'],
  [
    "Cannot read property 'price' of null",
    "Cannot read property 'price' of null",
  ],
])('%j is reported as %j', (message, safe) => {
  expect(withoutSecrets(new Error(message)).message).toBe(safe);
});

test('keeps the frames, and drops the message that the stack repeats', () => {
  const error = new TypeError('Bad PIN\n    at 482913:1:2');
  error.stack = `TypeError: ${error.message}\n    at pay (address at index.android.bundle:1:204817)`;
  expect(withoutSecrets(error).stack).toBe(
    'TypeError: Bad PIN\n    at #:#:#\n    at pay (address at index.android.bundle:1:204817)'
  );
});

test('drops what is attached to an error', () => {
  const error = Object.assign(new Error('timeout', { cause: TOKEN }), {
    config: { data: '{"pin":"482913"}' },
  });
  expect(Object.getOwnPropertyNames(withoutSecrets(error)).sort()).toEqual([
    'message',
    'name',
    'stack',
  ]);
});

test.each([TOKEN, { pin: '482913' }, null])(
  'says only the type of a thrown %j',
  (thrown) => {
    expect(withoutSecrets(thrown).message).toBe(
      `Something other than an Error: ${typeof thrown}`
    );
  }
);
