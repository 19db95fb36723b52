import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/controls/Buttons';
import { Card, PictureCard } from '@/components/shared/layout/Card';
import { PictureLayout } from '@/components/shared/layout/PictureLayout';
import { Slot } from '@/components/shared/layout/Slot';
import { AppText, FIXED_SIZE } from '@/components/shared/text/AppText';
import { Message } from '@/components/shared/text/Message';
import type { PracticeActions } from '@/hooks/screens/usePractice';
import { useViewport } from '@/hooks/shared/useViewport';
import {
  currentCell,
  hasAnotherWay,
  NUMBER_KEYS,
  type Practice,
} from '@/services/activities/practice';
import { leavesOf } from '@/services/numbers/factorTree';
import { speakFactorization } from '@/services/text/factorText';
import { practiceLine } from '@/services/text/practiceText';
import { palette, space, TARGET } from '@/theme';

import { Keypad } from './Keypad';
import { MethodTabs } from './MethodTabs';
import {
  leastWorkingHeight,
  looksInPractice,
  PracticeLadder,
  PracticeTree,
} from './PracticePicture';
import { ProductRow } from './ProductRow';
import { SamePrimes } from './SamePrimes';

interface PracticingProps {
  practice: Practice;
  done: number;
  actions: PracticeActions;
}

/** The keys and the ending take turns in one box of this height, so that the tree keeps its size. */
const DESK_HEIGHT = { small: 206, roomy: 250 };

/** "Your turn": the child factorizes, by any route. */
export function Practicing({ practice, done, actions }: PracticingProps): ReactNode {
  const { roomy, wide, zoom, gap } = useViewport();
  const { method, tree } = practice;
  const n = tree.value;
  const finished = !currentCell(practice);
  const lookOf = looksInPractice(practice);
  const terms = leavesOf(tree).map((cell) => ({ value: cell.value, look: lookOf(cell) }));
  const Picture = method === 'tree' ? PracticeTree : PracticeLadder;
  // Large text can leave only a strip of the picture in view.
  const strip = useRef<ScrollView>(null);
  const bringIntoView = (y: number): void =>
    strip.current?.scrollTo({ y: Math.max(0, y + space.xs - TARGET), animated: false });

  return (
    <PictureLayout
      scrollRef={strip}
      tabs={<MethodTabs value={method} onChange={actions.chooseMethod} />}
      picture={
        <PictureCard>
          <Slot minHeight={leastWorkingHeight(n, method)}>
            {(size) => (
              <Picture
                key={n}
                practice={practice}
                onChoose={actions.choose}
                onHeightInHand={bringIntoView}
                {...size}
              />
            )}
          </Slot>
          {done > 0 && (
            <AppText
              testID="done-count"
              size="sm"
              color={palette.muted}
              style={styles.done}
              {...FIXED_SIZE}
            >
              {done} done
            </AppText>
          )}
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
              onPress={actions.nextNumber}
              style={styles.button}
            />
          </View>
        ) : (
          <Keypad
            numbers={NUMBER_KEYS[method]}
            canUndo={practice.previous !== undefined}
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
  done: { position: 'absolute', top: 2, right: space.sm + 2 },
  row: { flexDirection: 'row' },
  button: { flexGrow: 1, flexShrink: 1 },
});
