import { expect, test as base } from '@playwright/test';

import { Child } from './child';
import { enlargeText } from './largeText';

/** Every test fails on a page error, and on any request that leaves the app's own address. */
export const test = base.extend({
  textScale: [1, { option: true }],
  child: [
    async ({ page, context, baseURL, textScale }, use) => {
      const faults = [];
      page.on('pageerror', (error) => faults.push(`page error: ${error.stack}`));
      page.on('websocket', (socket) => faults.push(`socket: ${socket.url()}`));
      // Routing requests would turn off the cache. The launch options keep other hosts out of reach.
      context.on('request', (request) => {
        if (new URL(request.url()).origin !== baseURL) faults.push(`request: ${request.url()}`);
      });
      if (textScale !== 1) await page.addInitScript(enlargeText, textScale);
      const child = await Child.on(page);
      await child.restart();
      await use(child);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export const STILL = { contextOptions: { reducedMotion: 'reduce' } };

export const SIZES = {
  short: { width: 320, height: 496 },
  small: { width: 320, height: 548 },
  compact: { width: 360, height: 616 },
  medium: { width: 375, height: 667 },
  phone: { width: 390, height: 844 },
  smallWide: { width: 568, height: 320 },
  phoneWide: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  tabletWide: { width: 1180, height: 820 },
  classroom: { width: 1366, height: 768 },
};

export { expect };
