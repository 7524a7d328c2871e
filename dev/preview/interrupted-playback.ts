// A browser rejects play() when pause() follows before playback has started, which a quick swipe
// does. expo-video does not handle that promise, so the preview would report an uncaught error.
const startBrowserPlayback = HTMLMediaElement.prototype.play;

HTMLMediaElement.prototype.play = function play() {
  return startBrowserPlayback.call(this).catch((error: DOMException) => {
    // A source that fails to load is also reported through the player's status.
    if (error.name !== 'AbortError' && error.name !== 'NotSupportedError') throw error;
  });
};
