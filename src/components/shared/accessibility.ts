import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, type AccessibilityProps, Platform, type ViewProps } from 'react-native';

import type { Hold } from '@/hooks/shared/useHold';

/** Makes a drawing one stop for a screen reader. */
export const imageProps = (label: string): ViewProps => ({
  accessible: true,
  role: 'img',
  'aria-label': label,
});

/**
 * React Native 0.81 maps `aria-live` on a View but not on a Text; this works on both. Fabric would
 * hand a collapsable view's children to its parent, and leave the region empty.
 */
const LIVE_REGION = { accessibilityLiveRegion: 'polite', collapsable: false } as const;

/**
 * Has a screen reader say `text` whenever it changes. Spread the result on the element that shows
 * it: Android and browsers speak a live region, while iOS has to be asked.
 */
export function useAnnouncement(text: string | undefined): typeof LIVE_REGION {
  // iOS speaks an announcement whichever screen sends it.
  const inFront = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'ios' || !text || !inFront) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text, inFront]);
  return LIVE_REGION;
}

/** VoiceOver reads out an action's name and TalkBack its label, so both are plain words. */
const SPLIT = { name: 'Split into primes', label: 'Split into primes' };

/** Offers a hold in the screen reader's list of actions. */
export function holdAction(
  hold: Hold
): AccessibilityProps & Pick<ViewProps, 'onAccessibilityAction'> {
  return { accessibilityActions: [SPLIT], onAccessibilityAction: hold.complete };
}

/** Makes a double tap stand for the hold too. VoiceOver has its own event, and would say "activate". */
export function holdOnActivate(hold: Hold): ReturnType<typeof holdAction> {
  return {
    ...holdAction(hold),
    ...(Platform.OS === 'android' && {
      accessibilityActions: [{ ...SPLIT, name: 'activate' }, SPLIT],
    }),
  };
}
