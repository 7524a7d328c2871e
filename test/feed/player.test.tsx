import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useSettingsStore } from '@/store/settings-store';
import { createFeedItem } from '@/test/support/factories';
import { createErrorResponse, fakeApi } from '@/test/support/fake-api';
import { fakeVideo } from '@/test/support/fake-expo-video';
import { fakeConnectivity } from '@/test/support/fake-native-modules';
import { performGesture, swipeToPage } from './support/gestures';
import { getPlayer, getPlayingUrls, playVideo, scrubTo, showFirstFrame } from './support/player';
import { createFeedItems, renderFeed } from './support/render-feed';

const item = createFeedItem({ dataSaverVideoUrl: 'http://api.test/media/720p.mp4' });

function queryPoster() {
  return screen.queryByTestId('poster', { includeHiddenElements: true });
}

describe('loading', () => {
  it('keeps the poster while the player is ready but has drawn no frame', async () => {
    await renderFeed([item]);

    act(() => getPlayer(item).setStatus('readyToPlay'));

    expect(queryPoster()).toBeOnTheScreen();
  });

  it('removes the poster at the first frame', async () => {
    await renderFeed([item]);

    showFirstFrame(item);

    expect(queryPoster()).not.toBeOnTheScreen();
  });

  it('shows a spinner when playback stalls', async () => {
    await renderFeed([item]);
    playVideo(item, 1);

    act(() => getPlayer(item).setStatus('loading'));

    expect(await screen.findByLabelText('Loading video')).toBeOnTheScreen();
  });
});

describe('a tap', () => {
  it('pauses', async () => {
    await renderFeed([item]);

    await performGesture('tap');

    expect(getPlayingUrls()).toEqual([]);
  });

  it('resumes after a pause', async () => {
    await renderFeed([item]);
    await performGesture('tap');

    await performGesture('tap');

    expect(getPlayingUrls()).toEqual([item.videoUrl]);
  });

  it('resumes after the system has paused the player', async () => {
    await renderFeed([item]);
    playVideo(item, 1);
    act(() => getPlayer(item).pause());

    await performGesture('tap');

    expect(getPlayingUrls()).toEqual([item.videoUrl]);
  });
});

describe('the progress bar', () => {
  it('reports the elapsed time', async () => {
    await renderFeed([item]);

    playVideo(item, 12);

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '0:12 / 1:00' });
  });

  it('continues playback where a drag ends', async () => {
    await renderFeed([item]);

    await scrubTo(item, 45);

    expect(getPlayer(item)).toMatchObject({ currentTime: 45, playing: true });
  });

  it('moves 5 s by a screen reader action', async () => {
    await renderFeed([item]);

    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(getPlayer(item).currentTime).toBe(5);
  });
});

it('applies Mute to the existing players and to later ones', async () => {
  const user = await renderFeed(createFeedItems(3));

  await user.press(screen.getByRole('switch', { name: 'Mute' }));
  swipeToPage(1);

  expect(fakeVideo.players.map(({ muted }) => muted)).toEqual([true, true, true]);
});

describe('the data saver rendition', () => {
  it('plays on a cellular connection', async () => {
    fakeConnectivity.setState({ isCellular: true });

    await renderFeed([item]);

    expect(getPlayingUrls()).toEqual([item.dataSaverVideoUrl]);
  });

  it('plays when the setting is on', async () => {
    useSettingsStore.setState({ isDataSaverEnabled: true });

    await renderFeed([item]);

    expect(getPlayingUrls()).toEqual([item.dataSaverVideoUrl]);
  });

  it('is replaced by the original until it has been encoded', async () => {
    useSettingsStore.setState({ isDataSaverEnabled: true });

    await renderFeed([{ ...item, dataSaverVideoUrl: null }]);

    expect(getPlayingUrls()).toEqual([item.videoUrl]);
  });
});

describe('a playback error', () => {
  async function renderFailedPlayer() {
    const user = await renderFeed([item]);
    playVideo(item, 5);
    act(() => getPlayer(item).setStatus('error'));
    return user;
  }

  it('is shown over the poster', async () => {
    await renderFailedPlayer();

    expect(screen.getByText('Couldn’t play this episode')).toBeVisible();
    expect(queryPoster()).toBeOnTheScreen();
  });

  it('is retried at the same position with a renewed URL', async () => {
    const renewedItem = { ...item, videoUrl: `${item.videoUrl}?signature=renewed` };
    fakeApi.respondTo('getEpisode', renewedItem);
    const user = await renderFailedPlayer();

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    await waitFor(() =>
      expect(getPlayer(renewedItem)).toMatchObject({ currentTime: 5, playing: true }),
    );
  });

  it('is explained on Retry when the episode was deleted', async () => {
    fakeApi.respondTo('getEpisode', createErrorResponse(404, 'not_found'));
    const user = await renderFailedPlayer();

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('That’s no longer available.')).toBeOnTheScreen();
  });
});
