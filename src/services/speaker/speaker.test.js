import { createFakeSpeaker } from '../../../test/fakes/fakeSpeaker';
import { createSpeaker } from './speaker';

const CLIP_MESSAGE = {
  text: 'أريد ماء',
  audioSource: { uri: 'bn_water' },
  speechRate: 'normal',
};
const TEXT_MESSAGE = { text: 'قهوة', audioSource: null, speechRate: 'normal' };

let fake;
let speaker;

beforeEach(() => {
  jest.useFakeTimers();
  fake = createFakeSpeaker();
  speaker = createSpeaker(fake);
});

async function speakToEnd(message) {
  const result = speaker.speak(message);
  await jest.runAllTimersAsync();
  return result;
}

test('requests the clip before speak returns', () => {
  speaker.speak(CLIP_MESSAGE);

  expect(fake.openPlayerCount).toBe(1);
});

test('requests the clip before it stops the previous message', () => {
  speaker.speak(TEXT_MESSAGE);
  const createPlayer = jest.spyOn(fake.audioPlayer, 'createPlayer');
  const stopVoice = jest.spyOn(fake.deviceSpeech, 'stop');

  speaker.speak(CLIP_MESSAGE);

  expect(createPlayer.mock.invocationCallOrder[0]).toBeLessThan(
    stopVoice.mock.invocationCallOrder[0],
  );
});

test('releases the previous clip before speak returns', () => {
  speaker.speak(CLIP_MESSAGE);

  speaker.speak(CLIP_MESSAGE);

  expect(fake.openPlayerCount).toBe(1);
});

test('plays a bundled message from its clip alone', async () => {
  const result = await speakToEnd(CLIP_MESSAGE);

  expect(result).toMatchObject({ status: 'completed', engine: 'clip' });
  expect(fake.calls).toEqual([
    { engine: 'clip', audioSource: CLIP_MESSAGE.audioSource, rate: 1 },
  ]);
});

test('reads a message without a clip in the device voice', async () => {
  const result = await speakToEnd(TEXT_MESSAGE);

  expect(result).toMatchObject({ status: 'completed', engine: 'voice' });
  expect(fake.calls).toEqual([{ engine: 'voice', text: 'قهوة', rate: 1 }]);
});

test('plays a long recording to its end at the slow rate', async () => {
  fake.setDurationMs(30000);

  const result = await speakToEnd({ ...CLIP_MESSAGE, speechRate: 'slow' });

  expect(result).toMatchObject({ status: 'completed', engine: 'clip' });
});

test('reports voice_missing without an Arabic voice', async () => {
  fake.setVoiceInstalled(false);

  const result = await speakToEnd(TEXT_MESSAGE);

  expect(result).toEqual({ status: 'failed', errorCode: 'voice_missing' });
});

test('reports speech_failed when the installed voice fails', async () => {
  fake.setSpeechFailure(true);

  const result = await speakToEnd(TEXT_MESSAGE);

  expect(result).toEqual({ status: 'failed', errorCode: 'speech_failed' });
});

test('reports clip_failed when no voice can replace the clip', async () => {
  fake.setClipFailure(true);
  fake.setVoiceInstalled(false);

  const result = await speakToEnd(CLIP_MESSAGE);

  expect(result).toEqual({ status: 'failed', errorCode: 'clip_failed' });
});

test('reports an interrupted message as cancelled, not failed', async () => {
  fake.setVoiceInstalled(false);

  const interruptedResult = speaker.speak(TEXT_MESSAGE);
  await speakToEnd(CLIP_MESSAGE);

  expect((await interruptedResult).status).toBe('cancelled');
});

test('an interrupted message does not stop the voice of the next one', async () => {
  speaker.speak(TEXT_MESSAGE);
  await jest.advanceTimersByTimeAsync(100);

  speaker.speak(TEXT_MESSAGE);
  const stopVoice = jest.spyOn(fake.deviceSpeech, 'stop');
  await jest.runAllTimersAsync();

  expect(stopVoice).not.toHaveBeenCalled();
});

test('never starts a message after it has been stopped', async () => {
  // The stop arrives at each point of the promise chain in turn.
  for (let microtaskCount = 0; microtaskCount < 20; microtaskCount += 1) {
    speaker.speak(CLIP_MESSAGE);
    for (let count = 0; count < microtaskCount; count += 1) {
      await Promise.resolve();
    }
    speaker.stop();
    const callCount = fake.calls.length;

    await jest.runAllTimersAsync();

    expect(fake.calls).toHaveLength(callCount);
  }
});

test.each([
  [0, true],
  [2 / 15, true],
  [3 / 16, false],
  [1, false],
  [null, false],
])('at volume %p isVolumeLow resolves %p', async (volume, expected) => {
  fake.setVolume(volume);

  expect(await speaker.isVolumeLow()).toBe(expected);
});

test('hasArabicVoice resolves false when the engine never responds', async () => {
  jest
    .spyOn(fake.deviceSpeech, 'listOfflineVoices')
    .mockReturnValue(new Promise(() => {}));

  const result = speaker.hasArabicVoice();
  await jest.runAllTimersAsync();

  expect(await result).toBe(false);
});
