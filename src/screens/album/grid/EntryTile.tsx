import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlbumEntry, TripSnapshot } from '@/api/types';
import { Touchable } from '@/components/core/Touchable';
import { isPhotoEntry } from '@/domain/album/albumEntries';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { getAuthor } from '../albumLabels';
import { useEntryStatus } from '../useEntryStatus';
import { NoteTileContent, PhotoTileContent, PlaceTileContent } from './TileContents';

const MAX_LABEL_TEXT_LENGTH = 200;

interface EntryTileProps {
  snapshot: TripSnapshot;
  entry: AlbumEntry;
  commentCount: number;
  width: number;
  height: number;
  /** Whether the tile spans more than one column. */
  isWide: boolean;
  onPress: () => void;
}

export function EntryTile({
  snapshot,
  entry,
  commentCount,
  width,
  height,
  isWide,
  onPress,
}: EntryTileProps): ReactElement {
  const { t } = useTranslation('album');
  const styles = useStyles();
  const status = useEntryStatus(entry, snapshot.trip);
  const author = getAuthor(entry, snapshot.members);
  const showsAuthor = isWide && snapshot.members.length > 1;
  const details = { author: showsAuthor ? author : null, status, commentCount, height, isWide };

  const label = compact([
    t('tile.label', { type: t(`types.${entry.type}`), author: author.displayName }),
    entry.placeName,
    entry.text.slice(0, MAX_LABEL_TEXT_LENGTH),
    commentCount > 0 && t('comments.count', { count: commentCount }),
    status?.label,
  ]).join(', ');

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, styles[entry.type], { width, height }]}
    >
      {isPhotoEntry(entry) && <PhotoTileContent entry={entry} {...details} />}
      {entry.type === 'place' && <PlaceTileContent entry={entry} {...details} />}
      {entry.type === 'note' && <NoteTileContent entry={entry} {...details} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  tile: { borderRadius: radii.control, overflow: 'hidden' },
  photo: { backgroundColor: colors.surfaceSunken, boxShadow: shadows.outline },
  place: { backgroundColor: colors.primaryTint },
  note: { backgroundColor: colors.warningTint },
}));
