import { request } from 'undici';
import type { Settings } from '../../../server/src/settings';
import { CALLBACK_SECRET } from '../demoSettings';
import { serveLocally } from '../serveLocally';
import type { Answer } from '../serveLocally';

/** Nothing cuts the connection. */
type Fate = string | Answer | undefined;

/** Decides the fate of one order, check or probe. */
export type Meddler = (
  call: Record<string, string>,
  deliver: () => Promise<string>
) => Promise<Fate> | Fate;

export const FAITHFUL: Meddler = (_, deliver) => deliver();

/** A line between the server and the stand-in supplier, on which a test causes faults. */
export async function startSupplierLink(
  changes: Partial<Settings['supplier']> = {}
) {
  let supplierUrl = '';
  const link = {
    meddle: FAITHFUL,
    calls: [] as Record<string, string>[],
    /** Pass as the sandbox's `adjust`. */
    attach(settings: Settings): Settings {
      supplierUrl = settings.supplier.url;
      return {
        ...settings,
        supplier: { ...settings.supplier, ...changes, url: server.url },
      };
    },
    setOpen: (isOpen: boolean) => server.setOpen(isOpen),
  };
  const server = await serveLocally(
    async ({ pathname, search, searchParams }) => {
      const deliver = async () =>
        (await request(supplierUrl + pathname + search)).body.text();
      if (pathname !== '/trx') return { text: await deliver() };
      const call = Object.fromEntries(searchParams);
      link.calls.push(call);
      const fate = await link.meddle(call, deliver);
      return typeof fate === 'string' ? { text: fate } : fate;
    }
  );
  return link;
}

export async function sendCallback(
  serverUrl: string,
  fields: Record<string, string>,
  secret = CALLBACK_SECRET
): Promise<number> {
  const { statusCode, body } = await request(
    `${serverUrl}/hooks/supplier/${secret}?${new URLSearchParams(fields)}`
  );
  await body.dump();
  return statusCode;
}
