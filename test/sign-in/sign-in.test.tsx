import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useSessionStore } from '@/store/session-store';
import { createUser } from '@/test/support/factories';
import { createErrorResponse, fakeApi } from '@/test/support/fake-api';
import { renderApp } from '@/test/support/render-app';

async function submitEmail(email = 'mio@example.com') {
  const user = await renderApp('/sign-in');
  await user.paste(await screen.findByLabelText('E-mail'), email);
  await user.press(screen.getByRole('button', { name: 'Send code' }));
  return user;
}

async function submitCode(code = '123456') {
  const user = await submitEmail();
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
  return user;
}

beforeEach(() => {
  fakeApi.respondTo('sendSignInCode');
  fakeApi.respondTo('verifySignInCode', { token: 'new-token', user: createUser() });
});

it('sends no code to a malformed address', async () => {
  await submitEmail('mio');

  expect(await screen.findByText(/Enter an e-mail address/)).toBeVisible();
  expect(fakeApi.getRequests('sendSignInCode')).toEqual([]);
});

it('says so when mail cannot be sent', async () => {
  fakeApi.respondTo('sendSignInCode', createErrorResponse(503, 'mail_unavailable'));

  await submitEmail();

  expect(await screen.findByText(/can’t send e-mail right now/)).toBeOnTheScreen();
});

it('stores the token after a correct code', async () => {
  await submitCode();

  await waitFor(() => expect(useSessionStore.getState().token).toBe('new-token'));
});

it.each(['123 456', '１２３４５６'])('reads the pasted code "%s" as 123456', async (code) => {
  await submitCode(code);

  await waitFor(() =>
    expect(fakeApi.getRequests('verifySignInCode')).toMatchObject([{ body: { code: '123456' } }]),
  );
});

it('shows the message for a wrong code', async () => {
  fakeApi.respondTo('verifySignInCode', createErrorResponse(400, 'code_incorrect'));

  await submitCode();

  expect(await screen.findByText(/That code isn’t right/)).toBeVisible();
});

it('does not offer a new code right after sending one', async () => {
  await submitEmail();

  expect(await screen.findByRole('button', { name: /Send a new code in/ })).toBeDisabled();
});

it('asks a new user for a display name', async () => {
  const newUser = createUser({ displayName: null });
  fakeApi.respondTo('verifySignInCode', { token: 'new-token', user: newUser });
  fakeApi.respondTo('updateCurrentUser', ({ body }) => ({ ...newUser, ...body }));
  const user = await submitCode();

  await user.paste(await screen.findByLabelText('Display name'), ' Haru ');
  await user.press(screen.getByRole('button', { name: 'Done' }));

  await waitFor(() => expect(useSessionStore.getState().user.displayName).toBe('Haru'));
});
