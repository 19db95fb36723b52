import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DivisionLadder, leastLadderHeight } from '@/components/shared/ladder/DivisionLadder';
import { Slot } from '@/components/shared/layout/Slot';
import { AppText, FIXED_SIZE } from '@/components/shared/text/AppText';
import { FactorTree, LARGEST_RADIUS } from '@/components/shared/tree/FactorTree';
import type { CellControl } from '@/components/shared/tree/TreeCell';
import { layOutPlannedTree, leastTreeHeight } from '@/components/shared/tree/treeLayout';
import { factorTree, splitCount } from '@/services/numbers/factorTree';
import { ladderOf } from '@/services/numbers/ladder';
import type { FactorMethod } from '@/services/teaching/factorStory';
import { palette, space } from '@/theme';

const pictureOnly: CellControl = ({ children }) => children;

/** Where there is room, the app's finished tree or ladder stands beside the child's. */
export function AppsWorking({ n, method }: { n: number; method: FactorMethod }): ReactNode {
  const ladder = ladderOf([n]);
  return (
    <View aria-hidden style={styles.working}>
      <AppText bold color={palette.muted} style={styles.name} {...FIXED_SIZE}>
        App’s way
      </AppText>
      <Slot>
        {(size) =>
          method === 'tree'
            ? size.height >= leastTreeHeight(splitCount(n)) && (
                <FactorTree
                  tree={factorTree(n)}
                  layout={layOutPlannedTree(n, size, LARGEST_RADIUS)}
                  stepMs={0}
                  control={pictureOnly}
                  {...size}
                />
              )
            : size.height >= leastLadderHeight(ladder.rungs.length) && (
                <DivisionLadder
                  ladder={ladder}
                  rungsShown={ladder.rungs.length}
                  notes={[]}
                  idPrefix="app-ladder"
                  {...size}
                />
              )
        }
      </Slot>
    </View>
  );
}

const styles = StyleSheet.create({
  working: { flexGrow: 1, alignSelf: 'stretch', marginBottom: space.sm },
  name: { position: 'absolute', top: space.sm, left: space.md },
});
