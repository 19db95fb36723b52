import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { corner, palette, space } from '@/theme';

export function Card({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[styles.card, style]} {...rest} />;
}

/** A card that fills the room left for a picture. It clips, or a cell's wide target could make it scroll. */
export function PictureCard({ style, ...rest }: ViewProps): ReactNode {
  return <View testID="picture" style={[styles.card, styles.picture, style]} {...rest} />;
}

/** A card that holds a list is drawn in pieces: its top, a ruled row for each item, and its bottom. */
export function CardTop({ style, ...rest }: ViewProps): ReactNode {
  return <Card style={[styles.top, style]} {...rest} />;
}

export function CardRow({ children, ...rest }: ViewProps): ReactNode {
  return (
    <View style={styles.side} {...rest}>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

export function CardBottom(): ReactNode {
  return <View style={styles.bottom} />;
}

const styles = StyleSheet.create({
  top: {
    gap: space.sm,
    paddingBottom: space.sm,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  side: { paddingHorizontal: space.md, backgroundColor: palette.surface },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.tint,
  },
  bottom: {
    height: corner.lg,
    marginBottom: space.md,
    borderBottomLeftRadius: corner.lg,
    borderBottomRightRadius: corner.lg,
    backgroundColor: palette.surface,
  },
  card: { backgroundColor: palette.surface, borderRadius: corner.lg, padding: space.md },
  picture: { flexGrow: 1, padding: space.xs, overflow: 'hidden' },
});
