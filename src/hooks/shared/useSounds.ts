import { useEffect, useRef } from 'react';

import type { Verdict } from '@/services/activities/verdict';
import { openSpeaker, type Speaker } from '@/services/device/sounds';
import { useStore } from '@/store';

import { afterPaint } from './afterPaint';

/** Holds the sounds ready while they are `wanted`, unless sound is off. */
export function useSounds(wanted = true): (verdict: Verdict) => void {
  const soundOn = useStore((state) => state.settings.soundOn) && wanted;
  const speaker = useRef<Speaker>(null);

  useEffect(() => {
    if (!soundOn) return;
    const cancel = afterPaint(() => {
      speaker.current = openSpeaker();
    });
    return () => {
      cancel();
      speaker.current?.release();
      speaker.current = null;
    };
  }, [soundOn]);

  return (verdict) => speaker.current?.play(verdict);
}
