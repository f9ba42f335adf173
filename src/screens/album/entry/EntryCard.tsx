import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AlbumEntry, TripSnapshot } from '@/api/types';
import { Badge } from '@/components/core/Badge';
import { Button } from '@/components/core/Button';
import { Icon } from '@/components/core/Icon';
import { IconButton } from '@/components/core/IconButton';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import { useOpenInMaps } from '@/screens/map/useOpenInMaps';
import { TripPhoto } from '@/screens/photos/TripPhoto';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { getAuthor } from '../albumLabels';
import { AuthorByline } from '../AuthorByline';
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
            style={[styles.status, type !== 'photo' && styles.statusOnTint]}
          />
        )}
        {!!placeName && <PlaceHeading name={placeName} />}
        {text === '' ? (
          <Touchable hitSlop={12} onPress={openEditor}>
            <Text variant="subheading" weight="medium" color="primary">
              {t('entry.addCaption')}
            </Text>
          </Touchable>
        ) : (
          <Text selectable variant="subheading" weight={type === 'photo' ? 'medium' : 'regular'}>
            {text}
          </Text>
        )}
        <AuthorByline
          author={getAuthor(entry, snapshot.members)}
          detail={t('entry.addedAt', { time: timestamp })}
          trailing={
            <IconButton
              icon="pencil-outline"
              label={t(`entry.edit.${type}`)}
              variant="plain"
              size="small"
              onPress={openEditor}
              style={styles.editButton}
            />
          }
        />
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

function PlaceHeading({ name }: { name: string }): ReactElement {
  const styles = useStyles();
  // With large text, a long word needs the card's whole width.
  const hasIcon = !useHasLargeText();
  return (
    <View style={styles.placeHeader}>
      {hasIcon && (
        <View style={styles.placeIcon}>
          <Icon name="map-marker" size={24} color="primary" />
        </View>
      )}
      <Text role="heading" variant="title" style={styles.placeName}>
        {name}
      </Text>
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
  status: { alignSelf: 'flex-start' },
  statusOnTint: { backgroundColor: colors.surface },
  placeHeader: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  placeIcon: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.primaryBorder },
  placeName: { flex: 1, minWidth: 0, paddingTop: spacing.xxs },
  editButton: { marginRight: -spacing.sm },
}));
