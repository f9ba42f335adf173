import { compact } from 'es-toolkit';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';

import { Text } from '@/components/core/Text';
import { gradients } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface TripCoverCaptionProps {
  title: string;
  dateText: string | null;
  destination: string;
}

/** The text at the lower edge of a cover, on its scrim. */
export function TripCoverCaption({ title, dateText, destination }: TripCoverCaptionProps): ReactElement {
  const styles = useStyles();
  const details = compact([dateText, destination]).join(' · ');
  return (
    <LinearGradient colors={gradients.imageScrim} locations={[0, 0.6]} style={styles.caption}>
      <Text variant="title" color="onImage" numberOfLines={2}>
        {title}
      </Text>
      {details !== '' && (
        <Text variant="footnote" weight="medium" color="onImage" numberOfLines={1}>
          {details}
        </Text>
      )}
    </LinearGradient>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  caption: { marginTop: 'auto', paddingHorizontal: spacing.lg, paddingTop: 48, paddingBottom: spacing.md },
}));
