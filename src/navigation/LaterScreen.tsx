import { type ReactNode, useEffect } from 'react';
import { create } from 'zustand';

import { afterPaint } from '@/hooks/afterPaint';

import type { LaterName, ScreenProps } from './routes';

type LaterScreens = typeof import('./laterScreens');

// Not React.lazy: that suspends once even for code that has arrived, which delays the first tap.
const useLaterScreens = create<{ screens?: LaterScreens; failure?: unknown }>(() => ({}));

/** Fetches and warms every screen but Home. On the web they are a second file. */
export function LaterScreensLoader(): null {
  const screens = useLaterScreens((state) => state.screens);
  useEffect(() => {
    if (screens) return screens.warmUp();
    return afterPaint(() =>
      import('./laterScreens').then(
        (loaded) => useLaterScreens.setState({ screens: loaded }),
        (failure) => useLaterScreens.setState({ failure })
      )
    );
  }, [screens]);
  return null;
}

export function LaterScreen(props: ScreenProps<LaterName>): ReactNode {
  const { screens, failure } = useLaterScreens();
  if (failure) throw failure;
  const Screen = screens?.SCREENS[props.route.name]();
  return Screen && <Screen {...props} />;
}
