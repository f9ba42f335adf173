import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { AlbumEntry } from '@/api/types';
import { Avatar } from '@/components/core/Avatar';
import { Badge } from '@/components/core/Badge';
import { Icon } from '@/components/core/Icon';
import { Text, type TextProps } from '@/components/core/Text';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import type { PhotoEntry } from '@/domain/album/albumEntries';
import { TripPhoto } from '@/screens/photos/TripPhoto';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';
import { typography } from '@/theme/typography';

import type { Author } from '../albumLabels';
import type { EntryStatus } from '../useEntryStatus';

const DETAIL_ROW_HEIGHT = 24;
/** Leaves room for three lines in the smallest tile. */
const COMPACT_PADDING = 10;
/** A tile has a fixed size. The entry's screen shows its text at the full scale. */
const MAX_TILE_FONT_SCALE = 1.4;
/** In a shorter tile the caption would overlap the avatar and the badges. */
const MIN_HEIGHT_FOR_ERROR_CAPTION = 160;

interface TileContentProps<Entry = AlbumEntry> {
  entry: Entry;
  /** Null if the tile does not show its author. */
  author: Author | null;
  status: EntryStatus | null;
  commentCount: number;
  height: number;
  isWide: boolean;
}

export function PhotoTileContent({
  entry,
  author,
  status,
  commentCount,
  height,
  isWide,
}: TileContentProps<PhotoEntry>): ReactElement {
  const styles = useStyles();
  const isCompact = useIsNarrowScreen() && !isWide;
  return (
    <View style={[styles.content, { padding: isCompact ? spacing.xs : spacing.sm }]}>
      <TripPhoto
        tripId={entry.tripId}
        photoId={entry.photoId}
        size="thumbnail"
        errorCaption={height >= MIN_HEIGHT_FOR_ERROR_CAPTION && <PhotoErrorCaption />}
      />
      <View style={styles.row}>
        {status && (
          <Badge
            label={status.shortLabel}
            icon={status.icon}
            tone={status.hasFailed ? 'danger' : 'onImage'}
            maxFontScale={MAX_TILE_FONT_SCALE}
          />
        )}
      </View>
      <View style={styles.row}>
        {author && <Avatar {...author} size={DETAIL_ROW_HEIGHT} style={styles.photoAvatar} />}
        {commentCount > 0 && (
          <Badge
            label={String(commentCount)}
            icon="comment-outline"
            tone="onImage"
            maxFontScale={MAX_TILE_FONT_SCALE}
            style={styles.trailing}
          />
        )}
      </View>
    </View>
  );
}

export function PlaceTileContent({
  entry,
  status,
  commentCount,
  height,
  isWide,
}: TileContentProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsNarrowScreen() && !isWide;
  const smallVariant = isCompact ? 'caption' : 'label';
  const variant = isWide ? 'subheading' : smallVariant;
  const padding = isCompact ? COMPACT_PADDING : spacing.md;
  const lineCount = useLineCount(variant, height - 2 * padding);
  return (
    <View style={[styles.content, { padding }]}>
      <View style={styles.row}>
        <Icon name="map-marker" size={22} color="primary" />
        <TileIndicators status={status} commentCount={commentCount} />
      </View>
      <TileText variant={variant} weight="semibold" numberOfLines={lineCount}>
        {entry.placeName}
      </TileText>
    </View>
  );
}

export function NoteTileContent({
  entry,
  author,
  status,
  commentCount,
  height,
}: TileContentProps): ReactElement {
  const styles = useStyles();
  const lineCount = useLineCount('body', height - 2 * spacing.md);
  return (
    <View style={styles.content}>
      <TileText weight="medium" numberOfLines={lineCount}>
        {entry.text}
      </TileText>
      <View style={styles.row}>
        {author ? (
          <Avatar {...author} size={DETAIL_ROW_HEIGHT} />
        ) : (
          <Icon name="note-text-outline" color="warning" />
        )}
        <TileText variant="caption" color="textMuted" numberOfLines={1} style={styles.authorName}>
          {author?.displayName}
        </TileText>
        <TileIndicators status={status} commentCount={commentCount} />
      </View>
    </View>
  );
}

function PhotoErrorCaption(): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  return (
    <TileText variant="caption" color="textMuted" align="center" style={styles.errorCaption}>
      {t('unavailable')}
    </TileText>
  );
}

function TileIndicators({
  status,
  commentCount,
}: Pick<TileContentProps, 'status' | 'commentCount'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.trailing]}>
      {status && <Icon name={status.icon} size={16} color="textMuted" />}
      {commentCount > 0 && (
        <>
          <Icon name="comment-outline" size={14} color="textMuted" />
          <TileText variant="caption" weight="semibold" color="textMuted">
            {commentCount}
          </TileText>
        </>
      )}
    </View>
  );
}

function TileText(props: TextProps): ReactElement {
  return <Text maxFontSizeMultiplier={MAX_TILE_FONT_SCALE} {...props} />;
}

/** Returns how many lines fit above or below a tile's detail row, at the user's text size. */
function useLineCount(variant: 'body' | 'caption' | 'label' | 'subheading', contentHeight: number): number {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_TILE_FONT_SCALE);
  const textHeight = contentHeight - DETAIL_ROW_HEIGHT;
  return Math.max(1, Math.floor(textHeight / (typography[variant].lineHeight * fontScale)));
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flex: 1, justifyContent: 'space-between', padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  trailing: { marginLeft: 'auto' },
  photoAvatar: { boxShadow: `0 0 0 2px ${colors.onImage}` },
  errorCaption: { paddingHorizontal: spacing.md },
  authorName: { flex: 1, marginLeft: spacing.xs },
}));
