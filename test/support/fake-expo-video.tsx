import { EventEmitter } from 'node:events';
import { View } from 'react-native';

/** `players` are the unreleased ones, and `maxPlayerCount` is the most that existed at once. */
export const fakeVideo = { players: [], maxPlayerCount: 0 };

class FakeVideoPlayer {
  emitter = new EventEmitter();
  playing = false;
  currentTime = 0;
  duration = 60;

  constructor(source) {
    this.uri = source.uri;
  }

  addListener(eventName, listener) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  play() {
    this.assertNotReleased();
    this.playing = true;
  }

  pause() {
    this.assertNotReleased();
    this.playing = false;
  }

  release() {
    fakeVideo.players = fakeVideo.players.filter((player) => player !== this);
  }

  assertNotReleased() {
    if (!fakeVideo.players.includes(this)) throw new Error(`The player of ${this.uri} is released`);
  }
}

export function createVideoPlayer(source) {
  const player = new FakeVideoPlayer(source);
  fakeVideo.players.push(player);
  fakeVideo.maxPlayerCount = Math.max(fakeVideo.maxPlayerCount, fakeVideo.players.length);
  return player;
}

export function VideoView({ player, ...viewProps }) {
  return <View testID={player.uri} {...viewProps} />;
}
