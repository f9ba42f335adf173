import type { Member } from '@/api/types';
import { formatTripDay } from '@/components/fields/formatTripDay';
import type { DateRange } from '@/domain/time/calendarDates';
import { i18n } from '@/i18n/i18n';

export type Author = Pick<Member, 'userId' | 'displayName'>;

/** An entry or comment stays when its author leaves the trip, so `members` may lack `authorId`. */
export function getAuthor({ authorId }: { authorId: string }, members: Member[]): Author {
  const member = members.find(({ userId }) => userId === authorId);
  return { userId: authorId, displayName: member?.displayName ?? i18n.t('album:formerMember') };
}

export function formatEntryDay(day: string | null, trip: DateRange): string {
  return day ? formatTripDay(day, trip) : i18n.t('album:wholeTrip');
}
