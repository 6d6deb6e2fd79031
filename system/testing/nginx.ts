import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { listening } from './listening';
import type { SellersMachine } from './sellersMachine';

const NGINX = '/usr/sbin/nginx';
const LOGS = ['access.log', 'error.log'];
const TEMPORARY = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

/** Like Debian's, which logs everything, with each path moved to where any user may write. */
const MAIN = `daemon off;
pid nginx.pid;
error_log error.log;
events {}
http {
  access_log access.log;
  gzip on;
  ${TEMPORARY.map((kind) => `${kind}_temp_path ${kind};`).join('\n')}
  include topup.conf;
}`;

/** Debian's nginx with the installed package's block, and the certificate in `folder`. */
export async function startNginx(
  { home, start }: SellersMachine,
  folder: string,
  port: number,
  upstreamPort: number
) {
  if (!existsSync(NGINX))
    throw new Error('This needs the Debian package nginx');
  const shipped =
    '.local/lib/node_modules/top-up-marketplace/deploy/nginx.conf';
  const block = readFileSync(join(home, shipped), 'utf8')
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace('127.0.0.1:3000', `127.0.0.1:${upstreamPort}`)
    .replaceAll('/etc/letsencrypt/live/toko.example', folder);
  writeFileSync(join(folder, 'topup.conf'), block);
  writeFileSync(join(folder, 'nginx.conf'), MAIN);
  const nginx = start(
    `exec ${NGINX} -p "$PWD" -c nginx.conf -e stderr`,
    folder
  );
  await listening(port);
  return {
    logs: () =>
      LOGS.map((name) => join(folder, name))
        .filter(existsSync)
        .map((path) => readFileSync(path, 'utf8'))
        .concat(nginx.output())
        .join('\n'),
    stop: () => nginx.stop(),
  };
}
