import { act, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { useUploadStore } from '@/store/upload-store';
import { createDeferred, createErrorResponse, fakeApi } from '@/test/support/fake-api';
import { serveEpisode } from '@/test/support/fake-episode-server';
import { fakeConnectivity } from '@/test/support/fake-native-modules';
import { fakeVideoTools, writeTemporaryFile } from '@/test/support/fake-video-tools';
import { renderApp, storeSession } from '@/test/support/render-app';
import { MEGABYTE, waitUntilUploadEnds } from '@/test/uploads/support';
import { getButton, getRequestBodies, pressButton } from './support';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

// The upload service also updates the store between a test's steps, where React expects `act`.
const { setState } = useUploadStore;
jest
  .spyOn(useUploadStore, 'setState')
  .mockImplementation((...args) => act(() => void setState(...args)));

let server;
let user;

function setPickedVideo(sizeBytes) {
  launchImageLibraryAsync.mockImplementation(async () => {
    const uri = writeTemporaryFile(Buffer.alloc(sizeBytes), '.mov');
    return { assets: [{ uri, fileName: 'whale.mov', duration: 8000, width: 1080, height: 1920 }] };
  });
}

async function startStalledUpload() {
  server.stallSecondChunk();
  await pressButton(user, 'Choose video');
  await screen.findByText('25%');
}

beforeEach(async () => {
  storeSession({ isCreator: true });
  server = serveEpisode();
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  setPickedVideo(MEGABYTE);
  user = await renderApp(`/studio/episodes/new?seriesId=${server.series.id}`);
  await screen.findByLabelText('Title');
});

describe('before a video is picked', () => {
  it.each(['Vertical or square', '3 seconds to 5 minutes', 'Up to 200 MB once compressed'])(
    'states the limit "%s"',
    (limit) => {
      expect(screen.getByText(limit)).toBeVisible();
    },
  );

  it('suggests the next number', () => {
    expect(screen.getByLabelText('Number')).toHaveDisplayValue('9');
  });

  it('disables Publish', () => {
    expect(getButton('Publish')).toBeDisabled();
  });

  it('offers Settings when photo access is denied', async () => {
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

    await pressButton(user, 'Choose video');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeVisible();
  });

  it('shows an invalid number instead of opening the picker', async () => {
    await user.paste(screen.getByLabelText('Number'), '0');

    await pressButton(user, 'Choose video');

    expect(await screen.findByText('Use a whole number from 1 to 9999.')).toBeVisible();
    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  });

  it('creates no episode when the picker is canceled', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    await pressButton(user, 'Choose video');

    await waitFor(() => expect(launchImageLibraryAsync).toHaveBeenCalled());
    await waitFor(() => expect(getButton('Choose video')).toBeEnabled());
    expect(getRequestBodies('createEpisode')).toEqual([]);
  });
});

describe('picking a video', () => {
  it('creates a public episode with the default title', async () => {
    await startStalledUpload();

    expect(getRequestBodies('createEpisode')).toEqual([
      { number: 9, title: 'Episode 9', visibility: 'public' },
    ]);
  });

  it('keeps a title that is typed while the episode is created', async () => {
    const creation = createDeferred();
    fakeApi.respondTo('createEpisode', creation.promise);
    server.stallSecondChunk();
    await user.paste(screen.getByLabelText('Title'), 'A Letter');
    await pressButton(user, 'Choose video');

    await user.paste(screen.getByLabelText('Title'), 'A Letter for the Storm');
    creation.resolve(server.updateEpisode({ title: 'A Letter', status: 'uploading' }));

    await screen.findByText('25%');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('A Letter for the Storm');
  });

  it('keeps the video while a taken number is corrected', async () => {
    fakeApi.respondTo('createEpisode', ({ body }) =>
      body.number === 9
        ? createErrorResponse(409, 'episode_number_taken')
        : server.updateEpisode({ ...body, status: 'uploading' }),
    );
    await pressButton(user, 'Choose video');
    await screen.findByText('Another episode already has this number.');

    await user.paste(screen.getByLabelText('Number'), '10');
    await pressButton(user, 'Upload');

    expect(await screen.findByText('Uploaded')).toBeVisible();
    expect(launchImageLibraryAsync).toHaveBeenCalledTimes(1);
  });

  it('sends a second file to the episode that the first one failed', async () => {
    fakeApi.respondTo('startUpload', () => {
      server.updateEpisode({
        status: 'failed',
        failureReason: { code: 'duration_too_long', durationSec: 400 },
      });
      return createErrorResponse(422, 'video_rejected');
    });
    await pressButton(user, 'Choose video');
    await screen.findByText('Failed');
    fakeApi.respondTo('startUpload', server.startUpload);

    await pressButton(user, 'Choose new video');

    expect(await screen.findByText('Uploaded')).toBeVisible();
    expect(getRequestBodies('createEpisode')).toHaveLength(1);
  });
});

describe('during the upload', () => {
  it('shows the progress of the compression', async () => {
    setPickedVideo(11 * MEGABYTE);
    fakeVideoTools.compressVideo.mockImplementationOnce((_uri, { onProgress }) => {
      onProgress(0.4);
      return new Promise(() => {});
    });

    await pressButton(user, 'Choose video');

    expect(await screen.findByText('40%')).toBeVisible();
    expect(screen.getByText('Compressing')).toBeVisible();
  });

  it('shows the sizes and the time left', async () => {
    await startStalledUpload();

    expect(screen.getByText(/^0\.3 of 1\.0 MB · about \d+ s left$/)).toBeVisible();
  });

  it('says that it is paused while offline', async () => {
    await startStalledUpload();

    act(() => fakeConnectivity.setState({ isOnline: false }));

    expect(await screen.findByText('Continues when you’re back online.')).toBeVisible();
  });

  it('continues after the creator leaves the editor', async () => {
    const delay = createDeferred();
    server.interceptSecondChunk((request) => delay.promise.then(() => server.appendChunk(request)));
    await pressButton(user, 'Choose video');
    await screen.findByText('25%');

    await pressButton(user, 'Back');
    await waitFor(() => expect(screen.queryByText('New episode')).not.toBeOnTheScreen());
    delay.resolve();

    await waitUntilUploadEnds();
    expect(server.episode.status).toBe('processing');
  });

  it('offers another video after a cancellation', async () => {
    await startStalledUpload();

    await pressButton(user, 'Cancel upload');
    await pressButton(user, 'Stop upload');

    expect(await screen.findByRole('button', { name: 'Choose new video' })).toBeVisible();
  });

  it('stops when the episode is deleted', async () => {
    await startStalledUpload();

    await pressButton(user, 'Delete episode');
    await pressButton(user, 'Delete');

    await waitUntilUploadEnds();
    expect(server.receivedBytes.length).toBe(MEGABYTE / 4);
  });
});

it('keeps showing the file name during processing', async () => {
  await pressButton(user, 'Choose video');

  await screen.findByText('Uploaded');

  expect(screen.getByText('whale.mov')).toBeVisible();
});

it('enables Publish when processing ends', async () => {
  await pressButton(user, 'Choose video');
  await screen.findByText('Uploaded');

  server.updateEpisode({ status: 'ready' });

  await screen.findByText('Ready to publish');
  expect(getButton('Publish')).toBeEnabled();
});
