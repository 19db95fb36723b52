import { createContext, useContext } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { clamp } from '@/services/numbers/range';
import { space, TARGET } from '@/theme';

/** The window, and the scales that follow from it. A picture's own room comes from its Slot. */
export interface Viewport {
  /** Inside the safe area and the gutters. */
  width: number;
  /** Inside the safe area. */
  height: number;
  insets: EdgeInsets;
  gutter: number;
  gap: number;
  /** Text and controls grow by this much on a tablet. */
  zoom: number;
  target: number;
  /** False on small phones, where text is one size down. */
  roomy: boolean;
  /** Whether a picture stands beside its words, rather than above them. */
  wide: boolean;
  /** Of a page that is one centred column. */
  columnWidth: number;
  /** Of the words and controls that go with a picture. */
  panelWidth: number;
}

const WIDEST_COLUMN = 480;

/** Holds six targets in a row. */
const NARROWEST_PANEL = 6 * TARGET + space.sm;

export function measureViewport(
  outerWidth: number,
  outerHeight: number,
  insets: EdgeInsets
): Viewport {
  const safeWidth = outerWidth - insets.left - insets.right;
  const height = outerHeight - insets.top - insets.bottom;
  const tablet = Math.min(safeWidth, height) >= 600 && Math.max(safeWidth, height) >= 1000;
  const zoom = tablet ? 1.4 : 1;
  const roomy = tablet || (safeWidth >= 375 && height >= 710);
  const wide = safeWidth >= 540 && safeWidth > 1.15 * height;
  const gutter = roomy ? space.md : space.sm;
  const width = safeWidth - 2 * gutter;
  const columnWidth = Math.min(width, WIDEST_COLUMN * zoom);
  return {
    width,
    height,
    insets,
    gutter,
    gap: roomy ? space.sm : space.xs,
    zoom,
    target: TARGET * zoom,
    roomy,
    wide,
    columnWidth,
    panelWidth: wide ? clamp(0.45 * width, NARROWEST_PANEL * zoom, columnWidth) : columnWidth,
  };
}

export const ViewportContext = createContext<Viewport | null>(null);

export function useViewport(): Viewport {
  const viewport = useContext(ViewportContext);
  if (!viewport) throw new Error('useViewport needs a ViewportProvider above it.');
  return viewport;
}
