import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useViewport } from '@/hooks/useViewport';
import { palette, space } from '@/theme';

import { AppText } from '../AppText';
import { Card } from '../Card';

type SectionProps = PropsWithChildren<{ icon: LucideIcon; title: string }>;

export function Section({ icon: Icon, title, children }: SectionProps): ReactNode {
  const { zoom } = useViewport();
  return (
    <View style={styles.section}>
      <View style={styles.top}>
        <Icon size={20 * zoom} color={palette.accent} />
        <AppText heading={2} size="lg" style={styles.title}>
          {title}
        </AppText>
      </View>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

/** A row of a section's card, with a rule above it. */
export function SectionRow({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[styles.divided, style]} {...rest} />;
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginBottom: space.md },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.sm },
  title: { flex: 1 },
  card: { gap: space.sm },
  divided: { gap: space.sm, paddingTop: space.sm, borderTopWidth: 1, borderTopColor: palette.tint },
});
