import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item, Trip } from '@/api/types';
import { Badge } from '@/components/core/Badge';
import { ItemIcon } from '@/components/core/ItemIcon';
import { ListCard } from '@/components/core/ListCard';
import { ListRow } from '@/components/core/ListRow';
import { TimedDetail } from '@/components/core/TimedDetail';
import { formatTripDay } from '@/components/fields/formatTripDay';
import { Section } from '@/components/layout/Section';
import { PIN_DIAMETER } from '@/domain/map/markerLayout';
import type { DayRoute } from '@/domain/map/routes';
import { formatDistance } from '@/domain/places/coordinates';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { useServices } from '@/services/ServicesContext';

import { describeUnchosenOption } from './describeUnchosenOption';
import { findUnstatedPlaceName } from './findUnstatedPlaceName';
import { PinSymbol } from './PinSymbol';

interface PlaceListDayProps {
  trip: Trip;
  route: DayRoute;
  onItemPress: (item: Item) => void;
}

export function PlaceListDay({ trip, route, onItemPress }: PlaceListDayProps): ReactElement {
  const { t } = useTranslation('map');
  const { locale } = useServices();
  const { formatZonedTime } = useTimeFormatter();

  function renderDetail(item: Item): ReactElement {
    return (
      <TimedDetail
        time={item.startAt && formatZonedTime(item.startAt, item.timeZone)}
        detail={findUnstatedPlaceName(item)}
      />
    );
  }

  return (
    <Section title={formatTripDay(route.day.date, trip)}>
      <ListCard>
        {route.stops.map((stop) => (
          <ListRow
            key={stop.item.id}
            leading={<PinSymbol stop={stop} />}
            title={stop.item.title}
            subtitle={stop.unchosenOption ? describeUnchosenOption(stop.unchosenOption) : undefined}
            color={stop.unchosenOption ? 'textMuted' : 'text'}
            value={
              stop.distanceMeters && !stop.unchosenOption
                ? formatDistance(stop.distanceMeters, locale)
                : undefined
            }
            onPress={() => onItemPress(stop.item)}
          >
            {!stop.unchosenOption && renderDetail(stop.item)}
          </ListRow>
        ))}
        {route.unpinnedItems.map((item) => (
          <ListRow
            key={item.id}
            leading={<ItemIcon item={item} size={PIN_DIAMETER} shape="circle" />}
            title={item.title}
            trailing={<Badge tone="warning" label={t('unpinned.badge')} />}
            onPress={() => onItemPress(item)}
          >
            {renderDetail(item)}
          </ListRow>
        ))}
      </ListCard>
    </Section>
  );
}
