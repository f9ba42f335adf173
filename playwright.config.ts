import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';

const CHROMIUM_COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
const START_TIMEOUT_MS = 600_000;

/** Returns undefined if there is none, which makes Playwright use a browser that it installed. */
function findChromiumPath(): string | undefined {
  const paths = CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true }));
  return process.env.CHROMIUM_PATH ?? paths.find((path) => path !== null);
}

// E2E_PORT selects servers that are already running, such as a dev server with Metro beside it.
const usesRunningServers = process.env.E2E_PORT !== undefined;

const webServers: PlaywrightTestConfig['webServer'] = [
  {
    command: 'npm run --silent dev -- --e2e',
    cwd: 'server',
    env: { PORT: String(API_PORT), RATE_LIMIT_PER_MINUTE: '100000' },
    url: `${API_URL}/health`,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    timeout: START_TIMEOUT_MS,
  },
  {
    command: `expo export dev/preview --platform web && sirv dev/preview/dist --single --quiet --port ${PREVIEW_PORT}`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    url: PREVIEW_URL,
    timeout: START_TIMEOUT_MS,
  },
];

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that passes only on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        // Without hinting, text has the widths that it has on a phone.
        '--font-render-hinting=none',
        // A time input follows its `lang` attribute, and so `locale`, instead of the machine's language.
        '--enable-blink-features=LangAttributeAwareFormControlUI',
      ],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'bench', testMatch: '*.bench.ts', timeout: 900_000 },
    {
      name: 'screenshots',
      testMatch: '*.scenes.ts',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: usesRunningServers ? [] : webServers,
});
