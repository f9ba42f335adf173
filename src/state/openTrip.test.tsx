import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { buildItem, TRIP_ID } from '../../test/factories';
import { advanceTime, startEngine } from '../../test/startEngine';
import { EngineContext } from './EngineContext';
import { useOpenTrip } from './openTrip';

const museum = buildItem({ title: 'Museum' });

async function openTrip() {
  const phone = await startEngine({ items: [museum] });
  function Providers({ children }: { children: ReactNode }) {
    return (
      <EngineContext value={phone.engine}>
        <QueryClientProvider client={phone.engine.queryClient}>{children}</QueryClientProvider>
      </EngineContext>
    );
  }
  const { unmount } = renderHook(() => useOpenTrip(TRIP_ID), { wrapper: Providers });
  await act(() => advanceTime());
  phone.server.requests = [];
  return { phone, closeTrip: unmount };
}

it("receives another member's change within 3 seconds", async () => {
  const { phone } = await openTrip();
  phone.server.updateRecord('items', museum.id, { title: 'Palace' });

  await act(() => advanceTime(3000));

  expect(phone.getView()?.items).toMatchObject([{ title: 'Palace' }]);
});

it('sends one request every 3 seconds while nothing changes', async () => {
  const { phone } = await openTrip();

  await act(() => advanceTime(30_000));

  expect(phone.server.requests).toHaveLength(10);
});

it('stops polling when the trip is closed', async () => {
  const { phone, closeTrip } = await openTrip();

  closeTrip();
  await advanceTime(30_000);

  expect(phone.server.requests).toEqual([]);
});
