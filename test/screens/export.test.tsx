import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildSnapshot } from '../factories';
import { extractHtmlText } from '../fakes/extractHtmlText';
import { buildPlanSnapshot, buildPricedOption } from '../planFactories';
import { pressButton, renderTrip } from '../renderApp';

function buildDecidedTrip() {
  return buildPlanSnapshot([
    { title: 'Museum', costMinor: 10000, reservationCode: 'QX7-4411' },
    {
      options: [buildPricedOption('Steakhouse', 4000), buildPricedOption('Ramen', 2500, { isChosen: true })],
    },
  ]);
}

async function openExport(snapshot = buildDecidedTrip()) {
  const app = await renderTrip(snapshot);
  await pressButton('Trip menu');
  await pressButton('Export');
  const getPrintedText = () => extractHtmlText(app.services.printer.printToPdf.mock.lastCall![0].html);
  return { ...app, getPrintedText };
}

describe('Export', () => {
  it('acceptance check 11: the PDF lists only chosen options and the total', async () => {
    const { getPrintedText } = await openExport();

    await pressButton('Share PDF');

    expect(getPrintedText()).toContain('Ramen €25.00');
    expect(getPrintedText()).not.toContain('Steakhouse');
    expect(getPrintedText()).toContain('Total €125.00');
  });

  it('previews the document that it prints', async () => {
    const { getPrintedText } = await openExport();

    await pressButton('Share PDF');

    expect(screen.getByLabelText('PDF preview')).toHaveTextContent(getPrintedText());
  });

  it('shares a file named after the trip', async () => {
    const { services } = await openExport();

    await pressButton('Share PDF');

    expect(services.fileSharer.sharePdf).toHaveBeenCalledWith(
      'file:///cache/export/Berlin in spring.pdf',
      'Berlin in spring.pdf',
    );
  });

  it('leaves reservation codes out by default', async () => {
    const { services } = await openExport();

    await pressButton('Share PDF');

    expect(services.printer.printToPdf.mock.lastCall![0].html).not.toContain('QX7-4411');
  });

  it('includes reservation codes when they are switched on', async () => {
    const { getPrintedText } = await openExport();

    fireEvent.press(screen.getByRole('switch', { name: 'Include reservation codes' }));
    await pressButton('Share PDF');

    expect(getPrintedText()).toContain('Reservation QX7-4411');
  });

  it('disables sharing while the share sheet is open', async () => {
    const { services } = await openExport();
    services.fileSharer.sharePdf.mockReturnValue(new Promise(() => {}));

    await pressButton('Share PDF');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled());
  });

  it('says so if printing fails', async () => {
    const { services } = await openExport();
    services.printer.printToPdf.mockRejectedValue(new Error('No space left on device'));

    await pressButton('Share PDF');

    expect(await screen.findByText('The PDF couldn’t be shared. Try again.')).toBeVisible();
  });

  it('labels the disabled button "Offline" without a connection', async () => {
    const { setOffline } = await openExport();

    await setOffline(true);

    expect(await screen.findByRole('button', { name: 'Offline' })).toBeDisabled();
  });

  it('labels the disabled menu row "Offline" without a connection', async () => {
    const { setOffline } = await renderTrip(buildDecidedTrip());
    await setOffline(true);

    await pressButton('Trip menu');

    expect(await screen.findByRole('button', { name: /Export/, disabled: true })).toHaveTextContent(
      /Offline/,
    );
  });

  it('has nothing to share for an empty trip', async () => {
    await openExport(buildSnapshot());

    expect(await screen.findByRole('heading', { name: 'Nothing to export yet' })).toBeVisible();
  });
});
