import { afterEach, beforeEach } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { phone, setConnected } from './phone';

/** The app's requests, as "GET /me 200". The test's own client is left alone. */
export const traffic = [];

const rules = new Map();

/** `handle` gets a function that really sends the request, and gives the response. */
export function intercept(route, handle) {
  rules.set(route, handle);
  return () => rules.delete(route);
}

export const cut = () =>
  Promise.reject(new TypeError('Network request failed'));

/** A stalled link: the requests neither fail nor get an answer. */
export const hang = (...routes) =>
  routes.forEach((route) => intercept(route, () => new Promise(() => {})));

/** Passes the real answer on, with its body changed. */
export const rewrite = (change) => async (send) => {
  const response = await send();
  if (!response.ok) return response;
  const { status, headers } = response;
  return new Response(JSON.stringify(change(await response.json())), {
    status,
    headers,
  });
};

export const setOnline = (isOnline) => act(async () => setConnected(isOnline));

const realFetch = globalThis.fetch;

globalThis.fetch = async (request, options) => {
  // Only axios passes a Request.
  if (!(request instanceof Request)) return realFetch(request, options);
  if (!phone.isConnected) return cut();
  const { pathname, search } = new URL(request.url);
  const route = `${request.method} ${pathname}${search}`;
  const send = () => realFetch(request, options);
  const response = await (rules.get(route)?.(send) ?? send());
  traffic.push(`${route} ${response.status}`);
  return response;
};

beforeEach(() => void traffic.splice(0));
afterEach(() => rules.clear());
