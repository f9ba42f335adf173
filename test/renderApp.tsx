import { act, fireEvent, render, screen } from '@testing-library/react-native';

import type { TripSnapshot, User } from '@/api/types';
import { App } from '@/App';

import { createApiServer } from './apiServer/createApiServer';
import { seedSession } from './apiServer/seedSession';
import { buildSnapshot, buildUser } from './factories';
import { createFakeServices, NOW_MS } from './fakes/createFakeServices';

interface TestAppOptions {
  trips?: TripSnapshot[];
  /** Null starts signed out. */
  user?: User | null;
}

/** Prepares a phone and its server. A test can adjust `services` and `server` before `startApp`. */
export async function createTestApp({ trips = [], user = buildUser() }: TestAppOptions = {}) {
  const server = createApiServer({ getNowMs: () => NOW_MS });
  const services = createFakeServices(server.adapter);
  if (user) await seedSession(services, server, user);
  for (const snapshot of trips) server.seedTrip(snapshot);

  async function startApp() {
    render(<App services={services} />);
    await act(async () => {});
  }

  async function restartApp() {
    await screen.unmountAsync();
    await startApp();
  }

  async function setOffline(isOffline: boolean) {
    server.isOffline = isOffline;
    await act(async () => services.network.setConnected(!isOffline));
  }

  return { server, services, startApp, restartApp, setOffline };
}

export async function renderApp(options?: TestAppOptions) {
  const app = await createTestApp(options);
  await app.startApp();
  return app;
}

/** Renders the app and opens the trip of `snapshot`. */
export async function renderTrip(snapshot = buildSnapshot()) {
  const app = await renderApp({ trips: [snapshot] });
  await openTrip(snapshot.trip.title);
  return app;
}

export async function openTrip(title: string) {
  const card = await screen.findByText(title);
  await act(async () => void fireEvent.press(card));
}

export async function pressByRole(role: Parameters<typeof screen.findByRole>[0], name: string | RegExp) {
  const element = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(element));
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

export async function typeText(label: string | RegExp, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}
