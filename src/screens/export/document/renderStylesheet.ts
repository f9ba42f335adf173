import { toCssString, type Html } from '@/domain/export/html';
import type { Paper } from '@/domain/export/paper';
import { lightColors as colors } from '@/theme/colors';

// Lengths are in rem, so that one font size scales the page down to the preview.
const RULES = `
  * { margin: 0; box-sizing: border-box; }
  html {
    font: 10pt/1.45 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
    color: ${colors.text};
    background: ${colors.surface};
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: 100%;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body { padding: 0 2px; }
  h1 { margin-top: 1.6rem; font-size: 2.8rem; line-height: 1.15; letter-spacing: -0.02em; text-wrap: balance; }
  h2 { font-size: 1.45rem; }
  h3 { font-size: 1.1rem; line-height: 1.6rem; font-weight: 600; }
  a { color: ${colors.primary}; text-decoration: none; }
  section { margin-top: 2rem; }
  section + section { break-inside: avoid; }
  footer { margin-top: 1.6rem; font-size: 0.85rem; text-align: center; color: ${colors.textMuted}; }
  footer svg { width: 1.2rem; height: 1.2rem; vertical-align: -0.25rem; }

  .unbroken { break-inside: avoid; }
  .line, .heading { display: flex; align-items: baseline; gap: 0.8rem; }
  .amount { margin-left: auto; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .detail { font-size: 0.92rem; color: ${colors.textMuted}; }

  .art { aspect-ratio: 2.3; overflow: hidden; border-radius: 1.4rem; }
  .art > * { display: block; width: 100%; height: 100%; object-fit: cover; }
  .destination { margin-top: 0.2rem; font-size: 1.3rem; color: ${colors.textMuted}; }
  .facts {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    gap: 0.6rem 1.2rem;
    margin-top: 1.2rem;
    padding: 1rem 1.4rem;
    border-radius: 1rem;
    background: ${colors.background};
  }
  dt { font-size: 0.85rem; color: ${colors.textMuted}; }
  dd { font-size: 1.1rem; font-weight: 600; }

  .heading { margin-bottom: 0.5rem; padding-bottom: 0.4rem; border-bottom: 2px solid ${colors.primary}; }
  .heading h2 { flex: none; color: ${colors.primary}; }
  .heading .detail { font-size: 1.05rem; }
  .free-day .heading { margin-bottom: 0; border-bottom-color: ${colors.border}; }
  .free-day .amount { font-weight: 400; color: ${colors.textMuted}; }
  .free-day + .free-day { margin-top: 0.8rem; }
  .continuation { line-height: 1.6rem; color: ${colors.textMuted}; }

  /* Floated or positioned text would be out of order for whoever copies it from the PDF. */
  .row { display: table; table-layout: fixed; width: 100%; }
  .time, .content { display: table-cell; padding: 0.55rem 0; vertical-align: top; }
  .time {
    width: 12rem;
    padding-right: 1.3rem;
    font-size: 0.92rem;
    line-height: 1.6rem;
    font-variant-numeric: tabular-nums;
  }
  .heading + .row { margin-top: 1rem; }
  .heading + .row > * { padding-top: 0; }
  .time span { display: inline-block; }
  .content { padding-left: 1.8rem; border-left: 2px solid ${colors.border}; }
  .icon { float: left; width: 2rem; height: 2rem; margin: -0.2rem 0 0 calc(-2.8rem - 1px); }
  .notes { margin-top: 0.2rem; font: inherit; font-size: 0.95rem; white-space: pre-wrap; }
  .code, .badge { display: inline-block; margin-top: 0.3rem; padding: 0 0.6rem; border-radius: 0.5rem; font-size: 0.85rem; line-height: 1.6rem; }
  .code { background: ${colors.surfaceSunken}; }
  .badge { font-weight: 600; color: ${colors.warning}; background: ${colors.warningTint}; }
  .options { margin-top: 0.4rem; padding: 0.5rem 0.9rem; border: 1px dashed ${colors.accent}; border-radius: 0.8rem; }
  .checkbox { flex: none; width: 10px; height: 10px; border: 1px solid ${colors.outline}; border-radius: 50%; }

  .cost { padding: 0.35rem 0; }
  .cost + .cost { border-top: 1px solid ${colors.border}; }
  .total { margin-top: 0.6rem; padding: 0.9rem 1.4rem; border-radius: 1rem; background: ${colors.primaryTint}; }

  @media screen {
    html { font-size: 12px; }
    body { max-width: 60rem; margin: auto; padding: 1.2rem; }
    h1 { font-size: 2.2rem; }
    .facts { display: grid; grid-template-columns: auto auto; justify-content: stretch; column-gap: 1.6rem; padding: 1rem; }
    dd { font-size: 1rem; }
    .time { width: 7.4rem; }
    .line, .heading { flex-wrap: wrap; row-gap: 0; }
    .line > h3 { flex: 1 1 8rem; }
    .line > h3 + .amount { margin-left: 0; }
    .options .line { display: grid; grid-template-columns: auto 1fr; padding: 0.25rem 0; }
    .options .amount { grid-column: 2; margin-left: 0; }
  }
`;

export function renderStylesheet({ name, marginPt }: Paper, footerText: string): Html {
  const marginBoxRules = `font-size: 8pt; color: ${colors.textMuted};`;
  const pageRule = `
    @page {
      size: ${name};
      margin: ${marginPt}pt;
      @bottom-left { content: ${toCssString(footerText)}; ${marginBoxRules} }
      @bottom-right { content: counter(page) ' / ' counter(pages); white-space: nowrap; ${marginBoxRules} }
    }`;
  return { markup: `<style>${pageRule}${RULES}</style>` };
}
