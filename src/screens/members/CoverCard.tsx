import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import { CaptionScrim } from '@/components/covers/CaptionScrim';
import type { PaletteName } from '@/components/covers/palettes';
import { radii, spacing } from '@/theme/metrics';

interface CoverCardProps {
  title: string;
  /** An image that fills its parent. */
  cover: ReactElement;
  /** The palette of `cover`, or null if that is a photo. */
  paletteName: PaletteName | null;
  children: ReactNode;
}

export function CoverCard({ title, cover, paletteName, children }: CoverCardProps): ReactElement {
  return (
    <Card isPadded={false}>
      <View style={styles.header}>
        {cover}
        <CaptionScrim paletteName={paletteName}>
          <Text role="heading" variant="title" color="onImage">
            {title}
          </Text>
        </CaptionScrim>
      </View>
      <View style={styles.body}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 152,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  body: { gap: spacing.md, padding: spacing.lg },
});
