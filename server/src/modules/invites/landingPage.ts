import { APP_URL_SCHEME } from '../../appIdentity.js';

const STYLES = `
  :root { color-scheme: light dark; --background: #F7F6F4; --surface: #FFF; --text: #1C1917; --muted: #69625D;
    --border: #D6D3D1; --primary: #2563EB; --on-primary: #FFF; }
  @media (prefers-color-scheme: dark) {
    :root { --background: #0F172A; --surface: #1E293B; --text: #F1F5F9; --muted: #A2B1C6;
      --border: #3B4A61; --primary: #7DB4FF; --on-primary: #0B1B3A; }
  }
  body { margin: 0; padding: 56px 20px; color: var(--text); font: 16px/1.45 Inter, system-ui, sans-serif;
    text-align: center; background: linear-gradient(#2563EB, #1E3A8A) top / 100% 300px no-repeat var(--background); }
  header { margin-bottom: 32px; color: #FFF; }
  header strong { display: block; font-size: 30px; letter-spacing: -0.6px; }
  main { max-width: 360px; margin: auto; padding: 28px 24px 12px; border-radius: 24px; background: var(--surface);
    box-shadow: 0 8px 28px rgba(15, 23, 42, 0.16); }
  h1 { margin: 0; font-size: 22px; }
  header, h1, p { text-wrap: balance; }
  p { color: var(--muted); }
  code { display: block; padding: 16px 0; border: 1px dashed var(--border); border-radius: 12px; font: inherit;
    font-size: 24px; font-weight: 700; letter-spacing: 3px; -webkit-user-select: all; user-select: all; }
  a { display: block; margin-top: 16px; padding: 15px; border-radius: 12px; background: var(--primary);
    color: var(--on-primary); font-weight: 600; text-decoration: none; }`;

function renderPage(title: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>${title} · Branchline</title>
    <style>${STYLES}</style>
  </head>
  <body>
    <header><strong>Branchline</strong>A plan for however the day turns out</header>
    <main><h1>${title}</h1>${contentHtml}</main>
  </body>
</html>`;
}

/** `code` is inserted unescaped, so it must satisfy `isInviteCode`. */
export function renderInvitePage(code: string): string {
  return renderPage(
    'You’re invited to plan a trip',
    `<p>Open the app to join, or enter this code under “Join a trip”.</p>
    <code>${code.slice(0, 4)} ${code.slice(4)}</code>
    <a href="${APP_URL_SCHEME}://join/${code}">Open in Branchline</a>
    <p>No app yet? Install Branchline and open this link again, or ask for the plan as a PDF.</p>`,
  );
}

export function renderBrokenLinkPage(): string {
  return renderPage('This link is incomplete', '<p>Ask the person who invited you to send it again.</p>');
}
