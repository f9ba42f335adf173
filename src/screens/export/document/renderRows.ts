import { compact } from 'es-toolkit';

import type { Item } from '@/api/types';
import { isFullyPriced } from '@/domain/branches/optionRanking';
import { html, type Html } from '@/domain/export/html';
import { formatLink } from '@/domain/links/links';
import { formatDate } from '@/domain/time/formatDates';
import { findOtherTimeZone, getEndDate, getEndTimeZone } from '@/domain/time/itemTimes';
import { getZoneCity } from '@/domain/time/timeZones';
import { listAllItems } from '@/domain/timeline/nodes';
import { getTimeSpan } from '@/domain/timeline/timeSpans';
import type { BranchNode, TimelineOption } from '@/domain/timeline/types';
import { i18n } from '@/i18n/i18n';
import { describeOption } from '@/screens/branches/optionNames';
import type { Continuation } from '@/screens/timeline/continuations';

import { renderBranchIcon, renderItemIcon } from './renderRailIcon';
import type { DocumentOptions } from './types';

function renderRow(time: string | null, icon: Html, content: Html): Html {
  // A range that is too wide for its column wraps after the dash.
  const timeParts = time?.split(/(?<=–) /).map((part) => html`<span>${part}</span> `) ?? null;
  return html`<div class="row unbroken">
    <p class="time">${timeParts}</p>
    <div class="content">${icon}${content}</div>
  </div>`;
}

function formatCost(costMinor: number, { money }: DocumentOptions): string {
  return costMinor === 0 ? i18n.t('export:document.free') : money.formatAmount(costMinor);
}

function formatCheckOut(item: Item, { times }: DocumentOptions): string | null {
  if (item.kind !== 'stay' || item.endAt === null) return null;
  return i18n.t('export:document.stayEnd', {
    date: formatDate(getEndDate(item)),
    time: times.formatZonedTime(item.endAt, getEndTimeZone(item)),
  });
}

function renderZoneBadge(item: Item, { tripTimeZone }: DocumentOptions): Html | null {
  const timeZone = findOtherTimeZone(item, tripTimeZone);
  if (!timeZone) return null;
  const edge = item.startAt && timeZone === item.timeZone ? 'start' : 'end';
  const text = i18n.t(`export:document.otherZone.${edge}`, { city: getZoneCity(timeZone) });
  return html`<p><span class="badge">${text}</span></p>`;
}

export function renderItemRow(item: Item, options: DocumentOptions): Html {
  const checkOut = formatCheckOut(item, options);
  const time = options.times.formatItemTimes(checkOut ? { ...item, endAt: null } : item);
  const details = compact([item.placeName !== item.title && item.placeName, checkOut]);
  const reservationCode = options.includesReservationCodes && item.reservationCode;

  return renderRow(
    time,
    renderItemIcon(item),
    html`<div class="line">
        <h3>${item.title}</h3>
        <span class="amount">${item.costMinor !== null && formatCost(item.costMinor, options)}</span>
      </div>
      <p class="detail">${details.join(' · ')}</p>
      ${renderZoneBadge(item, options)} ${item.notes && html`<pre class="notes">${item.notes}</pre>`}
      ${item.links.map((url) => html`<p class="detail"><a href="${url}">${formatLink(url)}</a></p>`)}
      ${reservationCode && html`<p class="code">${i18n.t('export:document.reservation')} <b>${reservationCode}</b></p>`}`,
  );
}

export function renderContinuationRow(
  { item, label, endAt }: Continuation,
  { times }: DocumentOptions,
): Html {
  const time = endAt && times.formatZonedTime(endAt, getEndTimeZone(item));
  return renderRow(time, renderItemIcon(item), html`<p class="continuation">${label} · ${item.title}</p>`);
}

function renderOption(option: TimelineOption, options: DocumentOptions): Html {
  const hasAmount = option.costMinor > 0 || isFullyPriced(option);
  const amount = hasAmount ? formatCost(option.costMinor, options) : i18n.t('export:document.noAmount');
  return html`<div class="line">
    <i class="checkbox"></i><span>${describeOption(option)}</span><span class="amount detail">${amount}</span>
  </div>`;
}

export function renderUndecidedRow(node: BranchNode, options: DocumentOptions): Html {
  const timeSpan = getTimeSpan(listAllItems(node));
  return renderRow(
    timeSpan && options.times.formatItemTimes(timeSpan),
    renderBranchIcon(),
    html`<div class="line">
        <h3>${node.branch.label} <span class="badge">${i18n.t('export:document.undecided')}</span></h3>
        <span class="amount">${options.money.formatCostRange(node.costRange)}</span>
      </div>
      <div class="options">${node.options.map((option) => renderOption(option, options))}</div>`,
  );
}
