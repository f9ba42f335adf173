import type { DateTime } from 'luxon';
import type { CreateFields } from '../../src/modules/records/resources.js';
import type { CreateTripInput } from '../../src/modules/trips/schemas.js';

export type SampleUserName = 'Mia' | 'Jonas' | 'Sora';

export type SamplePlace = [name: string, lat: number, lon: number];

export interface SampleItem extends Pick<
  CreateFields<'items'>,
  'kind' | 'title' | 'costMinor' | 'notes' | 'links' | 'reservationCode'
> {
  /** Local clock times, as HH:mm. */
  start?: string;
  end?: string;
  /** The number of days from the start to the end. */
  nights?: number;
  timeZone?: string;
  endTimeZone?: string;
  place?: SamplePlace;
  /** Names of files in dev/samplePhotos, without the extension. */
  photos?: string[];
  todo?: CreateFields<'todos'>;
}

export interface SampleOption extends Omit<CreateFields<'options'>, 'branchId'> {
  items: SampleItem[];
  isChosen?: boolean;
  voters?: SampleUserName[];
}

export interface SampleBranch {
  label: string;
  options: SampleOption[];
}

export interface SampleAlbumEntry {
  dayIndex: number;
  author: SampleUserName;
  photo?: string;
  place?: SamplePlace;
  text?: string;
  comments?: [author: SampleUserName, text: string][];
}

export interface SamplePhoto {
  id: string;
  fileName: string;
  author: SampleUserName;
}

export interface SampleTrip {
  /** The ID is fixed because it selects the trip's generated cover. */
  fields: Omit<CreateTripInput, 'startDate' | 'endDate'> & { createdByAi?: boolean };
  getStartDate(today: DateTime): DateTime;
  /** The members besides Mia, who owns every sample trip. */
  members: SampleUserName[];
  days: (SampleItem | SampleBranch)[][];
  costLines: { label: string; amountMinor: number; dayIndex?: number }[];
  todos: CreateFields<'todos'>[];
  phrases: CreateFields<'phrases'>[];
  album: SampleAlbumEntry[];
}
