import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Tappable } from '@/components/shared/controls/Buttons';
import { AppText, TITLE_GROWTH } from '@/components/shared/text/AppText';
import { useViewport } from '@/hooks/shared/useViewport';
import type { PracticeKey } from '@/services/activities/practice';
import { PRIME_KEY } from '@/services/text/practiceText';
import { corner, palette, space } from '@/theme';

interface KeypadProps {
  numbers: readonly number[];
  canUndo: boolean;
  onKey: (key: PracticeKey, repeated: boolean) => void;
  onUndo: () => void;
}

const TOP_ROW = 5;

export function Keypad({ numbers, canUndo, onKey, onUndo }: KeypadProps): ReactNode {
  const { roomy, wide, target } = useViewport();
  const gap = roomy ? space.sm - 2 : 3;
  const key = (n: number): ReactNode => (
    <Tappable
      key={n}
      testID={`key-${n}`}
      nextToDo={n === numbers[0]}
      onPress={({ repeated }) => onKey(n, repeated)}
      style={[styles.key, styles.number]}
    >
      <AppText bold size="xl" mostGrowth={TITLE_GROWTH} color={palette.accentDark}>
        {n}
      </AppText>
    </Tappable>
  );
  return (
    <View style={[{ gap }, wide && roomy ? { height: 3 * target } : styles.pad]}>
      <View style={[styles.row, { gap }]}>
        {numbers.slice(0, TOP_ROW).map(key)}
        <IconButton
          testID="undo"
          icon={Undo}
          label="Undo"
          disabled={!canUndo}
          onPress={onUndo}
          style={styles.key}
        />
      </View>
      <View style={[styles.row, { gap }]}>
        {numbers.slice(TOP_ROW).map(key)}
        <Tappable
          testID="key-prime"
          onPress={({ repeated }) => onKey('prime', repeated)}
          style={[styles.key, styles.prime, { paddingLeft: gap / 2, paddingRight: gap / 2 }]}
        >
          <AppText bold size="md" centered mostGrowth={1} color={palette.onFill}>
            {PRIME_KEY}
          </AppText>
        </Tappable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1 },
  row: { flexGrow: 1, flexDirection: 'row' },
  key: { flex: 1, borderRadius: corner.md },
  number: { backgroundColor: palette.tint },
  prime: { flex: 2, backgroundColor: palette.prime },
});
