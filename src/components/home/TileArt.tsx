import type { ReactNode } from 'react';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { circlePath } from '@/components/shared/shapes/geometry';
import { waistPath } from '@/components/shared/tree/divisionShapes';
import { countFrom } from '@/services/numbers/range';
import type { Activity } from '@/services/records/attempts';
import { palette, typeface } from '@/theme';

export type ArtName = Activity | 'chart';

const WIDTH = 120;
const HEIGHT = 80;

interface BallProps {
  x: number;
  y: number;
  n: number;
  tone?: 'prime' | 'composite' | 'accent';
  r?: number;
}

function Ball({ x, y, n, tone, r = 13 }: BallProps): ReactNode {
  const ringed = tone === 'prime';
  return (
    <>
      {ringed && (
        <Path
          d={circlePath(x, y, r)}
          fill={palette.surface}
          stroke={palette.prime}
          strokeWidth={1.3}
        />
      )}
      <Path d={circlePath(x, y, ringed ? r - 2 : r)} fill={palette[tone ?? 'tint']} />
      <SvgText
        x={x}
        y={y + r * 0.36}
        fontSize={r}
        fontFamily={typeface.bold}
        textAnchor="middle"
        fill={tone ? palette.onFill : palette.ink}
      >
        {n}
      </SvgText>
    </>
  );
}

/** A strip of the chart, for the dividing cell to stand out from. */
const CHART_STRIP = countFrom(0, 6).map((column) => circlePath(9 + column * 17, 11, 7.4));

const STROKE = {
  fill: 'none',
  stroke: palette.faint,
  strokeWidth: 2.5,
  strokeLinecap: 'round',
} as const;

function sorting(tone: 'prime' | 'composite', [first, second, next]: number[]): ReactNode {
  return (
    <>
      <Path {...STROKE} d={circlePath(80, 40, 37)} fill={palette.wash} stroke={palette[tone]} />
      <Ball x={86} y={25} n={first} tone={tone} />
      <Ball x={79} y={55} n={second} tone={tone} />
      <Path {...STROKE} d="M22 42Q32 24 56 32m-5 -7l5 7l-8 3" />
      <Ball x={16} y={58} n={next} />
    </>
  );
}

const ART: Record<ArtName, () => ReactNode> = {
  chart: () => (
    <>
      <Path d={CHART_STRIP.join('')} fill={palette.tint} />
      <Path
        d={CHART_STRIP[3] + waistPath({ x: 60, y: 53, reach: 25 }, 23)}
        fill={palette.composite}
      />
      <Ball x={35} y={53} n={8} tone="composite" r={23} />
      <Ball x={85} y={53} n={9} tone="composite" r={23} />
    </>
  ),
  pickPrimes: () => sorting('prime', [7, 13, 5]),
  pickComposites: () => sorting('composite', [12, 45, 9]),
  lcmLesson: () => (
    <>
      <Path {...STROKE} d="M18 22H102M40 58H102V22" />
      <Ball x={18} y={22} n={4} />
      <Ball x={60} y={22} n={8} />
      <Ball x={102} y={22} n={12} tone="accent" r={15} />
      <Ball x={40} y={58} n={6} />
      <Ball x={102} y={58} n={12} tone="accent" r={15} />
    </>
  ),
  gcfLesson: () => (
    <>
      <Path {...STROKE} d="M24 20L60 60L96 20" />
      <Ball x={24} y={20} n={12} r={16} />
      <Ball x={96} y={20} n={18} r={16} />
      <Ball x={60} y={60} n={6} tone="accent" r={17} />
    </>
  ),
  guided: () => (
    <>
      <Path d={circlePath(40, 40, 37) + circlePath(80, 40, 37)} fill={palette.wash} />
      <Path
        {...STROKE}
        d={circlePath(40, 40, 37) + circlePath(80, 40, 37)}
        stroke={palette.accent}
      />
      <Ball x={24} y={40} n={2} tone="prime" r={12} />
      <Ball x={60} y={40} n={3} tone="prime" r={12} />
      <Ball x={96} y={40} n={5} tone="prime" r={12} />
    </>
  ),
};

export function TileArt({ name, height }: { name: ArtName; height: number }): ReactNode {
  return (
    <Svg
      aria-hidden
      width={Math.ceil((height * WIDTH) / HEIGHT)}
      height={height}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
    >
      {ART[name]()}
    </Svg>
  );
}
