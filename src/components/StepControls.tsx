import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StepPlayer } from '@/hooks/useStepPlayer';
import { corner, palette } from '@/theme';

import { IconButton } from './Buttons';

interface ControlsProps extends Pick<StepPlayer, 'playing' | 'send'> {
  atStart: boolean;
  atEnd: boolean;
  playLabel: string;
}

const Controls = memo(function Controls({
  playing,
  send,
  atStart,
  atEnd,
  playLabel,
}: ControlsProps) {
  return (
    <View style={styles.row}>
      <IconButton
        testID="replay"
        icon={RotateCcw}
        label="Replay"
        onPress={() => send('replay')}
        style={styles.control}
      />
      <IconButton
        testID="step-back"
        icon={ArrowLeft}
        label="Back"
        aria-label="Back one step"
        disabled={atStart}
        onPress={() => send('back')}
        style={styles.control}
      />
      <IconButton
        testID="play-pause"
        icon={playing ? Pause : Play}
        label={playing ? 'Pause' : playLabel}
        color={palette.onFill}
        onPress={() => send('toggle')}
        style={[styles.control, styles.main]}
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
        onPress={() => send('skip')}
        style={styles.control}
      />
    </View>
  );
});

interface StepControlsProps {
  player: StepPlayer;
  playLabel?: string;
}

/** Hands on only what the buttons show, so that they are not redrawn at every step. */
export function StepControls({ player, playLabel = 'Play' }: StepControlsProps): ReactNode {
  const { step, lastStep, playing, send } = player;
  return (
    <Controls {...{ playing, send, playLabel }} atStart={step === 0} atEnd={step === lastStep} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  control: { flexGrow: 1, minWidth: '19%' },
  main: { borderRadius: corner.md, backgroundColor: palette.accent },
});
