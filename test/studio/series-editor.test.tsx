import { screen, waitFor } from '@testing-library/react-native';
import {
  createPage,
  createProfile,
  createProfileSummary,
  createSeries,
} from '@/test/support/factories';
import { createErrorResponse, fakeApi } from '@/test/support/fake-api';
import { renderApp, storeSession } from '@/test/support/render-app';

const creator = createProfile({ name: 'Aoi' });
const activeProduction = createProfileSummary({ type: 'production', name: 'Kumo' });
const invitingProduction = createProfileSummary({ type: 'production', name: 'Hanabi' });

async function openNewSeries() {
  const user = await renderApp('/studio/series/new');
  await user.paste(await screen.findByLabelText('Title'), 'Night Train');
  return user;
}

function openExistingSeries(values) {
  fakeApi.respondTo('getSeries', createSeries({ canEdit: true, isOwner: true, ...values }));
  return renderApp('/studio/series/series-1/edit');
}

async function submitForm(user, operationId = 'createSeries') {
  fakeApi.respondTo(operationId, createSeries());
  await user.press(await screen.findByRole('button', { name: /^(Create series|Save)$/ }));
  await waitFor(() => expect(fakeApi.getRequests(operationId)).toHaveLength(1));
  return fakeApi.getRequests(operationId)[0].body;
}

beforeEach(() => {
  storeSession({ id: creator.id, isCreator: true });
  fakeApi.respondTo('getCreator', creator);
  fakeApi.respondTo(
    'listMemberships',
    createPage([
      { production: activeProduction, status: 'active' },
      { production: invitingProduction, status: 'invited' },
    ]),
  );
});

it('makes the creator the owner by default', async () => {
  const user = await openNewSeries();

  const body = await submitForm(user);

  expect(body.owner).toEqual({ type: 'creator', id: creator.id });
});

it('offers only active productions as the owner', async () => {
  await openNewSeries();

  expect(await screen.findByRole('radio', { name: /Kumo/ })).toBeVisible();
  expect(screen.queryByRole('radio', { name: /Hanabi/ })).toBeNull();
});

it("does not offer a member to move the production's series", async () => {
  await openExistingSeries({ owner: activeProduction, isOwner: false });

  await screen.findByText(/Only the production’s owner can move/);
  expect(screen.getAllByRole('radio')).toHaveLength(1);
});

it.each([
  ['Title', 'Use at most 60 characters.', 'a'.repeat(61)],
  ['Title', 'This can’t be empty.', '  '],
  ['Synopsis', 'Use at most 500 characters.', 'a'.repeat(501)],
  ['Tags', 'Use at most 5 tags.', 'a,b,c,d,e,f'],
  ['Tags', /at most 20 characters/, 'a'.repeat(21)],
])('under %s, shows "%s"', async (label, expectedMessage, text) => {
  const user = await openNewSeries();
  await user.paste(screen.getByLabelText(label), text);

  await user.press(screen.getByRole('button', { name: 'Create series' }));

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it('saves a tag that was typed but not added', async () => {
  const user = await openNewSeries();
  await user.paste(screen.getByLabelText('Tags'), 'Fantasy');

  const body = await submitForm(user);

  expect(body.tags).toEqual(['fantasy']);
});

it('saves the removal of a tag', async () => {
  const user = await openExistingSeries({ tags: ['fantasy', 'drama'] });
  await user.press(await screen.findByRole('button', { name: 'Remove tag fantasy' }));

  const body = await submitForm(user, 'updateSeries');

  expect(body.tags).toEqual(['drama']);
});

it('keeps the credits of an edited series', async () => {
  const user = await openExistingSeries({
    credits: [
      { id: '1', role: 'original', creator, freeName: null },
      { id: '2', role: 'music', creator: null, freeName: 'Kei' },
    ],
  });

  const body = await submitForm(user, 'updateSeries');

  expect(body.credits).toEqual([
    { role: 'original', creatorId: creator.id },
    { role: 'music', freeName: 'Kei' },
  ]);
});

it('keeps the entered text when saving fails', async () => {
  fakeApi.respondTo('createSeries', createErrorResponse(500, 'internal_error'));
  const user = await openNewSeries();

  await user.press(screen.getByRole('button', { name: 'Create series' }));

  await screen.findByText(/went wrong on our side/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Night Train');
});

it('asks before discarding a new series', async () => {
  const user = await openNewSeries();

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard changes?')).toBeVisible();
});
