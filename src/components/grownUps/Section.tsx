import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/shared/layout/Card';
import { AppText } from '@/components/shared/text/AppText';
import { useViewport } from '@/hooks/shared/useViewport';
import { palette, space } from '@/theme';

interface SectionTitleProps {
  icon: LucideIcon;
  title: string;
}

export function SectionTitle({ icon: Icon, title }: SectionTitleProps): ReactNode {
  const { zoom } = useViewport();
  return (
    <View style={styles.top}>
      <Icon size={20 * zoom} color={palette.accent} />
      <AppText heading={2} size="lg" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

export function Section({ children, ...title }: PropsWithChildren<SectionTitleProps>): ReactNode {
  return (
    <>
      <SectionTitle {...title} />
      <Card style={styles.card}>{children}</Card>
    </>
  );
}

/** A row of a section's card, with a rule above it. */
export function SectionRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.divided}>{children}</View>;
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.sm,
    paddingBottom: space.sm,
  },
  title: { flex: 1 },
  card: { gap: space.sm, marginBottom: space.md },
  divided: { gap: space.sm, paddingTop: space.sm, borderTopWidth: 1, borderTopColor: palette.tint },
});
