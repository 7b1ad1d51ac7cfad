import { Image, Platform } from 'react-native';
import Sound from 'react-native-sound';

function createPlayer(audioSource) {
  let sound = null;
  let isReleased = false;

  function load() {
    return new Promise((resolve, reject) => {
      // Sound throws on an asset id, and reads a second argument as a path.
      const { uri } = Image.resolveAssetSource(audioSource);
      sound = new Sound(uri, '', error => {
        if (isReleased) {
          // Sound ignored the release that came before the load ended.
          sound.release();
        }
        if (error || sound.getDuration() <= 0) {
          reject(
            new Error(`Cannot load audio at uri=${uri}`, { cause: error }),
          );
        } else {
          resolve(Math.round(sound.getDuration() * 1000));
        }
      });
    });
  }

  function play(rate) {
    return new Promise((resolve, reject) => {
      sound.play(isSuccessful =>
        isSuccessful ? resolve() : reject(new Error('Audio playback failed')),
      );
      // On Android setSpeed starts the player, so before play it would lose
      // the completion callback.
      if (rate !== 1) {
        sound.setSpeed(rate);
      }
    });
  }

  function release() {
    isReleased = true;
    sound?.release();
  }

  return { load, play, release };
}

/** The iOS device voice shares this session but does not activate it. */
function activateSession() {
  Sound.setActive(true);
}

export const audioPlayer = {
  createPlayer,
  activateSession,

  configureSession() {
    // Playback sounds through the iOS silent switch. On Android, mixing turns
    // off the library's audio focus handler, which pauses a clip for a
    // notification and resumes it unprompted after a call.
    const mixWithOthers = Platform.OS === 'android';
    Sound.setCategory('Playback', mixWithOthers);
  },

  /** Resolves the media volume from 0 to 1, or null if it cannot be read. */
  getVolume() {
    // iOS keeps the volume up to date only for an active session.
    activateSession();
    return new Promise(resolve => {
      // An instance method without instance state; an instance opens a player.
      Sound.prototype.getSystemVolume(volume =>
        resolve(Number.isFinite(volume) ? volume : null),
      );
    });
  },
};
