import { measureViewport } from '@/hooks/shared/useViewport';

const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

test.each([
  [320, 568, { roomy: false, wide: false, zoom: 1, gap: 4, width: 304, panelWidth: 304 }],
  [320, 260, { wide: false }],
  [375, 710, { roomy: true, gap: 8, width: 343 }],
  [568, 320, { roomy: false, wide: true, columnWidth: 480, panelWidth: 296 }],
  [1000, 600, { roomy: true, wide: true, zoom: 1.4 }],
  [820, 1180, { wide: false, zoom: 1.4, columnWidth: 672, panelWidth: 672 }],
  [1032, 1000, { wide: false }],
  [1232, 800, { wide: true, panelWidth: 540, target: 48 * 1.4 }],
])('a window of %i × %i is laid out as %j', (width, height, expected) => {
  expect(measureViewport(width, height, NO_INSETS)).toMatchObject(expected);
});

test('notches and system bars take their room first', () => {
  const insets = { top: 10, bottom: 21, left: 59, right: 47 };
  expect(measureViewport(852, 393, insets)).toMatchObject({ width: 730, height: 362 });
});
