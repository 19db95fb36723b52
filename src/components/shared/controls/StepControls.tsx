import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StepPlayer } from '@/hooks/shared/useStepPlayer';
import { corner, palette, TARGET } from '@/theme';

import { IconButton } from './Buttons';

interface StepControlsProps {
  player: StepPlayer;
  playLabel?: string;
  /** For a screen whose main button is another one. */
  quiet?: boolean;
}

export function StepControls({ player, playLabel = 'Play', quiet }: StepControlsProps): ReactNode {
  const { step, lastStep, playing, send } = player;
  const [atStart, atEnd, stepless] = [step === 0, step === lastStep, lastStep === 0];
  const main = !quiet && !atEnd;
  return (
    <View style={styles.row}>
      <IconButton
        testID="replay"
        icon={RotateCcw}
        label="Replay"
        disabled={stepless}
        onPress={() => send('replay')}
        style={styles.control}
      />
      <IconButton
        testID="step-back"
        icon={ArrowLeft}
        label="Step back"
        disabled={atStart}
        onPress={() => send('back')}
        style={styles.control}
      />
      <IconButton
        testID="play-pause"
        icon={playing ? Pause : Play}
        label={playing ? 'Pause' : playLabel}
        color={main ? palette.onFill : undefined}
        disabled={stepless}
        onPress={() => send('toggle')}
        style={[styles.control, styles.play, main && styles.main]}
      />
      <IconButton
        testID="step-forward"
        icon={ArrowRight}
        label="Next"
        aria-label="Next step"
        disabled={atEnd}
        onPress={() => send('forward')}
        style={styles.control}
      />
      <IconButton
        testID="skip"
        icon={ChevronsRight}
        label="Skip"
        aria-label="Skip to the end"
        disabled={atEnd}
        onPress={() => send('skip')}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  control: { flexGrow: 1 },
  // Its label changes, and its width must not.
  play: { flexBasis: TARGET, borderRadius: corner.md, backgroundColor: palette.tint },
  main: { backgroundColor: palette.accent },
});
