import { screen } from '@testing-library/react-native';

import { SIGN_IN_CODE } from '../apiServer/routes/auth';
import { NOW_MS } from '../fakes/createFakeServices';
import { createTestApp, pressButton, renderApp, typeText } from '../renderApp';

async function submitEmail(email = 'ada@example.com') {
  await typeText('Email', email);
  await pressButton('Send code');
}

it('asks a new user for a name and then opens Trips', async () => {
  const { server } = await renderApp({ user: null });

  await submitEmail();
  await typeText('Code', SIGN_IN_CODE);
  await typeText('Your name', ' Ada ');
  await pressButton('Continue');

  expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  expect(server.database.users).toMatchObject([{ email: 'ada@example.com', displayName: 'Ada' }]);
});

it('refuses a malformed email inline', async () => {
  await renderApp({ user: null });

  await submitEmail('ada@example');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter an email like you@example.com.');
});

it('shows a wrong code as an inline error and clears the boxes', async () => {
  await renderApp({ user: null });
  await submitEmail();

  await typeText('Code', '999999');

  expect(await screen.findByRole('alert')).toHaveTextContent('That code is wrong or has expired.');
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
});

it('shows "Try again later" for too many requests', async () => {
  const { server } = await renderApp({ user: null });
  server.failNextRequest({ path: '/auth/request-code' }, 'rate_limited');

  await submitEmail();

  expect(await screen.findByRole('alert')).toHaveTextContent('Try again later');
});

it('disables Resend right after sending a code', async () => {
  await renderApp({ user: null });

  await submitEmail();

  expect(await screen.findByRole('button', { name: 'Resend in 0:30' })).toBeDisabled();
});

it('resends the code after 30 seconds', async () => {
  const { services, startApp } = await createTestApp({ user: null });
  const getNowMs = jest.spyOn(services, 'getNowMs');
  await startApp();
  await submitEmail();
  await screen.findByText('Enter your code');

  getNowMs.mockReturnValue(NOW_MS + 30_000);
  await pressButton('Resend code');

  expect(await screen.findByText(/^We sent a new code to/)).toBeOnTheScreen();
});

it('keeps the email when the user goes back to change it', async () => {
  await renderApp({ user: null });
  await submitEmail();

  await pressButton('Change email');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ada@example.com');
});
