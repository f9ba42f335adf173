import type { TripSnapshot } from '@/api/types';
import { toInstant, toLocalDateTime } from '@/domain/time/localTimes';

const TIME_ZONE = 'Asia/Makassar';

/** Turns a snapshot of the factories' Berlin trip into one in Bali, with the same clock times. */
export function moveToBali(snapshot: TripSnapshot, title: string): TripSnapshot {
  const toBaliInstant = (instant: string | null) =>
    instant && toInstant(toLocalDateTime(instant, snapshot.trip.timeZone), TIME_ZONE);
  return {
    ...snapshot,
    trip: {
      ...snapshot.trip,
      title,
      destination: 'Bali, Indonesia',
      destLat: -8.4,
      destLon: 115.2,
      timeZone: TIME_ZONE,
      currency: 'IDR',
    },
    items: snapshot.items.map((item) => ({
      ...item,
      timeZone: TIME_ZONE,
      startAt: toBaliInstant(item.startAt),
      endAt: toBaliInstant(item.endAt),
    })),
  };
}
