// Draws the app's mark for Android, iOS and the web. Run it after changing the shapes.
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { PNG } = require('pngjs');

const PAGE = '#1a1a1a';
const ACCENT = '#81b0ff';

// On Android's 108-unit grid, inside its safe circle: a card, a wallet, an arrow and a clasp.
const MARK = [
  'M35,39l27.5,-8.3a5,5 0 0 1 6.3,3.6l1.2,4.7z',
  'M37,42h34a7,7 0 0 1 7,7v2h-9.5a7.5,7.5 0 0 0 0,15h9.5v2a7,7 0 0 1 -7,7h-34a7,7 0 0 1 -7,-7v-19a7,7 0 0 1 7,-7z',
  'M44.09,49.59l-6.5,6.5a2,2 0 0 0 2.82,2.82l3.09,-3.08v10.17a2,2 0 0 0 4,0v-10.17l3.09,3.08a2,2 0 0 0 2.82,-2.82l-6.5,-6.5a2,2 0 0 0 -2.82,0z',
  'M68.5,53.5h9.5a2,2 0 0 1 2,2v6a2,2 0 0 1 -2,2h-9.5a5,5 0 0 1 0,-10z',
  'M66.75,58.5a2,2 0 0 1 4,0a2,2 0 0 1 -4,0z',
].join(' ');

const SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="16 16 76 76">
  <rect width="108" height="108" fill="${PAGE}"/>
  <path fill="${ACCENT}" fill-rule="evenodd" d="${MARK}"/>
</svg>
`;

const ANDROID_VECTOR = `<?xml version="1.0" encoding="utf-8"?>
<!-- Written by scripts/drawIcon.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="${ACCENT}"
        android:fillType="evenOdd"
        android:pathData="${MARK}" />
</vector>
`;

function write(file, content) {
  const target = path.join(__dirname, '..', file);
  mkdirSync(path.dirname(target), { recursive: true });
  writeFileSync(target, content);
}

async function drawPng(size) {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
  });
  const page = await browser.newPage({
    viewport: { width: size, height: size },
  });
  await page.goto(`data:image/svg+xml,${encodeURIComponent(SVG)}`);
  const picture = PNG.sync.read(await page.screenshot());
  await browser.close();
  // The App Store refuses an icon with an alpha channel.
  return PNG.sync.write(picture, { colorType: 2 });
}

async function main() {
  const catalogue = 'ios/TopUp/Images.xcassets';
  write('assets/icon.svg', SVG);
  write('android/app/src/main/res/drawable/mark.xml', ANDROID_VECTOR);
  write(`${catalogue}/Mark.imageset/mark.svg`, SVG);
  write(`${catalogue}/AppIcon.appiconset/icon.png`, await drawPng(1024));
}

main();
