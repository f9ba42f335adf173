import { chunk } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import { SearchResultList } from '@/components/layout/SearchResultList';
import type { DerivedEntry } from '@/domain/collection/types';
import { TripPhoto } from '@/screens/photos/TripPhoto';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { formatSourceDay, getSourceTitle, joinLabels } from './describeSource';
import { UnchosenBadge } from './UnchosenBadge';
import { useOpenSource } from './useOpenSource';

const COLUMN_COUNT = 2;

interface ImageGridProps {
  trip: Trip;
  entries: DerivedEntry[];
  query: string;
}

export function ImageGrid({ trip, entries, query }: ImageGridProps): ReactElement {
  const styles = useStyles();
  const rows = useMemo(() => chunk(entries, COLUMN_COUNT), [entries]);

  return (
    <SearchResultList
      query={query}
      data={rows}
      keyExtractor={(row) => row.map(({ key }) => key).join()}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map((entry, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              <ImageCard trip={trip} entry={entry} />
            </View>
          ))}
        </View>
      )}
    />
  );
}

function ImageCard({ trip, entry }: { trip: Trip; entry: DerivedEntry }): ReactElement {
  const { t } = useTranslation('collection');
  const styles = useStyles();
  const openSource = useOpenSource();
  const { value: photoId, source } = entry;
  const isInAlbum = source.type === 'album';

  return (
    <Card isPadded={false} style={styles.card} onPress={() => openSource(source)}>
      <View style={styles.photo}>
        <TripPhoto tripId={trip.id} photoId={photoId} size="thumbnail" />
        <UnchosenBadge source={source} />
      </View>
      <View style={styles.caption}>
        <Text variant="callout" weight="medium" numberOfLines={2}>
          {isInAlbum ? source.albumEntry.text || t('source.photo') : getSourceTitle(source)}
        </Text>
        <Text variant="footnote" color="textMuted" numberOfLines={2}>
          {joinLabels([formatSourceDay(source, trip), t(isInAlbum ? 'source.album' : 'source.timeline')])}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', marginHorizontal: -spacing.xs, paddingBottom: spacing.sm },
  cell: { width: `${100 / COLUMN_COUNT}%`, paddingHorizontal: spacing.xs },
  card: { flexGrow: 1 },
  photo: {
    aspectRatio: 4 / 3,
    justifyContent: 'flex-end',
    padding: spacing.sm,
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surfaceSunken,
  },
  caption: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xxs, padding: 10 },
}));
