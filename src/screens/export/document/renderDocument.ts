import { renderLogoSvg } from '@/components/covers/renderLogoSvg';
import { html } from '@/domain/export/html';
import { formatDate } from '@/domain/time/formatDates';
import { resolveFinalPlan } from '@/domain/timeline/finalPlan';
import type { Timeline } from '@/domain/timeline/types';
import { i18n } from '@/i18n/i18n';
import { lightColors } from '@/theme/colors';

import { renderCosts } from './renderCosts';
import { renderCover } from './renderCover';
import { renderDay } from './renderDay';
import { renderStylesheet } from './renderStylesheet';
import type { DocumentOptions } from './types';

/** Returns the final plan as a self-contained HTML document. */
export function renderDocument(timeline: Timeline, options: DocumentOptions): string {
  const { title } = timeline.snapshot.trip;
  const logo = { markup: renderLogoSvg(lightColors.primary, lightColors.accent) };
  const credit = i18n.t('export:document.credit', { date: formatDate(options.exportDate, 'withYear') });
  const days = resolveFinalPlan(timeline).map((day) => renderDay(day, options));

  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${renderStylesheet(options.paper, title)}
      </head>
      <body>
        ${renderCover(timeline, options)} ${days}
        <div class="unbroken">
          ${renderCosts(timeline, options)}
          <footer>${logo} ${credit}</footer>
        </div>
      </body>
    </html>`.markup;
}
