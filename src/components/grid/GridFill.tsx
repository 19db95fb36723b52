import { memo, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { afterPaint } from '@/hooks/afterPaint';
import { palette } from '@/theme';

import { ringOf } from '../Disc';
import { circleRadius, circlesPath, COLUMNS } from './gridShapes';

export type FillTone = 'prime' | 'composite' | 'accent';

interface GridFillProps {
  numbers: readonly number[];
  tone: FillTone;
  pitch: number;
}

/** A pale wash answers the tap at once; the full colour then sweeps over it in counting order. */
export const GridFill = memo(function GridFill({ numbers, tone, pitch }: GridFillProps) {
  const outer = circleRadius(pitch);
  const ring = ringOf(outer);
  const radius = tone === 'prime' ? ring.coreRadius : outer;
  // A sweep starts once its wash is on the screen. A switch only changes shapes, and removes none.
  const [washed, setWashed] = useState<readonly number[]>();
  useEffect(() => afterPaint(() => setWashed(numbers)), [numbers]);

  function sweep(): ReactNode {
    // Loaded here, so that the chart can open before the animation library has warmed up.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const { Sweep }: typeof import('./Sweep') = require('./Sweep');
    return (
      <Sweep
        numbers={numbers}
        color={palette[tone]}
        pitch={pitch}
        radius={radius}
        running={washed === numbers}
      />
    );
  }

  return (
    <Svg width={pitch * COLUMNS} height={pitch * COLUMNS} style={StyleSheet.absoluteFill}>
      <Path
        d={circlesPath(tone === 'prime' ? numbers : [], pitch, outer - ring.width / 2)}
        fill={palette.surface}
        stroke={palette.prime}
        strokeWidth={ring.width}
      />
      <Path d={circlesPath(numbers, pitch, radius)} fill={palette[tone]} fillOpacity={0.4} />
      {washed && sweep()}
    </Svg>
  );
});
