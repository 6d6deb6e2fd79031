import { inspect } from 'node:util';
import { cut, intercept } from '../../testing/network';
import { phone } from '../../testing/phone';
import { callApi, setApiSession } from './client';

const onRejected = jest.fn();

async function failureOf(answer) {
  phone.apiAddress = 'http://127.0.0.1';
  setApiSession({ token: 'secret-token', onRejected });
  intercept('POST /orders', answer);
  const request = { method: 'POST', path: '/orders', body: { pin: '482913' } };
  return callApi(request).catch((error) => error);
}

test('a failure carries neither the PIN nor the token', async () => {
  const error = await failureOf(cut);

  expect(error.code).toBe('unreachable');
  expect(inspect(error, { depth: null, showHidden: true })).not.toMatch(
    /482913|secret-token/
  );
});

test.each([200, 401, 503])(
  'a %d from a Wi-Fi sign-in page is no answer, and signs no one out',
  async (status) => {
    const error = await failureOf(
      async () => new Response('<h1>Sign in</h1>', { status })
    );

    expect(error.code).toBe('unreachable');
    expect(onRejected).not.toHaveBeenCalled();
  }
);
