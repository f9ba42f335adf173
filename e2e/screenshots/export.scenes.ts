import { addDays } from '@/domain/time/calendarDates';

import { buildCostLine, buildTrip, FIRST_DAY } from '../../test/factories';
import { buildMealOption, buildPlanSnapshot, buildTimes, type NodeSpec } from '../../test/planFactories';
import { seedTrip } from '../support/account';
import { openSampleTrip, openTrip, setDeviceOffline, tapButton } from '../support/app';
import { openExport, printSharedPdf } from '../support/export';
import { getButton } from '../support/forms';
import { failRequests } from '../support/requests';
import { WARUNG_NAMES } from './branchTrips';
import { defineScene } from './defineScene';

function buildLongTextTrip() {
  const trip = buildTrip({
    title: 'Bali, Lombok and the Gili Islands with both families for Grandma’s 80th birthday',
    destination: 'Ubud, Gianyar Regency, Bali, Indonesia',
    currency: 'IDR',
    timeZone: 'Asia/Makassar',
    endDate: addDays(FIRST_DAY, 7),
    partySize: 7,
  });
  const villa = {
    kind: 'stay',
    title: 'Cliffside villa with a private pool, breakfast and airport transfer, in Uluwatu',
    placeName: 'Jalan Pantai Suluban 12, Pecatu, Kuta Selatan, Badung Regency',
    notes: 'The driver waits at gate 3.\nBring cash for the deposit.',
    links: ['https://example.com/bookings/cliffside-villa-with-a-private-pool/confirmation?guests=7'],
    reservationCode: 'QX7-4411',
    costMinor: 1_250_000_000,
    timeZone: trip.timeZone,
    ...buildTimes('15:00'),
  } satisfies NodeSpec;
  const options = [...WARUNG_NAMES, 'Bali', 'Mina', 'Lada'].map((name, index) =>
    buildMealOption(`Warung ${name}`, index * 45_000_000),
  );
  return buildPlanSnapshot(
    [
      villa,
      { label: 'Birthday dinner on the beach', options },
      { title: '浅草寺 Świnoujście 🍜', day: addDays(FIRST_DAY, 1) },
      { title: 'Flight home', kind: 'transport', day: addDays(FIRST_DAY, 9) },
    ],
    { trip, costLines: [buildCostLine({ label: 'Visas on arrival', amountMinor: 350_000_000 })] },
  );
}

defineScene('export-preview', async ({ page }) => {
  await openSampleTrip(page);
  await openExport(page);
  await printSharedPdf(page, 'screenshots/export.pdf');
});

defineScene('export-offline', async ({ page }) => {
  await openSampleTrip(page, 'Lisbon weekend');
  await openExport(page);
  await setDeviceOffline(page, true);
  await getButton(page, 'Offline').waitFor();
});

defineScene('export-failed', async ({ page }) => {
  await openSampleTrip(page);
  await openExport(page);
  await page.evaluate(() => (window.open = () => null));
  await tapButton(page, 'Share PDF');
  await page.getByText('The PDF couldn’t be shared').waitFor();
});

defineScene('export-empty', async ({ page, account }) => {
  await seedTrip(account);
  await openTrip(page, account);
  await openExport(page);
  await page.getByText('Nothing to export yet').waitFor();
});

defineScene('export-long-text', async ({ page, account }) => {
  const snapshot = buildLongTextTrip();
  await seedTrip(account, snapshot);
  await openTrip(page, account, snapshot.trip.title);
  await openExport(page);
  await page.getByRole('switch', { name: 'Include reservation codes' }).tap();
  await printSharedPdf(page, 'screenshots/export-long-text.pdf');
  const firstDay = page.frameLocator('iframe').getByRole('heading', { name: 'Day 1' });
  await firstDay.evaluate((element) => element.scrollIntoView());
});

defineScene('export-trip-deleted', async ({ page, account }) => {
  const tripId = await seedTrip(account);
  await openTrip(page, account);
  await openExport(page);
  await failRequests(page, `**/trips/${tripId}`, 404, 'trip_not_found');
  await getButton(page, /^Back to trips/i).waitFor();
});
