// Draws the app's icon, a cell that is dividing in two, into assets.
import { chromium } from '@playwright/test';

import { chromiumOptions } from './chromium.mjs';

const CELL =
  'M0-92C40-92 70-190 205-190A190 190 0 0 1 205 190C70 190 40 92 0 92' +
  'C-40 92-70 190-205 190A190 190 0 0 1-205-190C-70-190-40-92 0-92Z';
const NUCLEI = [-205, 205].map((x) => `M${x - 118} 0a118 118 0 1 0 236 0a118 118 0 1 0-236 0`);
const TWO = 'M-243-26C-243-72-169-72-169-24C-169 4-212 28-241 58H-165';
const THREE = 'M171-58H239L199-12C256-16 258 62 203 62C187 62 175 55 168 45';

/** @type {(color: string) => string} */
const digits = (color) =>
  `<path d="${TWO}${THREE}" fill="none" stroke="${color}" stroke-width="26"
    stroke-linecap="round" stroke-linejoin="round"/>`;

const COLOURED = `<path d="${CELL}" fill="#6D28D9"/>
  <path d="${NUCLEI.join('')}" fill="#15803D" stroke="#FFFFFF" stroke-width="18"/>${digits('#FFFFFF')}`;
const MONO = `<path d="${CELL}${NUCLEI.join('')}" fill-rule="evenodd"/>${digits('#000000')}`;

// Android crops the marks to a circle of about 60%.
const ICONS = [
  { name: 'icon', art: COLOURED, scale: 1.1, ground: '#DBEAFE' },
  { name: 'icon-mark', art: COLOURED, scale: 0.74, ground: 'none' },
  { name: 'icon-mono', art: MONO, scale: 0.74, ground: 'none' },
];

const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const { name, art, scale, ground } of ICONS) {
  await page.setContent(
    `<svg viewBox="-512 -512 1024 1024" style="position:fixed;inset:0;background:${ground}">
      <g transform="scale(${scale})">${art}</g></svg>`
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: ground === 'none' });
}
await browser.close();
