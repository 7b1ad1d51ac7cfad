import { Platform } from 'react-native';
import {
  createNativeSpeaker,
  flushPromises,
} from '../../test/support/nativeSpeaker';

const YES = { text: 'نعم', audioSource: { uri: 'answer_yes' } };
const NO = { text: 'لا', audioSource: { uri: 'answer_no' } };
const RECORDING = { uri: 'file:///Documents/nabra/media/a1b2c3d4.m4a' };

let speaker, sound, speech, startRequest;

beforeEach(() => {
  jest.useFakeTimers();
  ({ speaker, sound, speech, startRequest } = createNativeSpeaker());
});

/** Starts a clip of 1 s and lets it play for `elapsedMs`. */
async function startClip(message, elapsedMs = 0) {
  const request = startRequest(message);
  const player = sound.players.at(-1);
  player.finishLoad();
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return { request, player };
}

describe('playback', () => {
  test.each([
    ['a bundled asset', 7, 'raw_resource_7'],
    ['a recording', RECORDING, RECORDING.uri],
  ])('plays %s from its uri', async (_, audioSource, expectedUri) => {
    await startClip({ ...YES, audioSource });

    expect(sound.startedUris).toEqual([expectedUri]);
  });

  test('slows a clip without losing its completion', async () => {
    const message = { ...YES, speechRate: 'slow' };
    const { request, player } = await startClip(message, 1333);

    player.finishPlayback();
    await flushPromises();

    expect(player.speed).toBe(0.75);
    expect(request.result.engine).toBe('clip');
  });

  test('silences the playing clip as soon as the next tap arrives', async () => {
    const { player } = await startClip(YES);

    startRequest(NO);

    expect(player.isPlaying).toBe(false);
  });

  test('plays only the last tap when loads finish out of order', async () => {
    startRequest(YES);
    await startClip(NO);

    sound.players[0].finishLoad();
    await flushPromises();

    expect(sound.startedUris).toEqual(['answer_no']);
  });

  test('releases a player that was stopped before it loaded', () => {
    startRequest(YES);
    speaker.stop();

    sound.players[0].finishLoad();

    expect(sound.getOpenPlayers()).toEqual([]);
  });

  test('cancels a stopped clip although no completion arrives', async () => {
    const { request } = await startClip(YES);

    speaker.stop();
    await flushPromises();

    expect(request.result.status).toBe('cancelled');
    expect(speech.utterances).toEqual([]);
  });

  test.each([
    ['completed', player => player.finishPlayback()],
    ['timed out', () => jest.advanceTimersByTime(2000)],
    ['was stopped', () => speaker.stop()],
  ])('does not replay after a call a clip that %s', async (_, endClip) => {
    const { player } = await startClip(YES, 1000);
    endClip(player);
    await flushPromises();

    sound.endInterruption();

    expect(sound.startedUris).toEqual(['answer_yes']);
  });
});

describe('falls back to the device voice', () => {
  async function expectFallback() {
    await flushPromises();
    expect(speech.utterances).toMatchObject([{ text: YES.text }]);
    expect(sound.getOpenPlayers()).toEqual([]);
  }

  test('when the clip does not load', async () => {
    startRequest(YES);

    sound.players[0].failLoad();

    await expectFallback();
  });

  test('when the clip holds no audio', async () => {
    startRequest(YES);

    sound.players[0].finishLoad(0);

    await expectFallback();
  });

  test('when the load takes 3 s, and does not play the clip late', async () => {
    startRequest(YES);

    await jest.advanceTimersByTimeAsync(3000);
    sound.players[0].finishLoad();

    await expectFallback();
    expect(sound.startedUris).toEqual([]);
  });

  test('when playback reports an error', async () => {
    const { player } = await startClip(YES, 900);

    player.finishPlayback(false);

    await expectFallback();
  });

  test('when an early error is reported as success', async () => {
    const { player } = await startClip(YES, 100);

    player.finishPlayback(true);

    await expectFallback();
  });

  test('when playback never completes', async () => {
    await startClip(YES, 3000);

    await expectFallback();
  });
});

describe('measureDuration', () => {
  test('resolves milliseconds and leaves no player open', async () => {
    const duration = speaker.measureDuration(RECORDING);

    sound.players[0].finishLoad(2.5);

    expect(await duration).toBe(2500);
    expect(sound.getOpenPlayers()).toEqual([]);
  });

  test('rejects when the file does not load', async () => {
    const duration = speaker.measureDuration(RECORDING);

    sound.players[0].failLoad();

    await expect(duration).rejects.toThrow(RECORDING.uri);
  });
});

describe('audio session', () => {
  test('selects the category that ignores the silent switch', () => {
    speaker.prepareAudio();

    expect(sound.session).toEqual({
      category: 'Playback',
      mixWithOthers: Platform.OS === 'android',
    });
  });

  test.each([
    [0, 'low'],
    [0.6, 'audible'],
    [{ code: -1, message: 'No audio service' }, 'unknown'],
  ])('reads a system volume of %j as %s', async (volume, expectedState) => {
    sound.systemVolume = volume;

    expect(await speaker.getVolumeState()).toBe(expectedState);
  });
});
