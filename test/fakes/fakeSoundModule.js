/**
 * Fakes the native half of react-native-sound, so the library's own JavaScript
 * runs. Nothing happens until a test fires an event on one of `players`.
 */
export function createFakeSoundModule() {
  const playerPool = new Map();
  const fake = {
    /** Every player ever created, oldest first. */
    players: [],
    /** The player's uri, each time that one starts to sound. */
    startedUris: [],
    session: {},
    systemVolume: 1,
    getOpenPlayers: () => [...playerPool.values()],
    /** After a phone call the system restarts any unreleased player. */
    endInterruption() {
      playerPool.forEach(player => player.onEnd && player.start());
    },
  };

  function createPlayer(uri, onLoad) {
    const player = {
      uri,
      speed: 1,
      isLoading: true,
      isPlaying: false,
      onEnd: null,
      start() {
        player.isPlaying = true;
        fake.startedUris.push(uri);
      },
      finishLoad(duration = 1) {
        player.isLoading = false;
        onLoad(null, { duration });
      },
      failLoad() {
        player.isLoading = false;
        // Android keeps a player that failed to decode in its pool.
        onLoad({ what: 1, extra: -1004 }, null);
      },
      finishPlayback(isSuccessful = true) {
        // A released player sends no completion.
        if (player.isPlaying) {
          player.isPlaying = false;
          player.onEnd?.(isSuccessful);
        }
      },
    };
    return player;
  }

  fake.nativeModule = {
    prepare(uri, key, options, onLoad) {
      const player = createPlayer(uri, onLoad);
      playerPool.set(key, player);
      fake.players.push(player);
    },
    play(key, onEnd) {
      const player = playerPool.get(key);
      // Android drops the callback of a player that is already playing.
      if (!player.isPlaying) {
        player.onEnd = onEnd;
        player.start();
      }
    },
    setSpeed(key, speed) {
      const player = playerPool.get(key);
      player.speed = speed;
      // Android starts a prepared player when its speed is set.
      if (!player.isPlaying) {
        player.start();
      }
    },
    release(key) {
      if (playerPool.has(key)) {
        playerPool.get(key).isPlaying = false;
        playerPool.delete(key);
      }
    },
    setCategory(category, mixWithOthers) {
      Object.assign(fake.session, { category, mixWithOthers });
    },
    setActive(isActive) {
      fake.session.isActive = isActive;
    },
    getSystemVolume: onVolume => onVolume(fake.systemVolume),
    getDirectories: () => ({}),
    addListener() {},
    removeListeners() {},
  };
  return fake;
}
