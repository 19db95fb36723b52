import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { corner, palette, space } from '@/theme';

/** The padding of a card that holds a picture. */
export const PICTURE_INSET = space.xs;

export function Card({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[styles.card, style]} {...rest} />;
}

export function PictureCard({ style, ...rest }: ViewProps): ReactNode {
  return <Card style={[styles.picture, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { backgroundColor: palette.surface, borderRadius: corner.lg, padding: space.md },
  picture: { padding: PICTURE_INSET, alignItems: 'center', justifyContent: 'center' },
});
