import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Tappable } from '@/components/shared/controls/Buttons';
import { AppText } from '@/components/shared/text/AppText';
import { useViewport } from '@/hooks/shared/useViewport';
import type { RouteName } from '@/navigation/routes';
import { ACTIVITY_TITLES } from '@/services/text/titles';
import { corner, palette, space } from '@/theme';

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
  const { width, columnWidth, height, wide, roomy, gap } = useViewport();
  const columns = wide ? 3 : 2;
  const between = roomy ? space.md : space.sm;
  const tileWidth = Math.floor(((wide ? width : columnWidth) + between) / columns - between);
  const artHeight = Math.floor(Math.min(height * (wide ? 0.17 : 0.125), tileWidth * 0.52));
  return (
    <View style={[styles.tiles, { gap: between }]}>
      {TILES.map(([name, route]) => (
        <Tappable
          key={name}
          testID={`home-${name}`}
          onPress={() => onOpen(route)}
          style={[styles.tile, { gap, minWidth: tileWidth }, name === 'chart' && styles.first]}
        >
          <TileArt name={name} height={artHeight} />
          <AppText bold centered>
            {TITLES[name]}
            {name === 'chart' && <Text style={styles.hint}> · Start here</Text>}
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
  },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: corner.xl,
    borderWidth: 3,
    borderColor: palette.surface,
    backgroundColor: palette.surface,
  },
  first: { borderColor: palette.accent },
  hint: { color: palette.accent },
});
