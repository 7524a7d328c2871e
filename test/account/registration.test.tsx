import { screen, waitFor } from '@testing-library/react-native';
import { createProfile } from '@/test/support/factories';
import { createErrorResponse, fakeApi } from '@/test/support/fake-api';
import { renderApp, storeSession } from '@/test/support/render-app';

async function submitRegistration({ name = 'Aoi', acceptsTerms = true } = {}) {
  const user = await renderApp('/studio/register');
  await user.paste(await screen.findByLabelText('Creator name'), name);
  if (acceptsTerms) await user.press(screen.getByRole('checkbox'));
  await user.press(screen.getByRole('button', { name: 'Create my page' }));
  return user;
}

beforeEach(() => {
  const { id } = storeSession();
  fakeApi.respondTo('registerCreator', createProfile({ id }));
});

it('opens Studio after the registration', async () => {
  await submitRegistration();

  expect(await screen.findByRole('heading', { name: 'Studio' })).toBeVisible();
});

it('requires the posting terms', async () => {
  await submitRegistration({ acceptsTerms: false });

  expect(await screen.findByText('Accept the posting terms to continue.')).toBeVisible();
  expect(fakeApi.getRequests('registerCreator')).toEqual([]);
});

it('rejects a name of one character', async () => {
  await submitRegistration({ name: ' A ' });

  expect(await screen.findByText('Use at least 2 characters.')).toBeVisible();
});

it('accepts a name of 30 characters outside the Basic Multilingual Plane', async () => {
  const name = '𠮷'.repeat(30);

  await submitRegistration({ name });

  await waitFor(() =>
    expect(fakeApi.getRequests('registerCreator')).toMatchObject([{ body: { name } }]),
  );
});

it('keeps the entered name when it is taken', async () => {
  fakeApi.respondTo('registerCreator', createErrorResponse(409, 'name_taken'));

  await submitRegistration({ name: 'Aoi' });

  expect(await screen.findByText(/That name is taken/)).toBeVisible();
  expect(screen.getByLabelText('Creator name')).toHaveDisplayValue('Aoi');
});

it('asks before discarding the form', async () => {
  const user = await submitRegistration({ acceptsTerms: false });

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard changes?')).toBeVisible();
});
