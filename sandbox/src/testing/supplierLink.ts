import { text } from 'node:stream/consumers';
import { request } from 'undici';
import type { Settings } from '../../../server/src/settings';
import type { SupplierSettings } from '../../../server/src/suppliers/settings';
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

const ORDER_PATHS = ['/trx', '/api/h2h', '/transaction'];

export const FAITHFUL: Meddler = (_, deliver) => deliver();

/** A line between the server and the stand-in supplier, on which a test causes faults. */
export async function startSupplierLink(
  changes: Partial<SupplierSettings> = {}
) {
  let supplierUrl = '';
  const link = {
    meddle: FAITHFUL,
    calls: [] as Record<string, string>[],
    /** Pass as the sandbox's `adjust`. */
    attach(settings: Settings): Settings {
      return {
        ...settings,
        suppliers: [link.lead(settings.suppliers[0] as SupplierSettings)],
      };
    },
    /** The settings of the same supplier, reached through this line. */
    lead(supplier: SupplierSettings): SupplierSettings {
      supplierUrl = supplier.url;
      return { ...supplier, ...changes, url: server.url };
    },
    setOpen: (isOpen: boolean) => server.setOpen(isOpen),
  };
  const server = await serveLocally(
    async ({ pathname, search, searchParams }, incoming) => {
      const body = (await text(incoming)) || undefined;
      let status = 200;
      async function deliver() {
        const answer = await request(supplierUrl + pathname + search, {
          method: body ? 'POST' : 'GET',
          body,
        });
        status = answer.statusCode;
        return answer.body.text();
      }
      if (!ORDER_PATHS.includes(pathname))
        return { text: await deliver(), status };
      const call = body ? JSON.parse(body) : Object.fromEntries(searchParams);
      link.calls.push(call);
      const fate = await link.meddle(call, deliver);
      return typeof fate === 'string' ? { text: fate, status } : fate;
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
