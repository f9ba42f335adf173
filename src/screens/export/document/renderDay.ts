import { partition } from 'es-toolkit';

import { html, type Html } from '@/domain/export/html';
import { formatDate } from '@/domain/time/formatDates';
import type { TimelineDay } from '@/domain/timeline/types';
import { i18n } from '@/i18n/i18n';
import { listContinuations } from '@/screens/timeline/continuations';

import { renderContinuationRow, renderItemRow, renderUndecidedRow } from './renderRows';
import type { DocumentOptions } from './types';

function renderHeading({ date, dayNumber }: TimelineDay, summary: string | null): Html {
  const isOutsideTrip = dayNumber === null;
  const title = isOutsideTrip
    ? i18n.t('export:document.outsideDates')
    : i18n.t('export:document.dayTitle', { dayNumber });
  return html`<div class="heading">
    <h2>${title}</h2>
    <span class="detail">${formatDate(date, isOutsideTrip ? 'full' : 'long')}</span>
    <b class="amount">${summary}</b>
  </div>`;
}

/** `day` comes from the final plan, so each of its branches is undecided. */
export function renderDay(day: TimelineDay, options: DocumentOptions): Html {
  const [endings, nights] = partition(listContinuations(day), ({ endAt }) => endAt !== null);
  const [firstRow, ...otherRows] = [
    ...endings.map((ending) => renderContinuationRow(ending, options)),
    ...day.nodes.map((node) =>
      node.type === 'item' ? renderItemRow(node.item, options) : renderUndecidedRow(node, options),
    ),
    ...nights.map((night) => renderContinuationRow(night, options)),
  ];
  if (!firstRow) {
    return html`<section class="free-day unbroken">
      ${renderHeading(day, i18n.t('export:document.freeDay'))}
    </section>`;
  }

  const subtotal = day.costRange.maxMinor > 0 ? options.money.formatCostRange(day.costRange) : null;
  // WebKit ignores `break-after: avoid`, so the heading shares an unbreakable block with the first row.
  return html`<section>
    <div class="unbroken">${renderHeading(day, subtotal)} ${firstRow}</div>
    ${otherRows}
  </section>`;
}
