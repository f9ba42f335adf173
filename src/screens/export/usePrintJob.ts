import { useMemo } from 'react';

import { getPdfFileName } from '@/domain/export/fileName';
import { getPaper } from '@/domain/export/paper';
import type { Timeline } from '@/domain/timeline/types';
import { useToday } from '@/hooks/useClock';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import type { PrintJob } from '@/services/printing';
import { useServices } from '@/services/ServicesContext';
import { usePhotoDataUri } from '@/state/photos';

import { renderDocument } from './document/renderDocument';

/** Returns the document of `timeline`. It has the drawn cover until the cover photo is read, or if that fails. */
export function usePrintJob(timeline: Timeline, includesReservationCodes: boolean): PrintJob {
  const { trip } = timeline.snapshot;
  const paper = getPaper(useServices().locale.regionCode);
  const money = useMoneyFormatter(trip.currency);
  const times = useTimeFormatter();
  const exportDate = useToday();
  const coverPhotoDataUri = usePhotoDataUri(trip.id, trip.coverPhotoId);

  const html = useMemo(
    () =>
      renderDocument(timeline, {
        paper,
        money,
        times,
        tripTimeZone: timeline.snapshot.trip.timeZone,
        exportDate,
        coverPhotoDataUri,
        includesReservationCodes,
      }),
    [timeline, paper, money, times, exportDate, coverPhotoDataUri, includesReservationCodes],
  );
  return { html, paper, fileName: getPdfFileName(trip.title) };
}
