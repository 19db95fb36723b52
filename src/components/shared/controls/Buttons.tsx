import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { type PressDetails, usePress } from '@/hooks/shared/usePress';
import { useViewport } from '@/hooks/shared/useViewport';
import type { PressRule } from '@/services/input/tapGuard';
import { corner, palette, pressedLook, space } from '@/theme';

import { AppText, TITLE_GROWTH } from '../text/AppText';

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: (press: PressDetails) => void;
  pressRule?: PressRule;
  /** Names what a press does, where that can change under the finger. */
  job?: string;
  /** Takes a browser's focus when the focused control goes. */
  nextToDo?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** What every control shares: a thumb-sized target that shrinks a little when pressed. */
export function Tappable({
  onPress,
  pressRule,
  job,
  nextToDo,
  style,
  ...rest
}: TappableProps): ReactNode {
  const { target } = useViewport();
  const press = usePress(
    (details) => {
      if (!rest.disabled) onPress(details);
    },
    pressRule,
    job
  );
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.tappable,
        { minWidth: target, minHeight: target },
        style,
        pressed && pressedLook,
      ]}
      {...(nextToDo && { dataSet: { nextToDo } })}
      {...press}
      {...rest}
    />
  );
}

const LOOKS = {
  main: { fill: palette.accent, ink: palette.onFill },
  quiet: { fill: palette.tint, ink: palette.accentDark },
  caution: { fill: palette.caution, ink: palette.onFill },
  disabled: { fill: palette.line, ink: palette.muted },
};

interface ButtonProps extends TappableProps {
  label: string;
  look?: keyof typeof LOOKS;
  /** For a button in a tight bar: its text is smaller, and grows less with the device's. */
  compact?: boolean;
}

export function Button({ label, look = 'main', compact, style, ...rest }: ButtonProps): ReactNode {
  const { fill, ink } = LOOKS[rest.disabled ? 'disabled' : look];
  return (
    <Tappable
      job={label}
      style={[styles.button, compact && styles.compact, { backgroundColor: fill }, style]}
      {...rest}
    >
      <AppText
        size={compact ? undefined : 'md'}
        mostGrowth={compact ? TITLE_GROWTH : undefined}
        bold
        centered
        color={ink}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

interface IconButtonProps extends TappableProps {
  icon: LucideIcon;
  /** Shown under the icon. Without it, give an `aria-label`. */
  label?: string;
  color?: string;
}

export function IconButton({
  icon: Icon,
  label,
  color = palette.accentDark,
  ...rest
}: IconButtonProps): ReactNode {
  const { zoom, roomy } = useViewport();
  const ink = rest.disabled ? palette.faint : color;
  return (
    <Tappable job={label} {...rest}>
      <Icon size={Math.ceil(24 * zoom)} color={ink} />
      {label && (
        <AppText size="xs" mostGrowth={TITLE_GROWTH} bold={roomy} centered color={ink}>
          {label}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tappable: { alignItems: 'center', justifyContent: 'center', userSelect: 'none' },
  button: { borderRadius: corner.md, paddingHorizontal: space.md, paddingVertical: space.xs },
  compact: { paddingHorizontal: space.sm },
});
