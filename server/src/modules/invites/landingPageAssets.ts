// The colours and the logo repeat the app's `src/theme/` and `src/components/covers/`.
export const STYLES = `
  :root {
    color-scheme: light dark;
    --background: #F7F6F4; --surface: #FFF; --text: #1C1917; --muted: #69625D; --border: #D6D3D1;
    --primary: #2563EB; --on-primary: #FFF;
    --sky-top: #1D4ED8; --sky-middle: #5B9CF8; --horizon: #FCE3B4; --sun: #FFF6DC;
    --far-hill: #9AB6F0; --middle-hill: #5888E6; --near-hill: #2B59C8;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0F172A; --surface: #1E293B; --text: #F1F5F9; --muted: #A2B1C6; --border: #3B4A61;
      --primary: #7DB4FF; --on-primary: #0B1B3A;
      --sky-top: #08163A; --sky-middle: #1B4486; --horizon: #4E8CC0; --sun: #F4F6E4;
      --far-hill: #386AA8; --middle-hill: #234C88; --near-hill: #153162;
    }
  }
  body {
    margin: 0; padding-bottom: 32px; background: var(--background); color: var(--text);
    font: 15px/1.4 Inter, -apple-system, Roboto, 'Segoe UI', Arial, sans-serif; text-align: center;
  }
  header {
    padding-top: 56px; color: #FFF;
    background: linear-gradient(var(--sky-top) 48%, var(--sky-middle) 66%, var(--horizon) 80%);
  }
  header strong { display: block; font-size: 30px; letter-spacing: -0.6px; }
  .logo { display: block; width: 48px; margin: auto; }
  .scene { display: block; width: 100%; height: 190px; }
  main { position: relative; max-width: 380px; margin: -48px auto 0; padding: 0 16px; }
  section {
    display: grid; gap: 12px; padding: 24px 20px 20px; border-radius: 24px; background: var(--surface);
    box-shadow: 0 8px 28px rgba(15, 23, 42, 0.16);
  }
  h1, p { margin: 0; text-wrap: balance; }
  h1 { font-size: 22px; line-height: 28px; letter-spacing: -0.3px; }
  p { color: var(--muted); }
  main > p { margin: 20px 16px 0; font-size: 14px; }
  code {
    padding: 14px 0; border: 1px dashed var(--border); border-radius: 12px;
    font: inherit; font-size: 24px; font-weight: 700; letter-spacing: 4px;
    -webkit-user-select: all; user-select: all;
  }
  a {
    padding: 15px; border-radius: 12px; background: var(--primary); color: var(--on-primary);
    font-size: 16px; font-weight: 600; text-decoration: none;
  }
  a:active { opacity: 0.6; }
  @media (max-height: 700px) {
    header { padding-top: 24px; }
    main { margin-top: -84px; }
  }`;

export const LOGO_SVG = `
  <svg class="logo" viewBox="0 0 48 48" aria-hidden="true">
    <g fill="none" stroke-width="5" stroke-linecap="round" stroke-linejoin="round">
      <path d="M24 34C24 24 32 18 41.5 8.5M30.5 8H42V19.5" stroke="#F59E0B"/>
      <path d="M24 43V34C24 24 16 18 6.5 8.5M17.5 8H6V19.5" stroke="#FFF"/>
    </g>
  </svg>`;

/** The inner `svg` stretches the hills to the page's width, while the sun stays round. */
export const SCENE_SVG = `
  <svg class="scene" aria-hidden="true">
    <circle cx="50%" cy="72" r="52" fill="var(--sun)" opacity="0.2"/>
    <circle cx="50%" cy="72" r="32" fill="var(--sun)"/>
    <svg viewBox="0 0 400 190" preserveAspectRatio="none">
      <path d="M0 92Q60 62 120 84T240 82T400 78V190H0Z" fill="var(--far-hill)"/>
      <path d="M0 100Q70 128 150 110T290 112T400 102V190H0Z" fill="var(--middle-hill)"/>
      <path d="M0 140Q80 114 180 132T400 124V190H0Z" fill="var(--near-hill)"/>
    </svg>
  </svg>`;
