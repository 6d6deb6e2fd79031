import { once } from 'node:events';
import { createServer } from 'node:http';
import type { IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK = '127.0.0.1';

export interface Answer {
  status?: number;
  text: string;
}

export interface LocalServer {
  url: string;
  /** While closed it refuses connections, and it reopens at the same address. */
  setOpen(isOpen: boolean): Promise<void>;
}

/** A plain-text HTTP server on loopback. No answer cuts the connection. */
export async function serveLocally(
  handle: (
    url: URL,
    request: IncomingMessage
  ) => Promise<Answer | undefined> | Answer | undefined
): Promise<LocalServer> {
  const server = createServer(async (request, response) => {
    try {
      const answer = await handle(
        new URL(request.url ?? '/', 'http://local'),
        request
      );
      if (!answer) response.destroy();
      else response.writeHead(answer.status ?? 200).end(answer.text);
    } catch {
      response.writeHead(500).end();
    }
  });
  await once(server.listen(0, LOOPBACK), 'listening');
  const { port } = server.address() as AddressInfo;

  async function change(isOpen: boolean): Promise<void> {
    if (isOpen === server.listening) return;
    if (isOpen) server.listen(port, LOOPBACK);
    else server.close().closeAllConnections();
    await once(server, isOpen ? 'listening' : 'close');
  }

  let lastChange = Promise.resolve();
  return {
    url: `http://${LOOPBACK}:${port}`,
    setOpen(isOpen) {
      lastChange = lastChange.catch(() => {}).then(() => change(isOpen));
      return lastChange;
    },
  };
}
