// Renders the PNG files in assets/ from assets/icon.svg. Run with `npx tsx scripts/renderIcons.ts`.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from './chromium';

const NO_BACKGROUND = '#background { display: none }';
const WHITE_MARK = `${NO_BACKGROUND} path { stroke: white } rect { fill: white }`;
/** Android may crop an adaptive icon to the central 66 of its 108 units. */
const ADAPTIVE_SAFE_ZONE = 'svg { scale: 0.64 }';

const ICONS = [
  // iOS applies its own corner mask and rejects transparency.
  { fileName: 'icon.png', size: 1024, css: '#background { rx: 0 }' },
  { fileName: 'adaptive-icon.png', size: 1024, css: NO_BACKGROUND + ADAPTIVE_SAFE_ZONE },
  { fileName: 'adaptive-icon-monochrome.png', size: 1024, css: WHITE_MARK + ADAPTIVE_SAFE_ZONE },
  { fileName: 'splash-icon.png', size: 512, css: '' },
  { fileName: 'notification-icon.png', size: 96, css: `${WHITE_MARK} svg { scale: 1.4 }` },
];

async function renderIcons(): Promise<void> {
  const svg = readFileSync('assets/icon.svg', 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { fileName, size, css } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body { margin: 0; overflow: hidden } svg { display: block } ${css}</style>${svg}`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
