import { useEffect, useState } from 'react';

import type { AlbumEntry } from '@/api/types';

import { useMissingDataStatus, type MissingDataStatus } from './loadStatus';
import { useAlbumEntries } from './recordLists';

type AlbumEntryResult = { refresh: () => Promise<unknown> } & (
  { status: 'ready'; entry: AlbumEntry } | { status: MissingDataStatus | 'gone'; entry?: undefined }
);

/**
 * A notification can name an entry that is newer than the stored list. An entry that is missing on mount is
 * therefore `gone` only after a successful refetch. `entryId` must not change while the caller is mounted.
 */
export function useAlbumEntry(tripId: string, entryId: string): AlbumEntryResult {
  const { records, error, refresh } = useAlbumEntries(tripId);
  const missingDataStatus = useMissingDataStatus(error);
  const entry = records?.find(({ id }) => id === entryId);
  const [wasListed] = useState(entry !== undefined);
  const [hasRefetched, setHasRefetched] = useState(false);

  useEffect(() => {
    if (!wasListed) void refresh().then(() => setHasRefetched(true));
  }, [wasListed, refresh]);

  if (entry) return { status: 'ready', entry, refresh };
  const isListCurrent = hasRefetched && records !== undefined && error === null;
  return { status: wasListed || isListCurrent ? 'gone' : missingDataStatus, refresh };
}
