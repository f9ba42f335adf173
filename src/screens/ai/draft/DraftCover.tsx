import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DraftInput } from '@/api/ai';
import { Badge } from '@/components/core/Badge';
import { IconButton } from '@/components/core/IconButton';
import { TripCoverScene } from '@/components/covers/TripCoverScene';
import { TripCoverCaption } from '@/screens/trips/TripCoverCaption';
import { createThemedStyles } from '@/theme/createThemedStyles';

export const DRAFT_COVER_HEIGHT = 168;

interface DraftCoverProps {
  /** Accept gives the trip this ID too, so the trip keeps the cover. */
  jobId: string;
  input: DraftInput;
  title: string;
  onEditTitle?: () => void;
}

export function DraftCover({ jobId, input, title, onEditTitle }: DraftCoverProps): ReactElement {
  const { t } = useTranslation('ai');
  const styles = useStyles();
  const trip = { ...input, id: jobId };

  return (
    <View style={styles.cover}>
      <TripCoverScene trip={trip} />
      <View style={styles.topRow}>
        <View style={styles.badges}>
          <Badge
            tone="onImage"
            icon="account-multiple"
            label={t('draft.partySize', { count: input.partySize })}
          />
          <Badge tone="onImage" icon="walk" label={t('draft.pace', { pace: t(`paces.${input.pace}`) })} />
        </View>
        {onEditTitle && (
          <IconButton
            icon="pencil-outline"
            label={t('draft.editTitle')}
            variant="onImage"
            size="small"
            onPress={onEditTitle}
          />
        )}
      </View>
      <TripCoverCaption trip={trip} title={title} dates={input} />
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, shadows, spacing }) => ({
  cover: {
    minHeight: DRAFT_COVER_HEIGHT,
    borderRadius: radii.cover,
    overflow: 'hidden',
    boxShadow: shadows.outline,
  },
  topRow: { flexDirection: 'row', alignItems: 'flex-start', padding: spacing.sm },
  badges: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingTop: 6,
  },
}));
