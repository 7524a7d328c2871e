import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { fakeVideo } from '@/test/support/fake-expo-video';
import { performGesture } from './gestures';

const UPDATES_PER_SEC = 10;

export function getPlayer({ videoUrl }) {
  return fakeVideo.players.find(({ uri }) => uri === videoUrl);
}

export function getPlayingUrls() {
  return fakeVideo.players.filter(({ playing }) => playing).map(({ uri }) => uri);
}

export function showFirstFrame(episode) {
  act(() => getPlayer(episode).setStatus('readyToPlay'));
  fireEvent(
    screen.getByTestId(episode.videoUrl, { includeHiddenElements: true }),
    'firstFrameRender',
  );
}

export function playVideo(episode, durationSec) {
  showFirstFrame(episode);
  const player = getPlayer(episode);
  const startSec = player.currentTime;
  act(() => {
    for (let count = 1; count <= durationSec * UPDATES_PER_SEC; count += 1) {
      player.reportTime(startSec + count / UPDATES_PER_SEC);
    }
  });
}

export function playToEnd(episode) {
  playVideo(episode, episode.durationSec - getPlayer(episode).currentTime);
  act(() => getPlayer(episode).reportEnd());
}

export function scrubTo(episode, positionSec) {
  const absoluteX = (positionSec / episode.durationSec) * Dimensions.get('window').width;
  return performGesture('scrub', { absoluteX });
}
