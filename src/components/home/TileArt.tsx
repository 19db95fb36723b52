import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { FillTone } from '@/components/shared/grid/gridShapes';
import { centeredAt, circlePath } from '@/components/shared/shapes/geometry';
import { PictureText } from '@/components/shared/text/AppText';
import type { Activity } from '@/services/records/attempts';
import { corner, palette } from '@/theme';

export type ArtName = Activity | 'chart';

const WIDTH = 120;
const HEIGHT = 80;

type Ball = [x: number, y: number, radius: number, n: number, tone?: FillTone];

/** One shape behind its numbered balls, in a box of 120 by 80. */
interface Art {
  shape?: string;
  fill?: string;
  stroke?: string;
  balls: Ball[];
}

const sorting = (tone: 'prime' | 'composite', [first, second, next]: number[]): Art => ({
  // The arrow goes out and back along its own line, so that it takes no fill.
  shape: `${circlePath(80, 40, 37)}M18 42Q26 26 52 32Q26 26 18 42M47 25l5 7l-8 3l8 -3`,
  fill: palette.wash,
  stroke: palette[tone],
  balls: [
    [86, 25, 13, first, tone],
    [79, 55, 13, second, tone],
    [16, 58, 13, next],
  ],
});

const onChart = (n: number, tone?: FillTone): Ball => [
  (n % 10) * 28 + 4,
  Math.floor(n / 10) * 27 + 13,
  12.5,
  n,
  tone,
];

const ART: Record<ArtName, Art> = {
  chart: {
    balls: [
      onChart(1),
      onChart(2, 'prime'),
      onChart(3, 'prime'),
      onChart(11, 'prime'),
      onChart(12),
      onChart(13, 'prime'),
      onChart(21),
      onChart(22),
      onChart(23, 'prime'),
    ],
  },
  pickPrimes: sorting('prime', [7, 13, 5]),
  pickComposites: sorting('composite', [12, 45, 9]),
  lcmLesson: {
    shape: 'M18 22H102M40 58H102V22',
    stroke: palette.faint,
    balls: [
      [18, 22, 13, 4],
      [60, 22, 13, 8],
      [102, 22, 15, 12, 'accent'],
      [40, 58, 13, 6],
      [102, 58, 15, 12, 'accent'],
    ],
  },
  gcfLesson: {
    shape: 'M24 20L60 60L96 20',
    stroke: palette.faint,
    balls: [
      [24, 20, 16, 12],
      [96, 20, 16, 18],
      [60, 60, 17, 6, 'accent'],
    ],
  },
  guided: {
    shape: circlePath(40, 40, 37) + circlePath(80, 40, 37),
    fill: palette.wash,
    stroke: palette.accent,
    balls: [
      [24, 40, 12, 2, 'prime'],
      [60, 40, 12, 3, 'prime'],
      [96, 40, 12, 5, 'prime'],
    ],
  },
};

/** A ball is one round Text, because SVG shapes are slow to build, and these are built at launch. */
export function TileArt({ name, height }: { name: ArtName; height: number }): ReactNode {
  const { shape, fill, stroke, balls } = ART[name];
  const scale = height / HEIGHT;
  const size = { width: Math.ceil(WIDTH * scale), height };
  return (
    <View aria-hidden style={size}>
      {shape && (
        <Svg {...size} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Path
            d={shape}
            fill={fill ?? 'none'}
            stroke={stroke}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
      {balls.map(([x, y, radius, n, tone], index) => (
        <PictureText
          key={index}
          style={[
            styles.ball,
            {
              ...centeredAt({ x: x * scale, y: y * scale }, 2 * radius * scale),
              fontSize: radius * scale,
              lineHeight: 2 * radius * scale,
              color: tone ? palette.onFill : palette.ink,
              backgroundColor: palette[tone ?? (n === 1 ? 'neitherTint' : 'tint')],
            },
          ]}
        >
          {n}
        </PictureText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ball: { overflow: 'hidden', borderRadius: corner.round, textAlign: 'center' },
});
