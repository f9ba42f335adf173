import { screen } from '@testing-library/react-native';

import { buildSnapshot, buildTrip } from '../factories';
import { renderApp } from '../renderApp';

it('reports a render error and shows the crash screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  // React cannot render an object as text.
  const { services } = await renderApp({
    trips: [buildSnapshot({ trip: buildTrip({ title: {} as string }) })],
  });

  expect(await screen.findByText('We hit a bump')).toBeVisible();
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(expect.any(Error));
  consoleError.mockRestore();
});
