function createPlayer(audioSource) {
  const audio = new Audio();

  function waitForEvent(eventName) {
    return new Promise((resolve, reject) => {
      audio.addEventListener(eventName, resolve);
      audio.addEventListener('error', () => reject(audio.error));
    });
  }

  async function load() {
    // In the web bundle a required audio asset is its URL.
    audio.src = audioSource.uri ?? audioSource;
    await waitForEvent('loadedmetadata');
    return Math.round(audio.duration * 1000);
  }

  async function play(rate) {
    audio.playbackRate = rate;
    await Promise.all([waitForEvent('ended'), audio.play()]);
  }

  function release() {
    audio.pause();
    audio.removeAttribute('src');
    audio.load();
  }

  return { load, play, release };
}

// A browser has no audio session and does not expose the system volume.
export const audioPlayer = {
  createPlayer,
  configureSession() {},
  activateSession() {},
  getVolume: async () => null,
};
