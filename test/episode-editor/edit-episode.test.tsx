import { screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse, fakeApi } from '@/test/support/fake-api';
import { getButton, getRequestBodies, openEditor, pressButton } from './support';

const RELEASED = { status: 'published', publishedAt: '2026-01-15T12:00:00.000Z' };

function waitUntilEditorCloses() {
  return waitFor(() => expect(screen.queryByText('Edit episode')).not.toBeOnTheScreen());
}

describe('status', () => {
  it.each([
    { status: 'uploading' },
    { status: 'processing' },
    { status: 'failed', failureReason: { code: 'decode_failed' } },
  ])('disables Publish for $status', async (episodeValues) => {
    await openEditor(episodeValues);

    expect(getButton('Publish')).toBeDisabled();
  });

  it('shows the failure reason', async () => {
    await openEditor({ status: 'failed', failureReason: { code: 'no_video_stream' } });

    expect(screen.getByText('This file has sound but no picture.')).toBeVisible();
  });

  it.each([
    ['hidden', 'Under review', /viewers reported this episode/],
    ['removed', 'Removed', /breaks the posting terms/],
  ])('explains a %s episode as "%s"', async (moderationState, label, explanation) => {
    await openEditor({ ...RELEASED, moderationState });

    expect(screen.getByText(label)).toBeVisible();
    expect(screen.getByText(explanation)).toBeVisible();
  });
});

describe('saving', () => {
  it('sends only the changed field', async () => {
    const { user } = await openEditor(RELEASED);

    await user.press(screen.getByRole('tab', { name: 'Private' }));
    await pressButton(user, 'Save');

    await screen.findByText('Episode saved.');
    expect(getRequestBodies('updateEpisode')).toEqual([{ visibility: 'private' }]);
  });

  it.each([
    ['Episode 9', { number: 12, title: 'Episode 12' }],
    ['The Storm', { number: 12 }],
  ])('renumbers an episode titled "%s" with %j', async (title, expectedBody) => {
    const { user } = await openEditor({ title });

    await user.paste(screen.getByLabelText('Number'), '12');
    await pressButton(user, 'Save');

    await screen.findByText('Episode saved.');
    expect(getRequestBodies('updateEpisode')).toEqual([expectedBody]);
  });

  it('shows a taken number under its field', async () => {
    const { user } = await openEditor();
    fakeApi.respondTo('updateEpisode', createErrorResponse(409, 'episode_number_taken'));

    await user.paste(screen.getByLabelText('Number'), '1');
    await pressButton(user, 'Save');

    expect(
      await screen.findByRole('alert', { name: 'Another episode already has this number.' }),
    ).toBeVisible();
  });

  it('keeps the typed title when the request fails', async () => {
    const { user } = await openEditor();
    fakeApi.respondTo('updateEpisode', createErrorResponse(500, 'internal_error'));

    await user.paste(screen.getByLabelText('Title'), 'The Storm');
    await pressButton(user, 'Save');

    await screen.findByText(/went wrong on our side/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('The Storm');
  });

  it('asks before leaving with an edit made after the last save', async () => {
    const { user } = await openEditor();
    await user.paste(screen.getByLabelText('Title'), 'The Storm');
    await pressButton(user, 'Save');
    await screen.findByText('Episode saved.');

    await user.paste(screen.getByLabelText('Title'), 'The Calm');
    await pressButton(user, 'Back');

    expect(await screen.findByText('Discard changes?')).toBeVisible();
  });
});

describe('publishing', () => {
  it('saves the edited title, publishes and leaves', async () => {
    const { user, server } = await openEditor();

    await user.paste(screen.getByLabelText('Title'), 'The Storm');
    await pressButton(user, 'Publish');

    await waitUntilEditorCloses();
    expect(server.episode).toMatchObject({ title: 'The Storm', status: 'published' });
  });

  it('does not publish when the edits cannot be saved', async () => {
    const { user, server } = await openEditor();
    fakeApi.respondTo('updateEpisode', createErrorResponse(500, 'internal_error'));

    await user.press(screen.getByRole('tab', { name: 'Private' }));
    await pressButton(user, 'Publish');

    await screen.findByText(/went wrong on our side/);
    expect(server.episode.status).toBe('ready');
  });

  it('says that a private episode stays hidden', async () => {
    const { user } = await openEditor({ visibility: 'private' });

    await pressButton(user, 'Publish');

    expect(await screen.findByText(/stays hidden until you make it public/)).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('deletes nothing when the dialog is canceled', async () => {
    const { user } = await openEditor();

    await pressButton(user, 'Delete episode');
    await pressButton(user, 'Cancel');

    expect(fakeApi.getRequests('deleteEpisode')).toEqual([]);
  });

  it('leaves without asking about unsaved edits', async () => {
    const { user } = await openEditor();
    await user.paste(screen.getByLabelText('Title'), 'The Storm');

    await pressButton(user, 'Delete episode');
    await pressButton(user, 'Delete');

    await waitUntilEditorCloses();
    expect(fakeApi.getRequests('deleteEpisode')).toHaveLength(1);
  });

  it('is disabled for a released episode of a production that the creator does not own', async () => {
    await openEditor(RELEASED, { isOwner: false });

    expect(getButton(/Delete episode/)).toBeDisabled();
  });
});

it('previews a ready episode in the player', async () => {
  const { user, server } = await openEditor();

  await pressButton(user, 'Preview');

  expect(
    await screen.findByTestId(server.episode.videoUrl, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
