import { EventEmitter } from 'node:events';
import { View } from 'react-native';

/** `players` are the unreleased ones, and `maxPlayerCount` is the most that existed at once. */
export const fakeVideo = { players: [], maxPlayerCount: 0 };

/** Loads until a test calls `setStatus`. */
class FakeVideoPlayer {
  emitter = new EventEmitter();
  playing = false;
  currentTime = 0;
  keepScreenOnWhilePlaying = true;

  constructor(source) {
    this.uri = source.uri;
    this.useCaching = source.useCaching;
  }

  addListener(eventName, listener) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  release() {
    fakeVideo.players = fakeVideo.players.filter((player) => player !== this);
  }

  setPlaying(isPlaying) {
    if (!fakeVideo.players.includes(this)) throw new Error(`The player of ${this.uri} is released`);
    this.playing = isPlaying;
    this.emitter.emit('playingChange', { isPlaying });
  }

  setStatus(status) {
    this.emitter.emit('statusChange', { status });
  }

  reportTime(currentTime) {
    this.currentTime = currentTime;
    if (this.timeUpdateEventInterval > 0) this.emitter.emit('timeUpdate', { currentTime });
  }

  reportEnd() {
    this.emitter.emit('playToEnd');
    if (this.loop) this.reportTime(0);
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
