// Does all of a release build that needs no SDK: linking, codegen, Metro and Hermes.
const { execFileSync } = require('node:child_process');
const { mkdirSync, rmSync, statSync } = require('node:fs');
const path = require('node:path');
const { SETTING } = require('./apiAddressSetting');

const ANDROID_MAX_BYTES = 3_000_000;
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const app = path.join(__dirname, '..');
const output = path.join(app, 'dist');

function inPackage(name, ...parts) {
  return path.join(require.resolve(`${name}/package.json`), '..', ...parts);
}

function run(program, args) {
  return execFileSync(program, args, {
    cwd: app,
    // These bundles are only measured, so any https address will do.
    env: { [SETTING]: 'https://api.example.com', ...process.env },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function reactNative(command, options = {}) {
  const flags = Object.entries(options).map(([key, to]) => `--${key}=${to}`);
  const cli = inPackage('react-native', 'cli.js');
  return run(process.execPath, [cli, command, ...flags]);
}

function checkLinking(platform) {
  const config = JSON.parse(reactNative('config', { platform }));
  if (!config.project[platform]) {
    throw new Error(`React Native finds no ${platform} project.`);
  }
  const linked = Object.values(config.dependencies).filter(
    (library) => library.platforms[platform]
  );
  return linked.length;
}

function compileBytecode(platform, folder) {
  const source = path.join(folder, 'index.js');
  const bytecode = path.join(folder, 'index.hbc');
  reactNative('bundle', {
    'platform': platform,
    'dev': false,
    'minify': false,
    'entry-file': 'index.js',
    'bundle-output': source,
    'assets-dest': folder,
  });
  // The flags of React Native's own release build, which moves debug data into a source map.
  run(inPackage('hermes-compiler', 'hermesc', HERMESC[process.platform]), [
    '-w',
    '-O',
    '-output-source-map',
    '-emit-binary',
    `-out=${bytecode}`,
    source,
  ]);
  return statSync(bytecode).size;
}

const inMegabytes = (bytes) => `${(bytes / 1e6).toFixed(2)} MB`;

rmSync(output, { recursive: true, force: true });
for (const platform of ['android', 'ios']) {
  const folder = path.join(output, platform);
  mkdirSync(folder, { recursive: true });
  const libraries = checkLinking(platform);
  reactNative('codegen', { platform, outputPath: folder });
  const bytes = compileBytecode(platform, folder);
  console.log(
    `${platform}: ${libraries} native libraries, ${inMegabytes(bytes)} of bytecode`
  );
  if (platform === 'android' && bytes > ANDROID_MAX_BYTES) {
    console.error(`That is over ${inMegabytes(ANDROID_MAX_BYTES)}.`);
    process.exitCode = 1;
  }
}
