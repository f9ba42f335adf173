import { screen } from '@testing-library/react-native';

import { buildItem, buildSnapshot } from '../factories';
import { pressButton, renderTrip } from '../renderApp';

function renderCrashingTimeline() {
  // React logs the error that it passes to a boundary.
  jest.spyOn(console, 'error').mockImplementation();
  // React cannot render an object as text.
  return renderTrip(buildSnapshot({ items: [buildItem({ title: {} as string })] }));
}

describe('a render error', () => {
  it('shows the crash screen', async () => {
    await renderCrashingTimeline();

    expect(await screen.findByText('We hit a bump')).toBeVisible();
  });

  it('is reported', async () => {
    const { services } = await renderCrashingTimeline();
    await screen.findByText('We hit a bump');

    expect(services.crashReporter.reportError).toHaveBeenCalledWith(expect.any(Error));
  });

  it('leaves a way back to the previous screen', async () => {
    await renderCrashingTimeline();
    await screen.findByText('We hit a bump');

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Trips' })).toBeVisible();
  });
});
