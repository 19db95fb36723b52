import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { palette, tintOpacity } from '@/theme';

import { Drawing } from '../shapes/Drawing';
import { circleRadius, circlesPath, COLUMNS, type FillTone } from './gridShapes';

interface GridCirclesProps {
  pitch: number;
  circled: readonly number[];
  filled: readonly number[];
  tone: FillTone;
}

/** Drawn in the same frame as the numerals, so that a white one never stands on a pale circle. */
export function GridCircles({ pitch, circled, filled, tone }: GridCirclesProps): ReactNode {
  const radius = circleRadius(pitch);
  const ringed = tone === 'prime';
  const ring = Math.max(1, pitch * 0.028);
  // The ring stands outside the circle, where it takes no room from the numeral.
  const outer = pitch / 2 - ring / 2;
  return (
    <Drawing width={pitch * COLUMNS} height={pitch * COLUMNS}>
      <PaleCircles pitch={pitch} circled={circled} />
      <Path
        d={circlesPath(ringed ? filled : [], pitch, outer)}
        fill="none"
        stroke={palette.prime}
        strokeWidth={ring}
      />
      <Path
        testID="grid-fill"
        d={circlesPath(filled, pitch, ringed ? outer - 1.4 * ring : radius)}
        fill={palette[tone]}
      />
    </Drawing>
  );
}

/** A component of its own, so that a change of view does not draw these again. */
function PaleCircles({ pitch, circled }: Pick<GridCirclesProps, 'pitch' | 'circled'>): ReactNode {
  const radius = circleRadius(pitch);
  const pastOne = circled.filter((n) => n > 1);
  return (
    <>
      <Path
        d={circlesPath(pastOne, pitch, radius)}
        fill={palette.accent}
        fillOpacity={tintOpacity.light}
      />
      {circled.includes(1) && (
        <Path
          d={circlesPath([1], pitch, radius)}
          fill={palette.neither}
          fillOpacity={tintOpacity.strong}
        />
      )}
    </>
  );
}
