import { compact } from 'es-toolkit';

import type { BudgetLine } from '@/domain/budget/budgetLines';
import { buildBudget } from '@/domain/budget/buildBudget';
import { sumCostRanges } from '@/domain/budget/costRange';
import { html, type Html } from '@/domain/export/html';
import { formatDate } from '@/domain/time/formatDates';
import type { Timeline } from '@/domain/timeline/types';
import { i18n } from '@/i18n/i18n';

import type { DocumentOptions } from './types';

type CostRow = Pick<BudgetLine, 'label' | 'date' | 'costRange'>;

function renderCostRow({ label, date, costRange }: CostRow, { money }: DocumentOptions): Html {
  const amount = costRange ? money.formatCostRange(costRange) : i18n.t('export:document.noAmount');
  return html`<div class="line cost unbroken">
    <span>${label} ${date && html`<span class="detail">· ${formatDate(date)}</span>`}</span>
    <span class="amount">${amount}</span>
  </div>`;
}

/** Lists the sum of all days and each free cost line, which add up to the total. */
export function renderCosts(timeline: Timeline, options: DocumentOptions): Html {
  const { money } = options;
  const { lines, totalRange, perPersonRange, missingCount } = buildBudget(timeline);
  const daysRange = sumCostRanges(timeline.days.map((day) => day.costRange));
  const rows = [
    { label: i18n.t('export:document.plans'), date: null, costRange: daysRange },
    ...lines.filter((line) => line.type === 'costLine'),
  ];
  const perPerson =
    timeline.snapshot.trip.partySize > 1 &&
    i18n.t('export:document.perPerson', { amount: money.formatCostRange(perPersonRange) });
  const notes = compact([
    timeline.undecidedCount > 0 &&
      i18n.t('export:document.undecidedNote', { count: timeline.undecidedCount }),
    missingCount > 0 && i18n.t('export:document.missingNote', { count: missingCount }),
  ]);

  return html`<section>
    <div class="heading"><h2>${i18n.t('export:document.costs')}</h2></div>
    ${rows.map((row) => renderCostRow(row, options))}
    <div class="total unbroken">
      <div class="line">
        <h2>${i18n.t('export:document.total')}</h2>
        <h2 class="amount">${money.formatCostRange(totalRange)}</h2>
      </div>
      <div class="line detail"><span>${notes.join(' ')}</span><span class="amount">${perPerson}</span></div>
    </div>
  </section>`;
}
