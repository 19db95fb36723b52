import { expect, test as base } from '@playwright/test';

import { Child } from './child';

/** Every test fails on a page error, and on any request that leaves the app's own address. */
export const test = base.extend({
  child: [
    async ({ page, context, baseURL }, use) => {
      const faults = [];
      page.on('pageerror', (error) => faults.push(`page error: ${error.stack}`));
      page.on('websocket', (socket) => faults.push(`socket: ${socket.url()}`));
      await context.route(
        (url) => url.origin !== baseURL,
        (route) => {
          faults.push(`request: ${route.request().url()}`);
          return route.abort();
        }
      );
      const child = await Child.on(page);
      await child.launch();
      await use(child);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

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
