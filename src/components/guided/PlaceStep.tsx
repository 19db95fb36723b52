import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useViewport } from '@/hooks/useViewport';
import type { GuidedState, Source } from '@/services/activities/guided';
import { type Region, REGIONS } from '@/services/numbers/sharedPrimes';
import { palette, space } from '@/theme';

import { Figure } from '../AppText';
import { Card } from '../Card';
import { Disc } from '../Disc';
import { Draggable } from '../drag/Draggable';
import { useDragBoard } from '../drag/useDragBoard';
import { ZoneLight } from '../drag/ZoneLight';
import { centeredAt, type Room } from '../geometry';
import { layOutPlacing } from './placingLayout';
import { Venn } from './Venn';
import { ZONE_OF } from './vennLayout';

interface PlaceStepProps extends Room {
  state: GuidedState;
  onDrop: (index: number, region: Region) => void;
}

const SOURCES: Source[] = ['a', 'b'];

export function PlaceStep({ state, width, height, onDrop }: PlaceStepProps): ReactNode {
  const { a, b } = state;
  const { target, zoom } = useViewport();
  const layout = useMemo(
    () => layOutPlacing([a, b], { width, height }, target),
    [a, b, width, height, target]
  );
  const { venn, leafSize } = layout;
  const { board, pickedUp, tapZone } = useDragBoard(venn.circles, (index, zone) => {
    const region = REGIONS.find((candidate) => ZONE_OF[candidate] === zone);
    if (region) onDrop(index, region);
  });

  return (
    <View style={[styles.board, { height: layout.height }]}>
      <Venn state={state} layout={venn} onTapRegion={(region) => tapZone(ZONE_OF[region])} />
      {REGIONS.map((region) => (
        <ZoneLight
          key={region}
          board={board}
          zone={ZONE_OF[region]}
          outline={venn.outlines[region]}
          inviting={pickedUp !== null}
          width={venn.width}
          height={venn.height}
        />
      ))}
      {SOURCES.map((source, side) => (
        <Card
          key={source}
          style={[styles.tray, centeredAt(layout.trays[side], layout.trayWidth, layout.trayHeight)]}
        >
          <Figure style={[styles.title, { fontSize: 14 * zoom }]}>Primes of {state[source]}</Figure>
        </Card>
      ))}
      {state.placements.map(
        ({ prime, source, region }, index) =>
          region === null && (
            <Draggable
              key={index}
              board={board}
              piece={index}
              home={layout.homes[index]}
              size={leafSize}
              pickedUp={pickedUp === index}
              label={`${prime}, from ${state[source]}`}
              testID={`leaf-${source}`}
            >
              <Disc value={prime} radius={leafSize / 2 - space.xs} look="prime" />
            </Draggable>
          )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { zIndex: 1, userSelect: 'none' },
  tray: { alignItems: 'center', padding: space.xs },
  title: { color: palette.muted },
});
