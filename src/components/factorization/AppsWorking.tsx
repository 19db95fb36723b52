import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DivisionLadder } from '@/components/shared/ladder/DivisionLadder';
import { Slot } from '@/components/shared/layout/Slot';
import { AppText, FIXED_SIZE } from '@/components/shared/text/AppText';
import { FactorTree, LARGEST_RADIUS } from '@/components/shared/tree/FactorTree';
import type { CellControl } from '@/components/shared/tree/TreeCell';
import { layOutPlannedTree } from '@/components/shared/tree/treeLayout';
import { useViewport } from '@/hooks/shared/useViewport';
import { factorTree } from '@/services/numbers/factorTree';
import { ladderOf } from '@/services/numbers/ladder';
import type { FactorMethod } from '@/services/teaching/factorStory';
import { LINE_HEIGHT, palette, space, textSize } from '@/theme';

import { leastWorkingHeight } from './PracticePicture';

const pictureOnly: CellControl = ({ children }) => children;

/** Where there is room, the app's finished tree or ladder stands beside the child's. */
export function AppsWorking({ n, method }: { n: number; method: FactorMethod }): ReactNode {
  const { zoom } = useViewport();
  const nameHeight = Math.ceil(LINE_HEIGHT * textSize.sm * zoom);
  const ladder = ladderOf([n]);
  return (
    <View aria-hidden style={styles.working}>
      <Slot>
        {({ width, height }) => {
          const size = { width, height: height - nameHeight };
          return (
            size.height >= leastWorkingHeight(n, method) && (
              <>
                <AppText
                  bold
                  size="sm"
                  color={palette.muted}
                  style={{ height: nameHeight }}
                  {...FIXED_SIZE}
                >
                  App’s way
                </AppText>
                {method === 'tree' ? (
                  <FactorTree
                    tree={factorTree(n)}
                    layout={layOutPlannedTree(n, size, LARGEST_RADIUS)}
                    control={pictureOnly}
                    {...size}
                  />
                ) : (
                  <DivisionLadder
                    ladder={ladder}
                    rungsShown={ladder.rungs.length}
                    notes={[]}
                    idPrefix="app-ladder"
                    {...size}
                  />
                )}
              </>
            )
          );
        }}
      </Slot>
    </View>
  );
}

const styles = StyleSheet.create({
  working: { flexGrow: 1, alignSelf: 'stretch', marginTop: space.xs },
});
