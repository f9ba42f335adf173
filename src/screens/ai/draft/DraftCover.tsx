import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DraftInput } from '@/api/ai';
import { Badge } from '@/components/core/Badge';
import { TripCoverScene } from '@/components/covers/TripCoverScene';
import { formatDateRangeFrom } from '@/domain/time/formatDates';
import { useToday } from '@/hooks/useClock';
import { TripCoverCaption } from '@/screens/trips/TripCoverCaption';
import { createThemedStyles } from '@/theme/createThemedStyles';

export const DRAFT_COVER_HEIGHT = 168;

interface DraftCoverProps {
  /** Accept gives the trip this ID too, so the trip keeps the cover. */
  jobId: string;
  input: DraftInput;
  title: string;
}

export function DraftCover({ jobId, input, title }: DraftCoverProps): ReactElement {
  const { t } = useTranslation('ai');
  const styles = useStyles();
  const today = useToday();

  return (
    <View style={styles.cover}>
      <TripCoverScene trip={{ ...input, id: jobId }} />
      <View style={styles.badges}>
        <Badge
          tone="onImage"
          icon="account-multiple"
          label={t('draft.partySize', { count: input.partySize })}
        />
        <Badge tone="onImage" icon="walk" label={t('draft.pace', { pace: t(`paces.${input.pace}`) })} />
      </View>
      <TripCoverCaption
        title={title}
        dateText={formatDateRangeFrom(input, today)}
        destination={input.destination}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  cover: { minHeight: DRAFT_COVER_HEIGHT, borderRadius: radii.cover, overflow: 'hidden' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.md },
}));
