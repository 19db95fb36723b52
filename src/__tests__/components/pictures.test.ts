import { dotCenter, footerOf, layOutDots, layOutTurn } from '@/components/chart/dotsLayout';
import { drawDots, frameAt, frameAtRest, heapOf } from '@/components/chart/dotsMotion';
import { layOutPlacing } from '@/components/guided/placingLayout';
import { layOutVenn, ZONE_OF } from '@/components/guided/vennLayout';
import { zoneAt } from '@/components/shared/drag/zones';
import { sweptShare } from '@/components/shared/grid/gridShapes';
import { membranePath, SNAP } from '@/components/shared/tree/divisionShapes';
import { layOutGrowingTree, leastTreeHeight } from '@/components/shared/tree/treeLayout';
import { treeAt } from '@/components/shared/tree/treeMotion';
import { layOutSorting } from '@/components/sorting/sortingLayout';
import { beginPractice, pressKey } from '@/services/activities/practice';
import { parentsOf } from '@/services/numbers/factorTree';
import { CHART_VIEWS } from '@/services/teaching/chartViews';
import { tapCaptions } from '@/services/text/chartText';
import { palette } from '@/theme';

import { composite, primesOf, upTo } from '../../../e2e/support/maths';
import { everyWorking } from '../support/workings';

const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** The circles that leave their room or overlap another. */
const misplaced = (centers, radius, { width, height }) =>
  centers.filter(
    (at, index) =>
      !(Math.min(at.x, at.y, width - at.x, height - at.y) >= radius - 0.01) ||
      centers.slice(0, index).some((other) => apart(at, other) < 2 * radius - 0.01)
  );

test('every tree that the keys can build fits the smallest phones, with room for its numbers', () => {
  for (const n of upTo(100).filter(composite)) {
    const rooms = [
      { width: 296, height: 215 },
      { width: 240, height: leastTreeHeight(primesOf(n).length - 1) },
    ];
    for (const { tree } of everyWorking(n, 'tree')) {
      for (const room of rooms) {
        const { radius, keyframes } = layOutGrowingTree(tree, room, 34);
        expect([n, misplaced(keyframes.at(-1), radius, room), radius > 11]).toEqual([n, [], true]);
      }
    }
  }
});

test('cells glide and never jump, and each split has a waist until it snaps', () => {
  const { tree } = [8, 2, 2, 3, 2].reduce(pressKey, beginPractice(96, 'tree'));
  const motion = {
    ...layOutGrowingTree(tree, { width: 296, height: 215 }, 34),
    parents: parentsOf(tree).map(({ id }) => id),
  };
  let before = treeAt(motion, 0);
  for (const percent of upTo(500)) {
    const now = treeAt(motion, percent / 100);
    now.cells.forEach((cell, id) => {
      const from = before.cells[id] ?? before.cells[motion.parents[now.division.split]];
      expect(apart(cell, from)).toBeLessThan(4);
    });
    if (percent % 100 === 0) expect(now.cells).toEqual(motion.keyframes[percent / 100]);
    else if (percent % 100 >= 5) {
      const path = membranePath(now.division, motion.radius);
      expect(path).not.toMatch(/NaN|Infinity|A-/);
      if (percent % 100 !== 100 * SNAP)
        expect(path.includes('A')).toBe((percent % 100) / 100 < SNAP);
    }
    before = now;
  }
});

test.each([
  [{ width: 272, height: 64 }, false, 5.3],
  [{ width: 310, height: 130 }, false, 6],
  [{ width: 288, height: 300 }, true, 14],
])('in %j, every page’s dots are all drawn, in one square-set block', (room, large, leastPitch) => {
  const pages = CHART_VIEWS.slice(1).flatMap((view) =>
    upTo(100).flatMap((n) => tapCaptions(n, view))
  );
  const faulty = pages.filter(({ dots, ...page }) => {
    const { layout: to, size } = layOutDots(dots, room, {
      large,
      footer: footerOf(page),
      zoom: 1,
    });
    const frame = frameAt({ from: heapOf(to, size), to }, 1);
    const { inRows, leftOver } = drawDots(frame, dots.rows);
    const [drawn, hollow] = [inRows, leftOver].map(({ d }) => d.split('M').length - 2);
    const [first, second] = [dotCenter(to, 0), dotCenter(to, 1)];
    return !(
      drawn + hollow === dots.count &&
      hollow === dots.count % dots.rows &&
      misplaced(frame.centers, inRows.strokeWidth / 2, size).length === 0 &&
      new Set(frame.centers.map((_, index) => dotCenter(to, index).y)).size ===
        Math.min(dots.rows, dots.count) &&
      Math.abs(apart(first, second) - apart(first, dotCenter(to, dots.rows))) < 0.01 &&
      to.pitch >= leastPitch &&
      (large || dots.rows === 1 || size.width === room.width)
    );
  });
  expect(faulty.map(({ dots }) => dots)).toEqual([]);
});

test.each([
  [{ width: 272, height: 90 }, false],
  [{ width: 288, height: 300 }, true],
])('in %j, a block stands and lies side by side, whole, in dots of one size', (room, large) => {
  const turns = upTo(100)
    .flatMap((n) => tapCaptions(n, 'primes'))
    .filter(({ showing }) => showing === 'turned');
  expect(turns).toHaveLength(3 + 2 * 22);
  for (const { dots } of turns) {
    const { standing, lying, arrow } = layOutTurn(dots, room, { large, zoom: 1 });
    expect(standing.size.width + arrow + lying.size.width).toBeLessThanOrEqual(room.width);
    expect(standing.layout).toMatchObject({
      rows: Math.floor(dots.count / dots.rows),
      pitch: lying.layout.pitch,
    });
    for (const { layout, size } of [standing, lying])
      expect(misplaced(frameAtRest(layout).centers, layout.pitch / 2, size)).toEqual([]);
  }
});

test('a sweep reaches the numbers in counting order, and finishes them all', () => {
  const shares = (progress) => upTo(100).map((n) => sweptShare(n, progress));
  expect([new Set(shares(0)), new Set(shares(1))]).toEqual([new Set([0]), new Set([1])]);
  expect(shares(0.5)).toEqual(shares(0.5).sort((a, b) => b - a));
  expect([shares(0.5)[0], shares(0.5)[99]]).toEqual([1, 0]);
});

test.each([
  [360, 8],
  [411, 16],
])(
  'on a phone %i wide, no piece rests in the 30 at each edge that Android takes for Back',
  (window, gutter) => {
    const room = { width: window - 2 * gutter, height: 560 };
    const { homes, tileSize } = layOutSorting(room, 6);
    const placing = layOutPlacing([64, 96], room, 48);
    const edges = [
      ...homes.map(({ x }) => [x, tileSize]),
      ...placing.homes.map(({ x }) => [x, placing.leafSize]),
    ].map(([x, size]) => gutter + Math.min(x, room.width - x) - size / 2);
    expect(Math.min(...edges)).toBeGreaterThanOrEqual(30);
    expect(Math.min(tileSize, placing.leafSize)).toBeGreaterThanOrEqual(48);
  }
);

test('the middle of each region of the diagram is in that region, and a corner is in none', () => {
  const { circles, middles } = layOutVenn({ width: 304, height: 220 });
  for (const [region, zone] of Object.entries(ZONE_OF)) {
    expect(zoneAt(circles, middles[region])).toBe(zone);
  }
  expect(zoneAt(circles, { x: 2, y: 2 })).toBe(0);
});

// axe cannot judge text that stands over a drawing.
test.each([
  ['onFill', 'prime'],
  ['onFill', 'composite'],
  ['onFill', 'accent'],
  ['ink', 'neitherTint'],
  ['ink', 'wash'],
  ['ink', 'tint'],

  ['ink', 'crossedOut'],
  ['composite', 'compositeTint'],
  ['prime', 'background'],
  ['neither', 'surface'],
])('%s text on %s reaches a contrast of 4.5', (text, ground) => {
  const luminance = (hex) =>
    [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
      const channel = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
      return (
        sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
      );
    }, 0.05);
  const both = [palette[text], palette[ground]].map(luminance);
  expect(Math.max(...both) / Math.min(...both)).toBeGreaterThanOrEqual(4.5);
});
