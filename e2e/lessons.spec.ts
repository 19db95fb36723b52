import { upTo } from './support/maths';
import { pair } from './support/samples';
import { expect, SIZES, test } from './support/test';

test.use({ viewport: SIZES.small });

test('multiples grow one at a tap, and a new number starts afresh', async ({ child }) => {
  await child.tap('home-lcmLesson', 'step-forward', 'step-forward');
  expect(await child.values('chip-plain')).toEqual([12, 24, 18, 36]);
  await expect(child.el('answer-lcm')).toHaveCount(0);
  await child.tap('step-forward');
  expect(await child.values('chip-answer')).toEqual([36, 36]);
  await child.tap('pick-b');
  await expect(child.el('choose-1')).toBeDisabled();
  await child.tap('choose-7');
  expect(await child.values('chip-plain')).toEqual([12, 7]);
});

test('Auto lists 99 and 100 up to 9900, and keeps it in view', async ({ child, page }) => {
  await page.clock.install();
  await child.restart();
  await child.tap('home-lcmLesson');
  await child.choose(99, 100);
  await child.tap('play-pause');
  await page.clock.runFor(15_000);
  await expect(child.el('answer-lcm')).toHaveText('LCM = 9900');
  await expect(child.el('chip-plain')).toHaveCount(197);
  for (const ringed of await child.el('chip-answer').all())
    await expect(ringed).toBeInViewport({ ratio: 0.9 });
});

test('long rows hold every multiple once, and ring only the last', async ({ child }) => {
  await child.tap('home-lcmLesson');
  await child.choose(20, 21);
  await child.tap('skip');
  expect(await child.values(child.el('multiples-0').getByRole('img'))).toEqual(
    upTo(21).map((n) => n * 20)
  );
  expect(await child.values(child.el('multiples-1').getByRole('img'))).toEqual(
    upTo(20).map((n) => n * 21)
  );
  expect(await child.values('chip-answer')).toEqual([420, 420]);
});

test('the GCF methods mark what is shared', async ({ child }) => {
  await child.tap('home-gcfLesson');
  expect(await child.values('chip-shared')).toEqual([1, 2, 3, 1, 2, 3]);
  expect(await child.values('chip-answer')).toEqual([6, 6]);
  await child.choose(64, 96);
  await child.tap('tab-primes', 'skip');
  await expect(child.el('prime-pair')).toHaveCount(5);
  await expect(child.el('answer-gcf')).toHaveText('GCF = 2 × 2 × 2 × 2 × 2 = 32');
  await expect(child.el('answer-gcf')).toBeInViewport({ ratio: 0.99 });
  await child.choose(7, 7);
  expect(await child.values('node-prime')).toEqual([7, 7]);
  await child.tap('tab-ladder');
  await child.skip();
  expect(await child.values('ladder-bottom')).toEqual([1, 1]);
});

test('each pair that was asked for and answered is one attempt', async ({ child }) => {
  await child.tap('home-gcfLesson', 'back', 'home-lcmLesson', 'step-forward', 'back');
  expect(await child.stored('attempts')).toBeNull();
  await child.tap('home-lcmLesson', 'skip');
  await child.choose(18, 30);
  await child.tap('back');
  expect(await child.stored('attempts')).toMatchObject([
    { numbers: [12, 18], stars: 3, completed: true },
  ]);
});

test('a pair that was read is saved, and pairs that were only passed through are not', async ({
  child,
  page,
}) => {
  const saved = async () => (await child.stored('attempts')).map(({ numbers }) => `${numbers}`);
  await page.clock.install();
  await child.restart();
  await child.tap('home-gcfLesson', 'pick-b', 'choose-30');
  await page.clock.fastForward(8000);
  await child.choose(8, 15);
  await child.tap('back');
  expect(await saved()).toEqual(['8,15', '12,30']);

  await child.tap('home-gcfLesson', 'pick-a', 'choose-63', 'pick-a', 'choose-64', 'back');
  expect(await saved()).toEqual(['64,18', '8,15', '12,30']);

  await child.tap('home-gcfLesson');
  await child.burst('pick-for-me', 22, 200);
  await child.tap('back', 'home-progress');
  await expect(child.el('count-gcfLesson')).toHaveText('4 attempts');
});

test('unmatched primes never stand in one column, and a prime says so', async ({ child, page }) => {
  await child.tap('home-gcfLesson', 'tab-primes');
  await child.choose(23, 46);
  await expect(child.el('picture')).toContainText('23 is prime');
  await child.choose(6, 10);
  await child.skip();
  const rows = page.getByLabel('The primes of 6');
  const [three, five] = [
    await child.center(rows.getByText('3')),
    await child.center(rows.getByText('5')),
  ];
  expect(five.x - three.x).toBeGreaterThan(20);
});

test('on a tablet, chips are large and keep one size as a list grows', async ({ child, page }) => {
  await page.setViewportSize(SIZES.tabletWide);
  const sides = () =>
    page
      .getByTestId(/^chip-/)
      .evaluateAll((chips) => [
        ...new Set(chips.flatMap((el) => [el.offsetWidth, el.offsetHeight])),
      ]);
  await child.tap('home-lcmLesson');
  const [side] = await sides();
  await child.tap('skip');
  expect(await sides()).toEqual([side]);
  await child.tap('back', 'home-gcfLesson');
  expect(Math.min(side, ...(await sides()))).toBeGreaterThanOrEqual(80);
});

test('the question gives way to a tall picture, and the tabs stay in view', async ({
  child,
  page,
}) => {
  await page.setViewportSize(SIZES.compact);
  await child.tap('home-gcfLesson');
  await expect(child.el('question')).toContainText('12 cm and 18 cm');
  await child.choose(64, 96);
  await child.tap('tab-primes', 'skip');
  await expect(child.el('question')).toHaveCount(0);
  await page.setViewportSize(SIZES.small);
  await child.tap('replay', 'skip');
  for (const id of [child.el('prime-pair').last(), 'tab-primes', 'check'])
    await expect(child.el(id)).toBeInViewport({ ratio: 0.99 });
});

test.describe('the guided exercise', () => {
  test('starts with its cell in the centre, which the first split carries aside', async ({
    child,
  }) => {
    await child.tap('home-guided', 'start');
    const offCenter = async () => {
      const [cell, card] = [
        await child.center(child.el('node-composite').first()),
        await child.center('picture'),
      ];
      return Math.hypot(cell.x - card.x, cell.y - card.y);
    };
    expect(await offCenter()).toBeLessThan(1);
    await child.el('node-composite').press('Enter');
    await expect.poll(offCenter).toBeGreaterThan(60);
  });

  test('offers only composites, and saves nothing before it starts', async ({ child }) => {
    await child.launch({ pairs: [pair(20, 30), pair(7, 21)] });
    await child.tap('home-guided', 'pair-20-30');
    await expect(child.el('pick-b')).toHaveText('30');
    await expect(child.el('pair-7-21')).toHaveCount(0);
    await expect(child.el('hidden-pairs')).toBeVisible();
    await child.tap('pick-a');
    await expect(child.el('choose-7')).toBeDisabled();
    await child.tap('close', 'back');
    expect(await child.stored('attempts')).toBeNull();
  });

  test('a tap or a short hold splits nothing, and a held prime is no mistake', async ({
    child,
  }) => {
    await child.tap('home-guided', 'start', 'node-composite');
    await child.hold('node-composite', 400);
    await expect(child.el('node-prime')).toHaveCount(0);
    await child.holdFully('node-composite');
    await child.settle('node-prime');
    await child.holdFully('node-prime');
    await expect(child.el('message')).toContainText('2 is already prime');
    await child.tap('back');
    expect(await child.stored('attempts')).toMatchObject([
      { completed: false, mistakes: 0, stars: 0 },
    ]);
  });

  test('a wrong drop bounces and says why; a shared prime takes its partner', async ({ child }) => {
    await child.reachDiagram(12, 18);
    const home = await child.center(child.leaf('a', 3));
    await child.drag(child.leaf('a', 3), 'region-left');
    await expect(child.el('message')).toHaveText(
      '18 has a 3 to pair it with. So it goes in “Shared”.'
    );
    await expect.poll(() => child.center(child.el('face-leaf-a').last())).toEqual(home);
    await child.drag(child.leaf('a', 2), 'back');
    await expect(child.el('mistakes')).toHaveText('Mistakes: 1');
    await child.tap(child.leaf('b', 3), 'region-shared');
    expect(await child.values('leaf-a')).toEqual([2, 2]);
    expect(await child.values('leaf-b')).toEqual([2, 3]);
    await child.placeLeaves();
    await child.el('next').dblclick();
    await expect(child.el('answer-lcm')).toBeVisible();
    await child.tap('back');
    expect(await child.stored('attempts')).toMatchObject([{ completed: true, stars: 2 }]);
  });

  test('a tap is judged by the drawn shapes, as a drag is', async ({ child }) => {
    await child.reachDiagram(12, 18);
    await child.tap(child.leaf('a', 2), 'region-shared', child.leaf('a', 2));
    const [left, shared] = [await child.center('region-left'), await child.center('region-shared')];
    const radius = shared.x - left.x;
    // Just inside "Only 12", beside the top of the overlap.
    await child.hold({ x: shared.x - 0.42 * radius, y: shared.y - 0.55 * radius }, 0);
    await expect(child.el('region-left')).toHaveAccessibleName('Only 12: 2');
    await expect(child.el('mistakes')).toHaveText('Mistakes: 0');
  });

  test('with nothing shared, the child is not told to multiply the middle', async ({
    child,
    page,
  }) => {
    await child.reachDiagram(4, 9);
    await child.placeLeaves('tap');
    await child.tap('next');
    await expect(page.getByRole('alert')).toContainText(
      '“Shared” is empty.no shared prime: GCF = 1'
    );
    await expect(child.el('answer-lcm')).toHaveText('LCM = 2 × 2 × 3 × 3 = 36');
  });

  test('twelve leaves fit with the diagram, and partners dropped together count once', async ({
    child,
  }) => {
    await child.reachDiagram(64, 96);
    for (const id of [
      child.el('leaf-a').last(),
      child.el('leaf-b').last(),
      'region-left',
      'next',
    ]) {
      await expect(child.el(id)).toBeInViewport({ ratio: 0.99 });
    }
    const { x, y } = await child.center('region-shared');
    await child.carry([
      [child.leaf('a', 2), { x, y: y - 30 }],
      [child.leaf('b', 2), { x, y: y + 30 }],
    ]);
    await child.lift();
    await expect(child.el('region-shared')).toHaveAccessibleName('Shared: 2');
    await expect(child.el('mistakes')).toHaveText('Mistakes: 0');
  });
});
