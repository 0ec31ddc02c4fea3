// Renders the app icons and the splash image from assets/logo.svg.
import fs from 'node:fs';
import path from 'node:path';
import { launchChromium } from '../tests/browser/support/launchChromium.js';

const ASSET_DIRECTORY = path.resolve(import.meta.dirname, '../assets');
const IMAGE_SIZE = 1024;
const ICON_BACKGROUND = 'linear-gradient(#16305A, #0B1B32)';

// Android may mask an adaptive icon to a circle of 61% of its width; this scale stays inside it.
const ADAPTIVE_ICON_SCALE = 0.68;

const IMAGES = [
  { fileName: 'icon.png', scale: 1, background: ICON_BACKGROUND },
  { fileName: 'adaptive-icon.png', scale: ADAPTIVE_ICON_SCALE },
  { fileName: 'monochrome-icon.png', scale: ADAPTIVE_ICON_SCALE, filter: 'brightness(0)' },
  { fileName: 'splash.png', scale: 1 },
];

const logoSvg = fs.readFileSync(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');
const browser = await launchChromium();
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });

for (const { fileName, scale, background = 'none', filter = 'none' } of IMAGES) {
  await page.setContent(`<style>
    body { margin: 0; height: ${IMAGE_SIZE}px; background: ${background}; }
    svg { display: block; scale: ${scale}; filter: ${filter}; }
  </style>${logoSvg}`);
  await page.screenshot({
    path: path.join(ASSET_DIRECTORY, fileName),
    omitBackground: background === 'none',
  });
}
await browser.close();
