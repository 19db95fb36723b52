import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MethodTabs } from '@/components/factorization/MethodTabs';
import { ProductRow } from '@/components/factorization/ProductRow';
import { Button } from '@/components/shared/controls/Buttons';
import { leastLadderHeight } from '@/components/shared/ladder/DivisionLadder';
import { Card, PictureCard } from '@/components/shared/layout/Card';
import { PictureLayout } from '@/components/shared/layout/PictureLayout';
import { Slot } from '@/components/shared/layout/Slot';
import { Message } from '@/components/shared/text/Message';
import { leastTreeHeight } from '@/components/shared/tree/treeLayout';
import type { PracticeActions } from '@/hooks/usePractice';
import { useViewport } from '@/hooks/useViewport';
import {
  currentCell,
  hasAnotherWay,
  NUMBER_KEYS,
  type Practice,
} from '@/services/activities/practice';
import { hasSplit, leavesOf, splitCount } from '@/services/numbers/factorTree';
import { speakFactorization } from '@/services/text/factorText';
import { practiceLine } from '@/services/text/practiceText';

import { Keypad } from './Keypad';
import { lookInPractice, PracticeLadder, PracticeTree } from './PracticePicture';
import { SamePrimes } from './SamePrimes';

interface YourTurnProps {
  practice: Practice;
  actions: PracticeActions;
  stepMs: number;
  onNextNumber: () => void;
}

/** The keys and the ending take turns in one box of this height, so that the tree keeps its size. */
const DESK_HEIGHT = { small: 172, roomy: 216 };

/** The child factorizes, by any route. */
export function YourTurn({ practice, actions, stepMs, onNextNumber }: YourTurnProps): ReactNode {
  const { roomy, wide, zoom, gap } = useViewport();
  const { method, tree } = practice;
  const n = tree.value;
  const finished = !currentCell(practice);
  const terms = leavesOf(tree).map((cell) => ({
    value: cell.value,
    look: lookInPractice(practice, cell),
  }));

  return (
    <PictureLayout
      tabs={<MethodTabs value={method} onChange={actions.chooseMethod} />}
      picture={
        <PictureCard>
          <Slot
            minHeight={
              method === 'tree'
                ? leastTreeHeight(splitCount(n))
                : leastLadderHeight(splitCount(n) + 1)
            }
          >
            {(size) =>
              method === 'tree' ? (
                <PracticeTree
                  key={n}
                  practice={practice}
                  stepMs={stepMs}
                  onChoose={actions.choose}
                  {...size}
                />
              ) : (
                <PracticeLadder practice={practice} {...size} />
              )
            }
          </Slot>
        </PictureCard>
      }
    >
      <Message
        lines={3}
        text={practiceLine(practice)}
        unseen={finished ? `${speakFactorization(n)}.` : undefined}
      />
      <View
        style={[
          wide && styles.grow,
          { gap, minHeight: DESK_HEIGHT[roomy ? 'roomy' : 'small'] * zoom },
        ]}
      >
        <Card style={[styles.card, styles.grow]}>
          {finished ? (
            <SamePrimes key={method} practice={practice} />
          ) : (
            <ProductRow testID="so-far" n={n} terms={terms} />
          )}
        </Card>
        {finished ? (
          <View style={[styles.row, { gap }]}>
            {hasAnotherWay(n, method) && (
              <Button
                testID="another-way"
                label="Try another way"
                look="quiet"
                compact
                onPress={actions.restart}
                style={styles.button}
              />
            )}
            <Button
              testID="next-number"
              nextToDo
              label="Next number"
              compact
              onPress={onNextNumber}
              style={styles.button}
            />
          </View>
        ) : (
          <Keypad
            numbers={NUMBER_KEYS[method]}
            canUndo={hasSplit(tree)}
            onKey={actions.press}
            onUndo={actions.undo}
          />
        )}
      </View>
    </PictureLayout>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  card: { alignItems: 'center', justifyContent: 'center', padding: 2 },
  row: { flexDirection: 'row' },
  button: { flexGrow: 1, flexShrink: 1 },
});
