import { renderSceneSvg } from '@/components/covers/renderSceneSvg';
import { selectCover } from '@/components/covers/selectCover';
import { html, type Html } from '@/domain/export/html';
import { countDays } from '@/domain/time/calendarDates';
import { formatDateRange } from '@/domain/time/formatDates';
import type { Timeline } from '@/domain/timeline/types';
import { i18n } from '@/i18n/i18n';

import type { DocumentOptions } from './types';

function renderFact(label: string, value: string): Html {
  return html`<div>
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

export function renderCover(timeline: Timeline, { money, coverPhotoDataUri }: DocumentOptions): Html {
  const { trip } = timeline.snapshot;
  const art = coverPhotoDataUri
    ? html`<img alt="" src="${coverPhotoDataUri}" />`
    : { markup: renderSceneSvg(selectCover(trip)) };

  return html`<header>
    <div class="art">${art}</div>
    <h1>${trip.title}</h1>
    <p class="destination">${trip.destination}</p>
    <dl class="facts">
      ${renderFact(i18n.t('export:document.dates'), formatDateRange(trip, 'withYear'))}
      ${renderFact(i18n.t('export:document.length'), i18n.t('export:document.dayCount', { count: countDays(trip) }))}
      ${trip.partySize > 1 && renderFact(i18n.t('export:document.travellers'), String(trip.partySize))}
      ${renderFact(i18n.t('export:document.totalWithCurrency', { currency: trip.currency }), money.formatCostRange(timeline.totalRange))}
    </dl>
  </header>`;
}
