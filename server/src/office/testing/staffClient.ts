import { setTimeout as sleep } from 'node:timers/promises';
import { formatRupiah } from '@topup/contract';
import { URI } from 'otpauth';
import type { TOTP } from 'otpauth';
import { DEMO_STAFF } from '../../../../sandbox/src/demoStaff';

type Fields = Record<string, string>;

const ENTITIES: Fields = {
  'amp': '&',
  'lt': '<',
  'gt': '>',
  'quot': '"',
  '#39': "'",
};

function unescape(markup: string): string {
  return markup.replace(/&(\w+|#39);/g, (all, name) => ENTITIES[name] ?? all);
}

/** What a browser would send for each form of a page, untouched. */
function formsOf(markup: string): Fields[] {
  return [...markup.matchAll(/<form.*?<\/form>/gs)].map(([form]) => {
    const fields: Fields = {};
    for (const [tag] of form.matchAll(/<input[^>]*>|<select.*?<\/select>/gs)) {
      const name = /name="([^"]*)"/.exec(tag)?.[1];
      const value =
        /value="([^"]*)"\s+selected/.exec(tag) ?? /value="([^"]*)"/.exec(tag);
      if (name && value) fields[name] = unescape(value[1] ?? '');
    }
    return fields;
  });
}

/** As an English page writes it. */
export const rupiah = (amount: number) => formatRupiah(amount, 'en');

export function postSignIn(url: string, credentials: Fields, headers = {}) {
  return fetch(`${url}/office/sign-in`, {
    method: 'POST',
    body: new URLSearchParams(credentials),
    headers,
    redirect: 'manual',
  });
}

/** What each member's phone holds, by username. */
const authenticators = new Map<string, { app: TOTP; lastStep: number }>();

/** The authenticator that an enrolment page sets up. */
export function authenticatorIn(markup: string): TOTP | undefined {
  const uri = /href="(otpauth:[^"]*)"/.exec(markup)?.[1];
  return uri ? (URI.parse(unescape(uri)) as TOTP) : undefined;
}

/** A code works once, and the server takes the next one early. A third within 30 s waits. */
async function unusedCode(username: string): Promise<string> {
  const held = authenticators.get(username);
  if (!held) throw new Error(`${username} enrolled somewhere else`);
  const periodMs = held.app.period * 1000;
  const step = Math.max(held.app.counter(), held.lastStep + 1);
  held.lastStep = step;
  await sleep(Math.max(0, (step - 1) * periodMs + 50 - Date.now()));
  return held.app.generate({ timestamp: step * periodMs });
}

/** Signs in to the back office, enrolling and giving a code where it asks, and uses its forms over HTTP. */
export async function signInToOffice(
  url: string,
  credentials = DEMO_STAFF,
  headers = {}
) {
  const signIn = await postSignIn(url, credentials, headers);
  const cookie = signIn.headers.get('set-cookie')?.split(';')[0];
  if (!cookie) throw new Error(`Staff sign-in answered ${signIn.status}`);
  const office = officeClient(url, cookie, headers);
  const first = await office.open(
    signIn.headers.get('location')?.replace('/office', '') ?? ''
  );
  const { path, markup, csrf } = first;
  if (path !== '/code') return { ...office, landing: first };
  const app = authenticatorIn(markup);
  if (app) authenticators.set(credentials.username, { app, lastStep: 0 });
  const code = await unusedCode(credentials.username);
  const landing = await office.post('/code', { csrf, code });
  if (landing.path === '/code') throw new Error(landing.text);
  return { ...office, landing };
}

export function officeClient(url: string, cookie: string, always = {}) {
  async function send(path: string, body?: RequestInit['body'], headers = {}) {
    const response = await fetch(`${url}/office${path}`, {
      method: body ? 'POST' : 'GET',
      body,
      headers: { cookie, ...always, ...headers },
    });
    const markup = await response.text();
    const main = /<main.*<\/main>/s.exec(markup)?.[0] ?? '';
    const forms = formsOf(markup);
    return {
      status: response.status,
      path: new URL(response.url).pathname.replace('/office', ''),
      markup,
      text: unescape(main.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ')),
      forms,
      csrf: forms[0]?.csrf ?? '',
      form(action: string): Fields {
        const form = forms.find((fields) => fields.action === action);
        if (!form) throw new Error(`${path} has no form for "${action}"`);
        return form;
      },
    };
  }
  const open = (path: string) => send(path);
  const post = (path: string, fields: Fields, headers = {}) =>
    send(path, new URLSearchParams(fields), headers);

  /** The fields of a page's form, with a reason and `changes` typed in. */
  async function fill(path: string, action: string, changes: Fields = {}) {
    const form = (await open(path)).form(action);
    return { ...form, reason: 'Checked by phone', ...changes };
  }

  return {
    cookie,
    open,
    post,
    fill,
    act: async (path: string, action: string, changes?: Fields) =>
      post(path, await fill(path, action, changes)),
    async upload(
      file: string | Buffer,
      fields: Fields = {},
      path = '/price-list'
    ) {
      const body = new FormData();
      const { csrf } = await open(path);
      for (const [name, value] of Object.entries({ csrf, ...fields })) {
        body.set(name, value);
      }
      body.set('file', new Blob([file]), 'prices.csv');
      return send(path, body);
    },
  };
}
