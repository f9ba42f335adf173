import { screen } from '@testing-library/react-native';

import { pressButton, pressButtons, pressByRole, typeText } from '../renderApp';
import { renderItemEditor } from '../renderItemEditor';

async function addLink(text) {
  await pressButton('Add a link');
  await typeText('Web address', text);
  await pressButton('Add');
}

it('stores a link without a scheme as https', async () => {
  const { expectStoredItems } = await renderItemEditor();

  await addLink('example.com/menu');
  await pressButton('Save');

  await expectStoredItems([{ links: ['https://example.com/menu'] }]);
});

it('refuses a link with another scheme inline', async () => {
  await renderItemEditor();

  await addLink('javascript:alert(1)');

  expect(screen.getByRole('alert')).toHaveTextContent('Only web links (http or https) can be added.');
});

it('reports a link that the phone refuses to open', async () => {
  const { services } = await renderItemEditor({ links: ['https://example.com/menu'] });
  services.links.openWebPage.mockRejectedValue(new Error('No matching browser activity'));

  await pressByRole('link', 'example.com/menu');

  expect(await screen.findByText('That link couldn’t be opened.')).toBeOnTheScreen();
});

it('opens a link in the in-app browser', async () => {
  const { services } = await renderItemEditor({ links: ['https://example.com/menu'] });

  await pressByRole('link', 'example.com/menu');

  expect(services.links.openWebPage).toHaveBeenCalledWith('https://example.com/menu');
});

it('removes a link', async () => {
  const { expectStoredItems } = await renderItemEditor({
    links: ['https://example.com/menu', 'https://example.org/'],
  });

  await pressButtons('Remove example.com/menu', 'Save');

  await expectStoredItems([{ links: ['https://example.org/'] }]);
});

it.each([
  ['https://example.org/', 'example.com'],
  ['https://example.com/map', 'example.com/menu'],
])('beside %s labels a link "%s"', async (otherUrl, expectedLabel) => {
  await renderItemEditor({ links: ['https://example.com/menu', otherUrl] });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});
