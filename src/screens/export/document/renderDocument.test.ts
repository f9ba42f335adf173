import { getPaper } from '@/domain/export/paper';
import { getMoneyFormatter } from '@/domain/money/formatMoney';
import { createTimeFormatter } from '@/domain/time/formatTimes';
import type { Timeline } from '@/domain/timeline/types';

import { buildCostLine, buildTrip } from '../../../../test/factories';
import { extractHtmlText } from '../../../../test/fakes/extractHtmlText';
import { buildPlan, buildPricedOption, buildTimes } from '../../../../test/planFactories';
import { renderDocument } from './renderDocument';
import type { DocumentOptions } from './types';

function renderHtml(timeline: Timeline, overrides: Partial<DocumentOptions> = {}) {
  return renderDocument(timeline, {
    paper: getPaper('DE'),
    money: getMoneyFormatter('EUR', 'en-US'),
    times: createTimeFormatter(true),
    tripTimeZone: timeline.snapshot.trip.timeZone,
    includesReservationCodes: true,
    coverPhotoDataUri: null,
    exportDate: '2027-03-24',
    ...overrides,
  });
}

function renderText(timeline: Timeline) {
  return extractHtmlText(renderHtml(timeline));
}

describe('renderDocument', () => {
  it("shows an item's times, zone, cost, place and notes", () => {
    const item = {
      title: 'Museum',
      costMinor: 1900,
      placeName: 'Mitte',
      notes: 'Side door',
      ...buildTimes('09:00', '11:00'),
    };

    expect(renderText(buildPlan([item]))).toContain('09:00 – 11:00 CEST Museum €19.00 Mitte Side door');
  });

  it('omits a place that repeats the title', () => {
    expect(
      renderText(buildPlan([{ title: 'Tiergarten', placeName: 'Tiergarten' }])).match(/Tiergarten/g),
    ).toHaveLength(1);
  });

  it('names the currency on the cover', () => {
    expect(renderText(buildPlan([{ costMinor: 1900 }]))).toContain('Total in EUR €19.00');
  });

  it('lists the arrival of overnight transport on its last day', () => {
    const train = {
      title: 'Night train',
      kind: 'transport',
      ...buildTimes('21:00'),
      endAt: '2027-04-06T05:30:00.000Z',
    };

    expect(renderText(buildPlan([train]))).toMatch(/Day 2 .*07:30 CEST Arrival · Night train/);
  });

  it('heads a day with its date and subtotal', () => {
    const timeline = buildPlan([{ costMinor: 1900 }, { costMinor: 600 }]);

    expect(renderText(timeline)).toContain('Day 1 Monday, April 5 €25.00');
  });

  it('shows an undecided branch with its range and option names', () => {
    const options = [buildPricedOption('Steak', 4000), buildPricedOption('Ramen', 2500)];

    expect(renderText(buildPlan([{ label: 'Dinner', options }]))).toContain(
      'Dinner Undecided €25.00 – 40.00 Steak €40.00 Ramen €25.00',
    );
  });

  it('tells a free option from one without an amount', () => {
    const options = [buildPricedOption('Park', 0), buildPricedOption('Zoo', null), { name: 'Stay in' }];

    expect(renderText(buildPlan([{ options }]))).toContain('Park Free Zoo No amount Stay in No amount');
  });

  it('adds the free cost lines to the total', () => {
    const costLines = [buildCostLine({ label: 'Insurance', amountMinor: 3000 })];

    expect(renderText(buildPlan([{ costMinor: 1900 }], { costLines }))).toContain(
      'All days €19.00 Insurance €30.00 Total €49.00',
    );
  });

  it('says that a missing amount counts as 0', () => {
    expect(renderText(buildPlan([{ costMinor: null }]))).toContain('1 missing amount counts as 0.');
  });

  it('repeats a stay on its later days', () => {
    const stay = {
      kind: 'stay',
      title: 'Hotel Oder',
      startAt: '2027-04-05T13:00:00.000Z',
      endAt: '2027-04-07T09:00:00.000Z',
    } as const;

    expect(renderText(buildPlan([stay]))).toMatch(
      /Day 2 .* Night 2 of 2 · Hotel Oder Day 3 .* 11:00 CEST Check out · Hotel Oder/,
    );
  });

  it('says that a day has no plans', () => {
    expect(renderText(buildPlan([{}]))).toContain('Day 2 Tuesday, April 6 Nothing planned');
  });

  it('labels a day outside the trip dates', () => {
    expect(renderText(buildPlan([{ day: '2027-04-09' }]))).toContain(
      'Outside trip dates Friday, April 9, 2027',
    );
  });

  it('embeds the cover photo', () => {
    const coverPhotoDataUri = 'data:image/jpeg;base64,AAAA';

    expect(renderHtml(buildPlan([{}]), { coverPhotoDataUri })).toContain(`src="${coverPhotoDataUri}"`);
  });

  it('escapes every field that a user types', () => {
    const text = '"><u>';
    const item = {
      title: text,
      placeName: text,
      notes: text,
      reservationCode: text,
      links: [`https://example.com/${text}`],
    };
    const timeline = buildPlan([item, { label: text, options: [{ name: text }] }], {
      trip: buildTrip({ title: text, destination: text }),
      costLines: [buildCostLine({ label: text })],
    });

    expect(renderHtml(timeline)).not.toContain('<u>');
  });
});

it("flags a time in a zone other than the trip's", () => {
  const flight = { title: 'Flight', startAt: '2027-04-05T01:00:00.000Z', timeZone: 'Asia/Tokyo' };

  expect(renderText(buildPlan([flight]))).toContain('Starts in Tokyo time');
});
