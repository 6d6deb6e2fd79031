import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { sandboxClient } from '../sandbox/src/testing/client';
import { runProgram, startProgram } from '../sandbox/src/testing/programs';
import { appScriptAt } from './testing/appScript';

const INSTALL_TIMEOUT_MS = 900_000;
const PHONE_TOOLCHAIN =
  /^(@?react|metro|hermes|@babel|@firebase|jest|vite$|typescript$|esbuild$)/;

const folder = mkdtempSync(join(tmpdir(), 'topup-package-'));
const repository = join(folder, 'repository');
const run = (cwd, command, ...args) => runProgram(command, args, { cwd });

/** What a fresh clone holds: nothing installed and nothing built. */
beforeAll(async () => {
  const listed = await run(
    '.',
    'git',
    'ls-files',
    '-z',
    '-co',
    '--exclude-standard'
  );
  for (const file of listed.split('\0').filter((path) => existsSync(path))) {
    cpSync(file, join(repository, file));
  }
  const git = (...args) =>
    run(
      repository,
      'git',
      '-c',
      'user.name=test',
      '-c',
      'user.email=test@example.com',
      ...args
    );
  await git('init');
  await git('add', '.');
  await git('commit', '--no-verify', '--no-gpg-sign', '-m', 'Snapshot');
});
afterAll(() => rmSync(folder, { recursive: true }), INSTALL_TIMEOUT_MS);

async function expectToSell(command, cwd) {
  const env = { PATH: process.env.PATH, PORT: '0' };
  const server = startProgram(command, ['sandbox'], { cwd, env });
  try {
    const url = await server.printed(/Open (http:\S+)\n/);
    expect(await appScriptAt(url)).toContain('Top Up Balance');
    expect(await (await fetch(`${url}/office`)).text()).toContain(
      'Staff sign-in'
    );

    const user = await sandboxClient(url).signUp({ balance: 100_000 });
    expect((await user.settled((await user.buy()).id)).status).toBe('success');
    expect(await user.balance()).toBe(75_000);
  } finally {
    await server.stop();
  }
}

function expectNoPhoneToolchain(root) {
  const installed = readdirSync(root, { recursive: true }).flatMap(
    (path) => /(?:^|\/)node_modules\/([^/]+)$/.exec(path)?.[1] ?? []
  );
  expect(installed).toContain('fastify');
  expect(installed.filter((name) => PHONE_TOOLCHAIN.test(name))).toEqual([]);
}

it(
  'installs from a git URL, and sells',
  async () => {
    const home = join(folder, 'from-git');
    mkdirSync(home);
    writeFileSync(join(home, 'package.json'), '{}');
    await run(
      home,
      'npm',
      'install',
      '--no-audit',
      `git+${pathToFileURL(repository)}`
    );
    expectNoPhoneToolchain(home);
    await expectToSell(join(home, 'node_modules/.bin/topup'), home);
  },
  INSTALL_TIMEOUT_MS
);

it(
  'installs from the tarball of a fresh clone, and sells',
  async () => {
    const home = join(folder, 'from-tarball');
    mkdirSync(home);
    await run(repository, 'npm', 'pack', '--pack-destination', home);
    const [tarball] = readdirSync(home);
    await run(
      home,
      'npm',
      'install',
      '--no-audit',
      '--global',
      '--prefix',
      home,
      `./${tarball}`
    );
    expectNoPhoneToolchain(home);
    await expectToSell(join(home, 'bin/topup'), home);
  },
  INSTALL_TIMEOUT_MS
);
