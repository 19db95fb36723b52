import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useViewport } from '@/hooks/useViewport';
import { corner, palette, pressedLook, space } from '@/theme';

import { AppText } from './AppText';

interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** What every control shares: a thumb-sized target that shrinks a little when pressed. */
export function Tappable({ style, ...rest }: TappableProps): ReactNode {
  const { target } = useViewport();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.tappable,
        { minWidth: target, minHeight: target },
        style,
        pressed && pressedLook,
      ]}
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
}

export function Button({ label, look = 'main', style, ...rest }: ButtonProps): ReactNode {
  const { fill, ink } = LOOKS[rest.disabled ? 'disabled' : look];
  return (
    <Tappable style={[styles.button, { backgroundColor: fill }, style]} {...rest}>
      <AppText size="md" bold centered color={ink}>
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
  const { zoom } = useViewport();
  const ink = rest.disabled ? palette.faint : color;
  return (
    <Tappable {...rest}>
      <Icon size={24 * zoom} color={ink} />
      {label && (
        <AppText size="xs" mostGrowth={1.4} bold centered color={ink}>
          {label}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tappable: { alignItems: 'center', justifyContent: 'center', userSelect: 'none' },
  button: { borderRadius: corner.md, paddingHorizontal: space.md, paddingVertical: space.xs },
});
