const { resolveApiAddress } = require('./apiAddressSetting');

test.each([
  ['https://api.example.com', 'https://api.example.com'],
  [' HTTPS://API.example.com/ ', 'https://api.example.com'],
  ['https://example.com:8443/topup/', 'https://example.com:8443/topup'],
])('a release takes %j as %s', (setting, address) => {
  expect(resolveApiAddress(setting, true)).toBe(address);
});

test.each([undefined, '', 'api.example.com', 'http://api.example.com'])(
  'a release refuses %j',
  (setting) => {
    expect(() => resolveApiAddress(setting, true)).toThrow(/only https/);
  }
);

test('a password is never built into the app', () => {
  expect(() => resolveApiAddress('https://me:pw@example.com', true)).toThrow(
    /only a host/
  );
});

test('a debug build may use http, and defaults to the local sandbox', () => {
  expect(resolveApiAddress('http://10.0.2.2:4000', false)).toBe(
    'http://10.0.2.2:4000'
  );
  expect(resolveApiAddress(undefined, false)).toBe('http://localhost:3000');
});
