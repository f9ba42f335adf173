import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Place } from '@/api/types';
import { Icon } from '@/components/core/Icon';
import { ListRow, type ListRowProps } from '@/components/core/ListRow';
import { Banner } from '@/components/feedback/Banner';
import { Skeleton, SkeletonRow } from '@/components/feedback/Skeleton';
import { EMPTY_PLACE, type PlaceChangeHandler, type PlaceValue } from '@/components/fields/placeValue';
import { findLengthError } from '@/components/fields/validators';
import { limits } from '@/domain/limits';
import { formatCoordinates, hasCoordinates } from '@/domain/places/coordinates';
import { parsePlaceText } from '@/domain/places/parsePlaceText';
import type { PlaceSearchResult } from '@/state/places';
import { createThemedStyles } from '@/theme/createThemedStyles';
import type { IconName } from '@/theme/icons';

const SKELETON_ROW_COUNT = 3;
const PLACE_ICONS: Record<Place['kind'], IconName> = {
  city: 'city-variant-outline',
  region: 'map-outline',
  country: 'flag-outline',
  airport: 'airplane',
  sight: 'camera-outline',
};

interface PlaceSuggestionsProps {
  text: string;
  value: PlaceValue;
  search: PlaceSearchResult;
  /**
   * A destination is usually a search result, so results come first and keep their full label.
   * A place within a trip, such as a restaurant, is usually free text.
   */
  isDestination: boolean;
  isPinRequired: boolean;
  onChange: PlaceChangeHandler;
}

/** Returns the label without its region and country, which keeps an airport's code. */
function getShortName({ name, label }: Place): string {
  const regionIndex = label.indexOf(', ', name.length);
  return regionIndex === -1 ? label : label.slice(0, regionIndex);
}

export function PlaceSuggestions({
  text,
  value,
  search,
  isDestination,
  isPinRequired,
  onChange,
}: PlaceSuggestionsProps): ReactElement {
  const { t } = useTranslation(['fields', 'common']);
  const styles = useStyles();
  const parsedText = parsePlaceText(text);
  const name = parsedText.type === 'location' ? parsedText.name : text;

  const error =
    parsedText.type === 'error'
      ? t(`place.errors.${parsedText.error}`)
      : findLengthError(name, limits.titleLength);
  if (error) return <Banner tone="danger" message={error} style={styles.banner} />;

  if (parsedText.type === 'location') {
    const { lat, lon } = parsedText;
    const coordinates = formatCoordinates(parsedText);
    // Coordinates without a name give a pin to the current name, if that has none.
    const keepsName = name === coordinates && value.name !== '' && !hasCoordinates(value);
    const pinName = keepsName ? value.name : name;
    return (
      <SuggestionRow
        icon="crosshairs-gps"
        title={t('place.useText', { name: pinName })}
        subtitle={pinName === coordinates ? t('place.withPin') : t('place.pinnedAt', { coordinates })}
        onPress={() => onChange({ name: pinName, lat, lon })}
      />
    );
  }

  const isNewName = name !== '' && name !== value.name;
  const resultRows = search.places.map((place) => (
    <SuggestionRow
      key={place.id}
      aria-label={place.label}
      icon={PLACE_ICONS[place.kind]}
      title={getShortName(place)}
      subtitle={place.label.slice(`${getShortName(place)}, `.length)}
      onPress={() =>
        onChange(
          { name: isDestination ? place.label : getShortName(place), lat: place.lat, lon: place.lon },
          place,
        )
      }
    />
  ));
  const isLoading = search.status === 'loading' && resultRows.length === 0;
  const results = isLoading ? <SuggestionsSkeleton /> : resultRows;

  return (
    <>
      {isDestination && results}
      {isNewName && !isPinRequired && (
        <SuggestionRow
          icon="form-textbox"
          title={t('place.useText', { name })}
          subtitle={t('place.withoutPin')}
          onPress={() => onChange({ ...EMPTY_PLACE, name })}
        />
      )}
      {isNewName && hasCoordinates(value) && (
        <SuggestionRow
          icon="pencil-outline"
          title={t('place.rename', { name })}
          subtitle={t('place.keepPin', { name: value.name })}
          onPress={() => onChange({ ...value, name })}
        />
      )}
      {!isNewName && value.name !== '' && (
        <SuggestionRow
          icon="map-marker-off-outline"
          title={t('place.remove', { name: value.name })}
          color="danger"
          onPress={() => onChange(EMPTY_PLACE)}
        />
      )}
      {!isDestination && results}
      {(search.status === 'offline' || search.status === 'error') && (
        <Banner
          tone="warning"
          icon={search.status === 'offline' ? 'cloud-off-outline' : undefined}
          title={t(`place.${search.status}`)}
          message={t(isPinRequired ? 'place.pasteHint' : 'place.typeHint')}
          action={
            search.status === 'error' ? { label: t('common:retry'), onPress: search.refetch } : undefined
          }
          style={styles.banner}
        />
      )}
      {search.status === 'ready' && (!isNewName || resultRows.length === 0) && (
        <Banner
          icon="content-paste"
          title={isNewName ? t('place.noMatch') : undefined}
          message={t('place.pasteHint')}
          style={styles.banner}
        />
      )}
    </>
  );
}

function SuggestionsSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      {range(SKELETON_ROW_COUNT).map((index) => (
        <SkeletonRow key={index} index={index} />
      ))}
    </Skeleton>
  );
}

function SuggestionRow({ icon, ...rowProps }: ListRowProps & { icon: IconName }): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      aria-label={rowProps.title}
      isPadded={false}
      leading={
        <View style={styles.iconTile}>
          <Icon name={icon} color={rowProps.color ?? 'primary'} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  iconTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceSunken,
  },
  skeleton: { gap: 20, paddingHorizontal: 0, paddingVertical: 10 },
  // Aligns the text with that of the rows.
  banner: { gap: 14, marginTop: spacing.sm },
}));
