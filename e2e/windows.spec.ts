import { expect, SIZES, STILL, test } from './support/test';
import { TOUR } from './support/tour';

/** Runs in the page: what a child needs at this moment that cannot be seen whole. */
function outOfView() {
  const needed =
    /^(back|message|headline|instruction|result|so-far|answer-.*|play-pause|step-.*|skip|your-turn|watch|key-.*|undo|another-way|next.*|sieve|sieve-next|start|finish|play-again|tile-.*|placed-.*|drop-circle|leaf-.|region-.*|choose-.*|close|confirm)$/;
  const top = document.querySelector('[role=dialog]') ?? document;
  return [...top.querySelectorAll('[data-testid]')]
    .filter((el) => el.offsetParent && needed.test(el.dataset.testid))
    .filter((el) => {
      const box = el.getBoundingClientRect();
      for (let around = el.parentElement; around !== document.body; around = around.parentElement) {
        if (getComputedStyle(around).overflowY === 'visible') continue;
        const frame = around.getBoundingClientRect();
        if (box.top < frame.top - 1 || box.bottom > frame.bottom + 1) return true;
      }
      return (
        box.top < -1 || box.left < -1 || box.bottom > innerHeight + 1 || box.right > innerWidth + 1
      );
    })
    .map(({ dataset }) => dataset.testid);
}

const { short, smallWide, phoneWide, tabletWide, classroom, phone } = SIZES;
const ACTIVITIES = Object.entries(TOUR).filter(([part]) => !['home', 'records'].includes(part));

for (const viewport of [short, smallWide, phoneWide, tabletWide, classroom, phone]) {
  const largeText = viewport === phone;
  test.describe(`${viewport.width}×${viewport.height}${largeText ? ' with 200% text' : ''}`, () => {
    test.use({ ...STILL, viewport, textScale: largeText ? 2 : 1 });
    for (const [part, walk] of ACTIVITIES) {
      test(`${part} is finished with nothing needed out of view`, async ({ child, page }) => {
        await walk(child, (name) =>
          expect.poll(() => page.evaluate(outOfView), { message: name }).toEqual([])
        );
      });
    }
  });
}

test('on a classroom screen, pictures stand beside their words and are large', async ({
  child,
  page,
}) => {
  await page.setViewportSize(classroom);
  const box = (id) => child.el(id).first().boundingBox();
  const fontSize = (id) =>
    child
      .el(id)
      .first()
      .evaluate((el) => parseFloat(getComputedStyle(el.firstElementChild ?? el).fontSize));
  await child.tap('home-chart', 'cell-91');
  expect((await box('dots')).x).toBeGreaterThan((await box('cell-100')).x);
  expect((await box('dots')).height).toBeGreaterThan(250);
  expect(await fontSize('cell-50')).toBeGreaterThanOrEqual(24);
  await child.tap('view-composites', 'cell-72', 'skip');
  expect((await box('result')).x).toBeGreaterThan((await box('split-reason')).x);
  expect(
    Math.min(await fontSize('split-reason'), await fontSize('message'))
  ).toBeGreaterThanOrEqual(20);
});

test('a picture is drawn at its size in its screen’s first frame', async ({ child, page }) => {
  for (const [tap, screen, picture] of [
    ['home-chart', 'headline', 'cell-100'],
    ['cell-72', 'result', 'node-composite'],
    ['your-turn', 'key-2', 'node-open'],
  ]) {
    if (tap === 'cell-72') await child.tap('view-composites');
    const frames = page.evaluate(
      (ids) =>
        new Promise((resolve) => {
          const seen = [];
          const look = () => {
            const [shown, part] = ids.map((id) => document.querySelector(`[data-testid=${id}]`));
            if (shown) seen.push(JSON.stringify(part?.getBoundingClientRect()));
            if (seen.length < 12) requestAnimationFrame(look);
            else resolve([...new Set(seen)]);
          };
          look();
        }),
      [screen, picture]
    );
    await child.tap(tap);
    expect(await frames).toEqual([expect.stringContaining('width')]);
  }
});

test('turning the window keeps the child’s work', async ({ child, page }) => {
  await child.factorize(72);
  await child.tap('your-turn', 'key-6');
  await page.setViewportSize(phoneWide);
  await expect.poll(async () => (await child.center('key-2')).x).toBeGreaterThan(400);
  await child.keys(2);
  await expect(child.el('so-far')).toHaveText('72 = 2 × 3 × 12');
});

test('turning a tablet keeps a picker open, the lesson working and the LCM in view', async ({
  child,
  page,
}) => {
  await page.setViewportSize(SIZES.tablet);
  await child.tap('home-lcmLesson', 'pick-a', 'choose-99', 'pick-b');
  await page.setViewportSize(classroom);
  await expect.poll(async () => (await child.center('choose-100')).x).toBeGreaterThan(820);
  await child.tap('choose-100', 'play-pause');
  await expect.poll(() => child.el('chip-plain').count()).toBeGreaterThan(2);
  await child.tap('skip');
  await page.setViewportSize(SIZES.tablet);
  await child.frames();
  for (const row of [0, 1])
    await expect(child.el('chip-answer').nth(row)).toBeInViewport({ ratio: 0.95 });
});

for (const viewport of [
  { width: 512, height: 256 },
  { width: 640, height: 256 },
]) {
  test(`zoomed to ${viewport.width}×256, the page scrolls to Your turn’s keys`, async ({
    child,
    page,
  }) => {
    await child.factorize(58);
    await child.tap('your-turn', 'key-2');
    await page.setViewportSize(viewport);
    await child.frames();
    await expect(child.el('key-prime')).not.toBeInViewport({ ratio: 0.99 });
    await child.el('tab-tree').hover();
    await page.mouse.wheel(0, 1000);
    await expect(child.el('key-prime')).toBeInViewport({ ratio: 0.99 });
  });
}
