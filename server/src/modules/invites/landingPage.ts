import { APP_URL_SCHEME } from '../../appIdentity.js';
import { LOGO_SVG, SCENE_SVG, STYLES } from './landingPageAssets.js';

const TAGLINE = 'A plan for however the day turns out';

function renderPage(title: string, cardHtml: string, footnoteHtml = ''): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <meta property="og:site_name" content="Branchline">
    <meta property="og:title" content="${title}">
    <meta property="og:description" content="${TAGLINE}">
    <title>${title} · Branchline</title>
    <style>${STYLES}</style>
  </head>
  <body>
    <header>${LOGO_SVG}<strong>Branchline</strong>${TAGLINE}${SCENE_SVG}</header>
    <main>
      <section><h1>${title}</h1>${cardHtml}</section>
      ${footnoteHtml}
    </main>
  </body>
</html>`;
}

/** `code` is inserted unescaped, so it must satisfy `isInviteCode`. */
export function renderInvitePage(code: string): string {
  return renderPage(
    'You’re invited to plan a trip',
    `<p>Open the app to join, or enter this code under “Join a trip”.</p>
    <code>${code.slice(0, 4)} ${code.slice(4)}</code>
    <a href="${APP_URL_SCHEME}://join/${code}">Open in Branchline</a>`,
    '<p>No app yet? Install Branchline and open this link again, or ask for the plan as a PDF.</p>',
  );
}

export function renderBrokenLinkPage(): string {
  return renderPage('This link is incomplete', '<p>Ask the person who invited you to send it again.</p>');
}
