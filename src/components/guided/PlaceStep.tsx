import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Draggable } from '@/components/shared/drag/Draggable';
import { useDragBoard } from '@/components/shared/drag/useDragBoard';
import { ZoneLight } from '@/components/shared/drag/ZoneLight';
import { Card } from '@/components/shared/layout/Card';
import { Disc } from '@/components/shared/shapes/Disc';
import { centeredAt, type Size } from '@/components/shared/shapes/geometry';
import { PictureText } from '@/components/shared/text/AppText';
import { useViewport } from '@/hooks/shared/useViewport';
import type { GuidedState, Source } from '@/services/activities/guided';
import { type Region, REGIONS } from '@/services/numbers/sharedPrimes';
import { palette, space, textSize } from '@/theme';

import { layOutPlacing } from './placingLayout';
import { Venn } from './Venn';
import { ZONE_OF } from './vennLayout';

interface PlaceStepProps extends Size {
  state: GuidedState;
  onDrop: (index: number, region: Region) => void;
}

const SOURCES: Source[] = ['a', 'b'];

export function PlaceStep({ state, width, height, onDrop }: PlaceStepProps): ReactNode {
  const { target, zoom } = useViewport();
  const layout = layOutPlacing([state.a, state.b], { width, height }, target);
  const { venn, leafSize } = layout;
  const { board, pickedUp, tapZone } = useDragBoard(venn.circles, (index, zone) => {
    const region = REGIONS.find((candidate) => ZONE_OF[candidate] === zone);
    if (region) onDrop(index, region);
  });

  return (
    <View style={{ width, height: layout.height }}>
      <Venn state={state} layout={venn} onTapZone={tapZone} />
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
          <PictureText style={[styles.title, { fontSize: textSize.sm * zoom }]}>
            Primes of {state[source]}
          </PictureText>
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
  tray: { alignItems: 'center', padding: space.xs },
  title: { color: palette.muted },
});
