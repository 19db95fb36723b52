import { zoneAt } from '@/components/drag/zones';
import { sweptPath } from '@/components/grid/gridShapes';
import { layOutVenn, ZONE_OF } from '@/components/guided/vennLayout';
import { poseAt, SNAP, waistPath } from '@/components/tree/divisionShapes';
import { layOutTree } from '@/components/tree/treeLayout';
import { palette } from '@/theme';

import { upTo } from '../../../e2e/support/maths';

test('a dividing cell starts on its parent, has a waist until it snaps, and ends in place', () => {
  const { splits, radius } = layOutTree(5, { width: 144, height: 228 }, 34);
  for (const places of splits) {
    expect(poseAt(places, radius, 0)).toEqual({ ...places.parent, reach: 0 });
    const end = poseAt(places, radius, 1);
    expect(end.x - end.reach).toBeCloseTo(places.prime.x);
    expect(end.x + end.reach).toBeCloseTo(places.rest.x);
    for (const percent of upTo(100, 5)) {
      const path = waistPath(poseAt(places, radius, percent / 100), radius);
      expect(path).not.toMatch(/NaN|Infinity|A-/);
      expect(path.includes('A')).toBe(percent / 100 < SNAP);
    }
  }
});

test('the sweep reaches circles in counting order and ends with all at full size', () => {
  const radii = (progress) =>
    [...sweptPath(upTo(100), 30, 14, progress).matchAll(/M[^aM]+a([\d.]+)/g)].map(([, r]) => +r);
  expect(radii(0)).toEqual([]);
  expect(radii(0.5).length).toBeLessThan(70);
  expect(radii(0.5)).toEqual(radii(0.5).sort((a, b) => b - a));
  expect(radii(1)).toEqual(Array(100).fill(14));
});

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
