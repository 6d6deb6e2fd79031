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

export function postSignIn(url: string, credentials: Fields, headers = {}) {
  return fetch(`${url}/office/sign-in`, {
    method: 'POST',
    body: new URLSearchParams(credentials),
    headers,
    redirect: 'manual',
  });
}

/** Signs in to the back office, and uses its forms over HTTP. */
export async function signInToOffice(url: string, credentials = DEMO_STAFF) {
  const signIn = await postSignIn(url, credentials);
  const cookie = signIn.headers.get('set-cookie')?.split(';')[0];
  if (!cookie) throw new Error(`Staff sign-in answered ${signIn.status}`);
  return officeClient(url, cookie);
}

export function officeClient(url: string, cookie: string) {
  async function send(path: string, body?: RequestInit['body'], headers = {}) {
    const response = await fetch(`${url}/office${path}`, {
      method: body ? 'POST' : 'GET',
      body,
      headers: { cookie, ...headers },
    });
    const markup = await response.text();
    const main = /<main.*<\/main>/s.exec(markup)?.[0] ?? '';
    const forms = formsOf(markup);
    return {
      status: response.status,
      path: new URL(response.url).pathname.replace('/office', ''),
      markup,
      text: unescape(main.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ')),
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
