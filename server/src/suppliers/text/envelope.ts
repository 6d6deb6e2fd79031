import { storable } from '../../util/storable';

/** The names that suppliers give each field, likeliest first. */
const NAMES = {
  text: ['message', 'msg', 'pesan'],
  reference: ['refid', 'ref_id', 'reffid', 'clientid', 'idtrx'],
  status: ['status'],
  statusText: ['status_text'],
  remark: ['keterangan'],
  product: ['kode_produk', 'produk', 'product', 'kp'],
  destination: ['tujuan', 'dest', 'msisdn'],
  sn: ['sn'],
  price: ['harga', 'price'],
  balance: ['saldo', 'balance'],
};

/** A message with whatever fields came around it. */
export type Envelope = Partial<Record<keyof typeof NAMES, string>> & {
  text: string;
  /** For staff, where there is no message. */
  raw: string;
  /** Every field, by its name in lower case. */
  fields: ReadonlyMap<string, string>;
};

type Fields = [name: string, value: unknown][];

const NESTING_MAX = 2;

const FORM = /^(\w+=[^&]*&)*(status|statuscode|message)=/i;
const UNESCAPED_MESSAGE =
  /(?<=^|&)message=(?=[^&]* )(.*?)(?=(?:&\w+=[^& ]*)*$)/is;

export function asObject(value: unknown): object | undefined {
  if (typeof value === 'object') return value ?? undefined;
  if (typeof value !== 'string' || !/^\s*[{[]/.test(value)) return undefined;
  try {
    return JSON.parse(value) as object;
  } catch {
    return undefined;
  }
}

/** A field may hold more JSON, even as a string. Outer fields come first. */
function jsonFields(object: object, depth = 0): Fields {
  const own: Fields = [];
  const nested: Fields = [];
  for (const [name, value] of Object.entries(object)) {
    const inner = asObject(value);
    if (!inner) own.push([name, value]);
    else if (depth < NESTING_MAX) nested.push(...jsonFields(inner, depth + 1));
  }
  return [...own, ...nested];
}

function formFields(form: string): Fields {
  // Decoding an unescaped message would lose its plus signs and ampersands.
  const message = UNESCAPED_MESSAGE.exec(form)?.[1];
  const escaped = new URLSearchParams(form.replace(UNESCAPED_MESSAGE, ''));
  return jsonFields({ message, ...Object.fromEntries(escaped) });
}

function bodyFields(body: string): Fields {
  const json = asObject(body);
  if (json) return jsonFields(json);
  return FORM.test(body) ? formFields(body) : [['message', body]];
}

/** A body is free text, a form or JSON. A callback may have a query too. */
export function unwrap(body: string, query = ''): Envelope {
  const fields = new Map<string, string>();
  const found = [...bodyFields(body.trim()), ...formFields(query)];
  for (const [name, value] of found) {
    const [key, text] = [name.toLowerCase(), String(value ?? '').trim()];
    if (text && !fields.has(key)) fields.set(key, storable(text));
  }
  const envelope: Envelope = { text: '', raw: storable(body || query), fields };
  for (const [field, names] of Object.entries(NAMES)) {
    const value = names.map((name) => fields.get(name)).find(Boolean);
    if (value) envelope[field as keyof typeof NAMES] = value;
  }
  return envelope;
}
