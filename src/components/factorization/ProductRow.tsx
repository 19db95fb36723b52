import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { imageProps } from '@/components/shared/accessibility';
import { Disc, type DiscLook } from '@/components/shared/shapes/Disc';
import { easeInOut } from '@/components/shared/shapes/geometry';
import { PictureText } from '@/components/shared/text/AppText';
import { useEntrance } from '@/hooks/shared/useEntrance';
import { useViewport } from '@/hooks/shared/useViewport';
import { primeFactors } from '@/services/numbers/primes';
import { palette, timings } from '@/theme';

export interface Term {
  value: number | '?';
  look: DiscLook;
  /** The place that it slides here from. */
  from?: number;
}

/** The room for a × sign, in disc radii. */
export const TIMES_WIDTH = 1.1;

/** From one term's centre to the next, in disc radii. */
export const TERM_PITCH = 2 + TIMES_WIDTH;

/** The room that a row leaves for what stands before it, such as "72 = ". */
const LEAD_WIDTH = 76;

/** As large as lets all of n's primes stand in one row. */
export function useTermRadius(n: number): number {
  const { roomy, wide, zoom, panelWidth } = useViewport();
  const across = primeFactors(n).length * TERM_PITCH - TIMES_WIDTH;
  const fitting = (panelWidth - (roomy ? 1.3 : 1) * LEAD_WIDTH * zoom) / across;
  return Math.round(Math.min(fitting, (roomy ? (wide ? 20 : 16) : 13) * zoom));
}

/** The width of "72 = ". */
export const leadWidth = (n: number, radius: number): number =>
  (1.6 + 0.75 * `${n}`.length) * radius;

const UNKNOWN: Term = { value: '?', look: 'open' };

interface ProductRowProps {
  n: number;
  /** Leaves out the "72 = ". */
  bare?: boolean;
  terms: Term[];
  testID?: string;
}

/** Numbers in their circles, written out as a product. */
export function ProductRow({ n, bare, terms, testID }: ProductRowProps): ReactNode {
  const radius = useTermRadius(n);
  // Before the first split, "72 = 72" would say nothing.
  const shown = terms.length > 1 ? terms : [UNKNOWN, UNKNOWN];
  const product = shown.map(({ value }) => (value === '?' ? 'what' : value)).join(' times ');
  const lead = !bare && n;
  return (
    <View
      testID={testID}
      {...imageProps(lead ? `${lead} equals ${product}` : product)}
      style={styles.row}
    >
      {lead && (
        <PictureText
          style={[
            styles.lead,
            { width: leadWidth(n, radius), fontSize: Math.round(1.15 * radius) },
          ]}
        >{`${lead} = `}</PictureText>
      )}
      {shown.map(({ value, look, from }, place) => {
        const disc = <Disc value={value} radius={radius} look={look} />;
        return (
          <Fragment key={place}>
            {place > 0 && (
              <PictureText
                style={[
                  styles.times,
                  { width: TIMES_WIDTH * radius, fontSize: Math.floor(0.9 * radius) },
                ]}
              >
                {' × '}
              </PictureText>
            )}
            {from === undefined || from === place ? (
              disc
            ) : (
              <Slide places={from - place} radius={radius}>
                {disc}
              </Slide>
            )}
          </Fragment>
        );
      })}
    </View>
  );
}

/** Waits where it was, then hops into place: over the row when going right, under it when going left. */
function Slide({
  places,
  radius,
  children,
}: PropsWithChildren<{ places: number; radius: number }>): ReactNode {
  const progress = useEntrance(true, timings.gather, timings.beforeGather);
  const distance = places * TERM_PITCH * radius;
  const hop = useAnimatedStyle(() => {
    const share = easeInOut(progress.get());
    const rise = Math.sign(distance) * radius * Math.sin(Math.PI * share);
    return { transform: [{ translateX: distance * (1 - share) }, { translateY: rise }] };
  });
  return <Animated.View style={hop}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  lead: { textAlign: 'center' },
  times: { textAlign: 'center', color: palette.muted },
});
