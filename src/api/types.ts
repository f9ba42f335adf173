interface Versioned {
  id: string;
  updatedAt: string;
  updatedBy: string | null;
}
interface TripRecord extends Versioned {
  tripId: string;
}

export interface User {
  id: string;
  email: string;
  displayName: string;
  notificationsEnabled: boolean;
  createdAt: string;
}
export interface Trip extends Versioned {
  ownerId: string;
  title: string;
  destination: string;
  destLat: number | null;
  destLon: number | null;
  startDate: string;
  endDate: string;
  timeZone: string;
  currency: string;
  createdByAi: boolean;
  coverPhotoId: string | null;
  revision: number;
  partySize: number;
  budgetMinor: number | null;
}
export interface TripSummary extends Trip {
  memberCount: number;
}
export interface Member {
  tripId: string;
  userId: string;
  role: 'owner' | 'member';
  joinedAt: string;
  displayName: string;
}
export interface Item extends TripRecord {
  optionId: string | null;
  day: string;
  sortIndex: number;
  kind: 'sight' | 'meal' | 'transport' | 'stay' | 'other';
  title: string;
  startAt: string | null;
  endAt: string | null;
  timeZone: string;
  endTimeZone: string | null;
  placeName: string | null;
  lat: number | null;
  lon: number | null;
  costMinor: number | null;
  notes: string;
  links: string[];
  reservationCode: string | null;
  done: boolean;
  photoIds: string[];
}
export type ItemKind = Item['kind'];
export interface Branch extends TripRecord {
  label: string;
  day: string;
  sortIndex: number;
  chosenOptionId: string | null;
}
export interface Option extends TripRecord {
  branchId: string;
  name: string;
  sortIndex: number;
  source: 'manual' | 'ai_rain' | 'ai_slow' | 'ai_cheap' | 'ai_quiet';
  tag: 'main' | 'backup' | 'rain' | 'slower' | 'cheaper' | 'quiet' | null;
  notes: string;
}
export type OptionTag = NonNullable<Option['tag']>;
export interface Vote {
  branchId: string;
  userId: string;
  optionId: string;
}
export interface CostLine extends TripRecord {
  itemId: string | null;
  label: string;
  date: string | null;
  amountMinor: number | null;
}
export interface Todo extends TripRecord {
  text: string;
  done: boolean;
  itemId: string | null;
}
export interface Phrase extends Versioned {
  tripId: string | null;
  userId: string | null;
  source: string;
  target: string;
  lang: string;
  transliteration: string | null;
}
export interface AlbumEntry extends TripRecord {
  type: 'photo' | 'place' | 'note';
  photoId: string | null;
  blobUrl: string | null;
  placeName: string | null;
  text: string;
  day: string | null;
  lat: number | null;
  lon: number | null;
  authorId: string;
  createdAt: string;
}
export interface Comment extends TripRecord {
  entryId: string;
  authorId: string;
  text: string;
  createdAt: string;
}
export interface Place {
  id: string;
  name: string;
  label: string;
  kind: 'city' | 'region' | 'country' | 'airport' | 'sight';
  countryCode: string;
  lat: number;
  lon: number;
  timeZone: string;
  currency: string;
  language: string | null;
}
export interface TripSnapshot {
  trip: Trip;
  members: Member[];
  items: Item[];
  branches: Branch[];
  options: Option[];
  votes: Vote[];
  costLines: CostLine[];
  todos: Todo[];
  phrases: Phrase[];
}
