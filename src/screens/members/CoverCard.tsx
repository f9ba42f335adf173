import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import { gradients } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

interface CoverCardProps {
  title: string;
  /** An image that fills its parent. */
  cover: ReactElement;
  children: ReactNode;
}

export function CoverCard({ title, cover, children }: CoverCardProps): ReactElement {
  return (
    <Card isPadded={false}>
      <View style={styles.header}>
        {cover}
        <LinearGradient colors={gradients.imageScrim} locations={[0, 0.75]} style={styles.scrim}>
          <Text role="heading" variant="title" color="onImage">
            {title}
          </Text>
        </LinearGradient>
      </View>
      <View style={styles.body}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 140,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  scrim: { paddingHorizontal: spacing.lg, paddingTop: spacing.xxl, paddingBottom: spacing.md },
  body: { gap: spacing.md, padding: spacing.lg },
});
