/** Draws the app's PNG icons from `assets/mark.svg`. Run it from the `mobile` folder. */
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { chromiumOptions } from '../../scripts/chromium';
import { DAY_PALETTE } from '../styles/tokens';

// The bare mark keeps the wide margin that Android's masks need.
const ICONS = [
  { path: 'assets/icon.png', size: 1024, zoom: 1.3, isFilled: true },
  { path: 'assets/icon-192.png', size: 192, zoom: 1.3, isFilled: true },
  { path: 'public/icon-512.png', size: 512, zoom: 1.15, isFilled: true },
  { path: 'assets/mark.png', size: 1024, zoom: 0.9, isFilled: false },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  for (const { path, size, zoom, isFilled } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const background = isFilled ? DAY_PALETTE.mark.brand : 'none';
    await page.setContent(
      `<style>html{background:${background};overflow:hidden}body{margin:0}svg{display:block;scale:${zoom}}</style>` +
        readFileSync('assets/mark.svg', 'utf8'),
    );
    await page.screenshot({ path, omitBackground: !isFilled });
  }
  await browser.close();
}

void drawIcons();
