import { createContext, useContext } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { LINE_HEIGHT, space, TARGET, textSize, TITLE_BAR_HEIGHT } from '@/theme';

/** The room that a screen has. Pictures are sized from it, so they draw once and never jump. */
export interface Viewport {
  /** Of the centred column that holds a screen's content. */
  width: number;
  /** Between the title bar and the bottom margin. */
  height: number;
  insets: EdgeInsets;
  gutter: number;
  gap: number;
  /** Text and controls grow by this much on a tablet. */
  zoom: number;
  target: number;
  /** False on small phones, where text is one size down. */
  roomy: boolean;
  /** The height of one line of a message. */
  messageLine: number;
}

const WIDEST_COLUMN = 480;

export function measureViewport(width: number, height: number, insets: EdgeInsets): Viewport {
  const safeWidth = width - insets.left - insets.right;
  const safeHeight = height - insets.top - insets.bottom;
  const zoom = safeWidth >= 600 && safeHeight >= 1000 ? 1.4 : 1;
  const roomy = safeWidth >= 375 && safeHeight >= 710;
  const gutter = safeWidth >= 375 ? space.md : space.sm;
  return {
    width: Math.min(safeWidth - 2 * gutter, WIDEST_COLUMN * zoom),
    height: Math.floor(safeHeight - TITLE_BAR_HEIGHT * zoom - gutter),
    insets,
    gutter,
    gap: roomy ? space.sm * zoom : space.xs,
    zoom,
    target: TARGET * zoom,
    roomy,
    messageLine: Math.ceil((roomy ? textSize.md : textSize.sm) * zoom * LINE_HEIGHT),
  };
}

export const ViewportContext = createContext<Viewport | null>(null);

export function useViewport(): Viewport {
  const viewport = useContext(ViewportContext);
  if (!viewport) throw new Error('useViewport needs a ViewportProvider above it.');
  return viewport;
}
