import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useViewport } from '@/hooks/useViewport';
import type { RouteName } from '@/navigation/routes';
import { ACTIVITY_TITLES } from '@/services/activities/titles';
import { corner, palette, space } from '@/theme';

import { AppText } from '../AppText';
import { Tappable } from '../Buttons';
import { clamp } from '../geometry';
import { type ArtName, TileArt } from './TileArt';

const TILES: [ArtName, RouteName][] = [
  ['chart', 'Chart'],
  ['pickPrimes', 'PickPrimes'],
  ['pickComposites', 'PickComposites'],
  ['lcmLesson', 'LcmLesson'],
  ['gcfLesson', 'GcfLesson'],
  ['guided', 'Guided'],
];

const TITLES = { chart: 'Chart', ...ACTIVITY_TITLES };

export function ActivityTiles({ onOpen }: { onOpen: (route: RouteName) => void }): ReactNode {
  const { width, height, target, gap } = useViewport();
  const tileWidth = Math.floor((width - space.md) / 2);
  const tileHeight = (height - 2 * target - 2 * space.md - 6 * gap) / 3;
  const artHeight = clamp(tileHeight * 0.56, 56, tileWidth * 0.52);
  return (
    <View style={styles.tiles}>
      {TILES.map(([name, route]) => (
        <Tappable
          key={name}
          testID={`home-${name}`}
          aria-label={TITLES[name]}
          onPress={() => onOpen(route)}
          style={[styles.tile, { gap, minWidth: tileWidth }]}
        >
          <TileArt name={name} height={artHeight} />
          <AppText bold centered>
            {TITLES[name]}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text a tile outgrows its half of the row, and the tiles fall into one column.
  tiles: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: space.md,
  },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingVertical: space.sm,
    borderRadius: corner.xl,
    backgroundColor: palette.surface,
  },
});
