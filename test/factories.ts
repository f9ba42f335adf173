import { randomUUID } from 'node:crypto';

import type {
  AlbumEntry,
  Branch,
  Comment,
  CostLine,
  Invite,
  Item,
  Member,
  Notification,
  Option,
  Phrase,
  Todo,
  Trip,
  TripSnapshot,
  User,
} from '@/api/types';

export const USER_ID = '00000000-0000-4000-8000-000000000001';
export const TRIP_ID = '00000000-0000-4000-8000-000000000002';
export const OTHER_USER_ID = '00000000-0000-4000-8000-000000000003';
export const FIRST_DAY = '2027-04-05';

const VERSION_FIELDS = { updatedAt: '2027-03-01T00:00:00.000Z', updatedBy: USER_ID };

export function buildRecordBase() {
  return { id: randomUUID(), tripId: TRIP_ID, ...VERSION_FIELDS };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    email: 'mia@example.com',
    displayName: 'Mia',
    notificationsEnabled: true,
    createdAt: '2027-03-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    id: TRIP_ID,
    ...VERSION_FIELDS,
    ownerId: USER_ID,
    title: 'Berlin in spring',
    destination: 'Berlin, Germany',
    destLat: 52.52,
    destLon: 13.41,
    startDate: FIRST_DAY,
    endDate: '2027-04-07',
    timeZone: 'Europe/Berlin',
    currency: 'EUR',
    createdByAi: false,
    coverPhotoId: null,
    revision: 1,
    partySize: 1,
    budgetMinor: null,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    tripId: TRIP_ID,
    userId: USER_ID,
    role: 'owner',
    joinedAt: '2027-03-01T00:00:00.000Z',
    displayName: 'Mia',
    ...overrides,
  };
}

export function buildInvite({ code = 'K7QM2XHD', ...overrides }: Partial<Invite> = {}): Invite {
  return {
    code,
    url: `https://api.branchline.test/join/${code}`,
    tripId: TRIP_ID,
    createdBy: OTHER_USER_ID,
    platform: 'ios',
    expiresAt: '2027-03-31T10:00:00.000Z',
    usedAt: null,
    ...overrides,
  };
}

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: randomUUID(),
    userId: USER_ID,
    tripId: TRIP_ID,
    tripTitle: 'Berlin in spring',
    actorId: OTHER_USER_ID,
    actorName: 'Jonas',
    type: 'member_joined',
    targetType: 'member',
    targetId: OTHER_USER_ID,
    text: 'Jonas joined the trip',
    read: false,
    createdAt: '2027-03-24T09:00:00.000Z',
    ...overrides,
  };
}

export function buildItem(overrides: Partial<Item> = {}): Item {
  return {
    ...buildRecordBase(),
    optionId: null,
    day: FIRST_DAY,
    sortIndex: 1024,
    kind: 'sight',
    title: 'Museum',
    startAt: null,
    endAt: null,
    timeZone: 'Europe/Berlin',
    endTimeZone: null,
    placeName: null,
    lat: null,
    lon: null,
    costMinor: null,
    notes: '',
    links: [],
    reservationCode: null,
    done: false,
    photoIds: [],
    ...overrides,
  };
}

export function buildBranch(overrides: Partial<Branch> = {}): Branch {
  return {
    ...buildRecordBase(),
    label: 'Dinner',
    day: FIRST_DAY,
    sortIndex: 2048,
    chosenOptionId: null,
    ...overrides,
  };
}

export function buildOption(overrides: Partial<Option> & Pick<Option, 'branchId'>): Option {
  return {
    ...buildRecordBase(),
    name: 'A',
    sortIndex: 1024,
    source: 'manual',
    tag: null,
    notes: '',
    ...overrides,
  };
}

export function buildCostLine(overrides: Partial<CostLine> = {}): CostLine {
  return {
    ...buildRecordBase(),
    label: 'Insurance',
    date: null,
    amountMinor: null,
    ...overrides,
  };
}

/** Returns a note, unless `overrides` names another type. */
export function buildAlbumEntry(overrides: Partial<AlbumEntry> = {}): AlbumEntry {
  return {
    ...buildRecordBase(),
    type: 'note',
    photoId: overrides.type === 'photo' ? randomUUID() : null,
    blobUrl: null,
    placeName: null,
    lat: null,
    lon: null,
    day: FIRST_DAY,
    text: '',
    authorId: USER_ID,
    createdAt: '2027-03-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildComment(overrides: Partial<Comment> & Pick<Comment, 'entryId'>): Comment {
  return {
    ...buildRecordBase(),
    text: 'Lovely',
    authorId: USER_ID,
    createdAt: '2027-03-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildTodo(overrides: Partial<Todo> = {}): Todo {
  return { ...buildRecordBase(), text: 'Get cash', done: false, itemId: null, ...overrides };
}

export function buildPhrase(overrides: Partial<Phrase> = {}): Phrase {
  return {
    ...buildRecordBase(),
    userId: USER_ID,
    source: 'Thank you',
    target: 'Danke schön',
    transliteration: null,
    lang: 'de',
    ...overrides,
  };
}

export function buildSnapshot(overrides: Partial<TripSnapshot> = {}): TripSnapshot {
  return {
    trip: buildTrip(),
    members: [buildMember()],
    items: [],
    branches: [],
    options: [],
    votes: [],
    costLines: [],
    todos: [],
    phrases: [],
    ...overrides,
  };
}
