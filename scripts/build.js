import { readFileSync, rmSync } from 'node:fs';
import { build as bundleServer } from 'esbuild';
import { build as bundleBrowser } from 'vite';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

rmSync('dist', { recursive: true, force: true });
for (const mode of ['live', 'sandbox']) {
  await bundleBrowser({ root: 'browser', mode, logLevel: 'warn' });
}
// Last, because its presence and age are what mark a finished build.
await bundleServer({
  entryPoints: { topup: 'cli/main.ts' },
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(dependencies),
});
