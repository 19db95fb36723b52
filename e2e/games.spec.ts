import { expect, SIZES, test } from './support/test';

test.use({ viewport: SIZES.small });

async function openPickPrimes(child) {
  await child.tap('home-pickPrimes');
  return child.tiles();
}

test('every tile and the circle are in view', async ({ child }) => {
  const { values } = await openPickPrimes(child);
  expect(values).toHaveLength(12);
  for (const id of ['drop-circle', ...values.map((n) => `tile-${n}`)]) {
    await expect(child.el(id)).toBeInViewport({ ratio: 0.99 });
  }
});

test('a tile stays under the finger, above everything, and lights the circle', async ({
  child,
}) => {
  const [n] = (await openPickPrimes(child)).primes;
  for (const over of ['back', 'drop-circle']) {
    const finger = await child.center(over);
    await child.carry([[`tile-${n}`, over]]);
    await expect(child.el(`face-tile-${n}`)).toHaveCSS('z-index', '2');
    await expect
      .poll(async () => (await child.center(`face-tile-${n}`)).y)
      .toBeCloseTo(finger.y, 0);
    await expect(child.el('zone-light-1')).toHaveCSS('opacity', over === 'back' ? /^0/ : '1');
    await child.touch('touchCancel');
    await expect(child.el(`face-tile-${n}`)).toHaveCSS('z-index', '1');
  }
});

const NOT_DROPS = {
  'a cancelled touch': (child) => child.touch('touchCancel'),
  'going to the background': async (child) => {
    await child.background(true);
    await child.background(false);
    await child.lift();
  },
  'a drop outside the circle': async (child) => {
    await child.touch('touchMove', { x: 4, y: 120 });
    await child.lift();
  },
};

for (const [name, interrupt] of Object.entries(NOT_DROPS)) {
  test(`${name} sends a tile home, is no mistake and leaves it draggable`, async ({ child }) => {
    const [n] = (await openPickPrimes(child)).composites;
    const home = await child.center(`tile-${n}`);
    await child.carry([[`tile-${n}`, 'drop-circle']]);
    await interrupt(child);
    await expect.poll(() => child.center(`face-tile-${n}`)).toEqual(home);
    await expect(child.el('mistakes')).toHaveText('Mistakes: 0');
    await child.drag(`tile-${n}`, 'drop-circle');
    await expect(child.el('mistakes')).toHaveText('Mistakes: 1');
  });
}

test('two fingers drop two tiles, each counted once', async ({ child }) => {
  const { primes, composites } = await openPickPrimes(child);
  const { x, y } = await child.center('drop-circle');
  await child.carry([
    [`tile-${primes[0]}`, { x: x - 40, y }],
    [`tile-${composites[0]}`, { x: x + 40, y }],
  ]);
  await child.lift();
  await expect(child.el(`placed-${primes[0]}`)).toBeVisible();
  await expect(child.el('mistakes')).toHaveText('Mistakes: 1');
});

test('a tile still in the air when the round ends does not reach the next round', async ({
  child,
}) => {
  const { primes, composites } = await openPickPrimes(child);
  await child.place(...primes.slice(1));
  await child.carry([[`tile-${composites[0]}`, 'drop-circle']]);
  for (const id of [`tile-${primes[0]}`, 'drop-circle', 'play-again'])
    await child.el(id).press('Enter');
  await child.lift();
  await child.tap('back');
  expect(await child.stored('attempts')).toMatchObject([
    { completed: false, mistakes: 0, stars: 0 },
    { completed: true, mistakes: 0, stars: 3 },
  ]);
});

test('a mouse drags too, and its click does not pick the tile up again', async ({ child }) => {
  const [n] = (await openPickPrimes(child)).composites;
  const [from, to] = [await child.center(`tile-${n}`), await child.center('drop-circle')];
  const { mouse } = child.page;
  await mouse.move(from.x, from.y);
  await mouse.down();
  await mouse.move(to.x, to.y, { steps: 10 });
  await mouse.up();
  await expect(child.el('mistakes')).toHaveText('Mistakes: 1');
  expect(await child.labels(`tile-${n}`)).toEqual([`${n}`]);
});

test('the same wrong tile counts each time, but a second tap on the circle does not', async ({
  child,
}) => {
  const { primes, composites } = await openPickPrimes(child);
  for (let miss = 0; miss < 3; miss++)
    await child.tap(`tile-${composites[0]}`, 'drop-circle', 'drop-circle');
  await expect(child.el('mistakes')).toHaveText('Mistakes: 3');
  for (const n of primes) await child.tap(`tile-${n}`, 'drop-circle');
  expect(await child.labels('stars')).toEqual(['1 star']);
  for (const id of ['drop-circle', 'play-again'])
    await expect(child.el(id)).toBeInViewport({ ratio: 0.99 });
});

const WAYS_TO_LEAVE = {
  Back: (child) => child.tap('back'),
  "the browser's Back": (child) => child.page.goBack(),
  'the background and then Back': async (child) => {
    await child.background(true);
    await child.background(false);
    await child.tap('back');
  },
  'closing the app': (child) => child.restart(),
};

for (const [name, leave] of Object.entries(WAYS_TO_LEAVE)) {
  test(`leaving by ${name} saves one unfinished attempt`, async ({ child }) => {
    const { values, composites } = await openPickPrimes(child);
    await child.tap(`tile-${composites[0]}`, 'drop-circle');
    await leave(child);
    await child.tap('home-progress');
    await expect(child.el('attempt-row')).toContainText(['Unfinished']);
    expect(await child.stored('attempts')).toMatchObject([
      { numbers: values, mistakes: 1, stars: 0, completed: false },
    ]);
  });
}

test.describe('holding in Pick Composites', () => {
  test.beforeEach(({ child }) => child.tap('home-pickComposites'));

  test('the screen says how, and a held prime shakes', async ({ child }) => {
    await expect(child.el('message')).toContainText('Hold one there for 1 second');
    const [n] = (await child.tiles()).primes;
    await child.holdFully(`tile-${n}`);
    await expect(child.el('message')).toContainText(`${n} is already prime`);
    await expect(child.el('shake')).toHaveCount(1);
    await child.frames();
    expect(await child.labels(`tile-${n}`)).toEqual([`${n}`]);
    await expect(child.el('mistakes')).toHaveText('Mistakes: 0');
  });

  test('a second tap puts a tile down, a slow one picks it up, and a short hold drops nothing', async ({
    child,
    page,
  }) => {
    const {
      primes: [n],
      composites,
    } = await child.tiles();
    await child.place(composites[0]);
    await child.tap(`tile-${n}`, `tile-${n}`);
    expect(await child.labels(`tile-${n}`)).toEqual([`${n}`]);
    await child.hold(`tile-${n}`, 420);
    await expect(child.el(`tile-${n}`)).toHaveAccessibleName(`${n}, picked up`);
    await child.hold(`placed-${composites[0]}`, 500);
    await page.waitForTimeout(100);
    expect(await child.labels(`tile-${n}`)).toEqual([`${n}, picked up`]);
    await expect(child.el('mistakes')).toHaveText('Mistakes: 0');
  });

  test('a tap in the corner of the circle’s box is outside the circle', async ({ child }) => {
    const [n] = (await child.tiles()).primes;
    await child.tap(`tile-${n}`);
    const { x, y } = await child.el('drop-circle').boundingBox();
    await child.hold({ x: x + 12, y: y + 12 }, 0);
    await expect(child.el(`tile-${n}`)).toHaveAccessibleName(`${n}`);
    await expect(child.el('mistakes')).toHaveText('Mistakes: 0');
  });

  test('a slow drag is not a hold', async ({ child, page }) => {
    await child.carry([[`tile-${(await child.tiles()).primes[0]}`, 'drop-circle']]);
    await page.waitForTimeout(1200);
    await expect(child.el('message')).toContainText('Drag every composite');
  });

  test('the last composite opens under a wobbling finger, once the round is won', async ({
    child,
  }) => {
    const { composites } = await child.tiles();
    await child.place(...composites);
    const finger = await child.center(`placed-${composites.at(-1)}`);
    await child.carry([[finger, { x: finger.x + 16, y: finger.y - 16 }]]);
    expect((await child.el('hold-ring').boundingBox()).width).toBeGreaterThan(80);
    await expect(child.el('overlay')).toBeVisible();
    await child.lift();
    await expect(child.el('skip')).toBeInViewport({ ratio: 0.99 });
    await child.page.goBack();
    await expect(child.el('overlay')).toHaveCount(0);
  });

  test('going to the background cancels a hold', async ({ child, page }) => {
    const [n] = (await child.tiles()).composites;
    await child.place(n);
    await child.press(`placed-${n}`);
    await child.background(true);
    await child.background(false);
    await page.waitForTimeout(1200);
    await expect(child.el('overlay')).toHaveCount(0);
    await child.lift();
    await child.holdFully(`placed-${n}`);
    await expect(child.el('overlay')).toBeVisible();
  });
});
