import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AlbumEntry, TripSnapshot } from '@/api/types';
import { Avatar } from '@/components/core/Avatar';
import { Badge } from '@/components/core/Badge';
import { Button } from '@/components/core/Button';
import { Icon } from '@/components/core/Icon';
import { IconButton } from '@/components/core/IconButton';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { useOpenInMaps } from '@/screens/map/useOpenInMaps';
import { TripPhoto } from '@/screens/photos/TripPhoto';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { getAuthor } from '../albumLabels';
import { useEntryStatus } from '../useEntryStatus';
import { useTimestampLabel } from './useTimestampLabel';

interface EntryCardProps {
  snapshot: TripSnapshot;
  entry: AlbumEntry;
  onPhotoPress: () => void;
}

export function EntryCard({ snapshot, entry, onPhotoPress }: EntryCardProps): ReactElement {
  const { t } = useTranslation(['album', 'map']);
  const navigation = useNavigation();
  const styles = useStyles();
  const openInMaps = useOpenInMaps();
  const status = useEntryStatus(entry, snapshot.trip);
  const timestamp = useTimestampLabel(entry.createdAt);
  const author = getAuthor(entry, snapshot.members);
  const { tripId, type, photoId, placeName, lat, lon, text } = entry;
  const openEditor = (): void => navigation.navigate('AlbumEntryEditor', { tripId, entry });

  return (
    <View style={[styles.card, styles[type]]}>
      {photoId && (
        <Touchable aria-label={t('entry.viewPhoto')} onPress={onPhotoPress} style={styles.photoFrame}>
          <TripPhoto tripId={tripId} photoId={photoId} size="full" />
          <View style={styles.expandIcon}>
            <Icon name="arrow-expand" size={16} color="onImage" />
          </View>
        </Touchable>
      )}
      <View style={styles.body}>
        {status && (
          <Badge
            label={status.label}
            icon={status.icon}
            tone={status.hasFailed ? 'danger' : 'neutral'}
            style={styles.leading}
          />
        )}
        {!!placeName && (
          <>
            <Icon name="map-marker" size={32} color="primary" />
            <Text role="heading" variant="title">
              {placeName}
            </Text>
          </>
        )}
        {text === '' ? (
          <Touchable hitSlop={12} onPress={openEditor}>
            <Text variant="subheading" weight="medium" color="primary">
              {t('entry.addCaption')}
            </Text>
          </Touchable>
        ) : (
          <Text selectable variant="heading" weight={type === 'place' ? 'regular' : 'medium'}>
            {text}
          </Text>
        )}
        <View style={styles.byline}>
          <Avatar {...author} size={32} />
          <View style={styles.bylineTexts}>
            <Text variant="callout" numberOfLines={1}>
              {author.displayName}
            </Text>
            <Text variant="caption" color="textMuted">
              {t('entry.addedAt', { time: timestamp })}
            </Text>
          </View>
          <IconButton
            icon="pencil-outline"
            label={t(`entry.edit.${type}`)}
            variant="plain"
            size="small"
            onPress={openEditor}
          />
        </View>
        {!!placeName && (
          <Button
            label={t('map:stop.openInMaps')}
            icon="navigation-variant"
            size="medium"
            onPress={() => openInMaps({ name: placeName, lat, lon })}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  card: { borderRadius: radii.cover },
  photo: { backgroundColor: colors.surface, boxShadow: shadows.card },
  place: { backgroundColor: colors.primaryTint },
  note: { backgroundColor: colors.warningTint },
  photoFrame: {
    aspectRatio: 4 / 3,
    borderTopLeftRadius: radii.cover,
    borderTopRightRadius: radii.cover,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  expandIcon: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.imageScrim,
  },
  body: { gap: spacing.md, padding: spacing.lg },
  leading: { alignSelf: 'flex-start' },
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: -spacing.sm },
  bylineTexts: { flex: 1 },
}));
