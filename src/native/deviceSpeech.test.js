import { Platform } from 'react-native';
import {
  createNativeSpeaker,
  flushPromises,
} from '../../test/support/nativeSpeaker';

const LOCAL_VOICE = { identifier: 'ar-xa-x-ard-local', language: 'ar' };
const NETWORK_VOICE = { identifier: 'ar-xa-x-ard-network', language: 'ar' };
const VOICE_MISSING = { status: 'failed', errorCode: 'voice_missing' };
const SPEECH_FAILED = { status: 'failed', errorCode: 'speech_failed' };

let speaker, sound, speech, startRequest;

beforeEach(() => {
  jest.useFakeTimers();
  ({ speaker, sound, speech, startRequest } = createNativeSpeaker());
});

async function submitText(text, speechRate = 'normal') {
  const request = startRequest({ text, speechRate });
  await flushPromises();
  return request;
}

function delayNextVoiceQuery(delayMs) {
  speech.library.getAvailableVoicesAsync.mockReturnValueOnce(
    new Promise(resolve => setTimeout(resolve, delayMs, speech.voices)),
  );
}

describe('voice selection', () => {
  test.each(['ar', 'ar-SA', 'ar-001', 'ar_EG', 'ara'])(
    'requests a voice listed as %s by identifier, with language ar',
    async language => {
      speech.voices = [
        { identifier: 'english', language: 'en-US' },
        { identifier: 'arabic', language },
      ];

      await submitText('قهوة');

      expect(speech.utterances).toMatchObject([
        { text: 'قهوة', options: { language: 'ar', voice: 'arabic' } },
      ]);
    },
  );

  test('prefers a voice that is named as local', async () => {
    speech.voices = [
      { identifier: 'ar-language', language: 'ar' },
      LOCAL_VOICE,
    ];

    await submitText('قهوة');

    expect(speech.utterances[0].options.voice).toBe(LOCAL_VOICE.identifier);
  });

  test.each([
    ['no voice', []],
    ['only a network voice', [NETWORK_VOICE]],
    ['only a Mapuche voice', [{ identifier: 'arn', language: 'arn-CL' }]],
  ])('sends no text to an engine with %s', async (_, voices) => {
    speech.voices = voices;

    const request = await submitText('قهوة');

    expect(request.result).toEqual(VOICE_MISSING);
    expect(speech.utterances).toEqual([]);
  });

  test('uses a voice that was installed after a failed attempt', async () => {
    speech.voices = [];
    await submitText('قهوة');

    speech.voices = [LOCAL_VOICE];
    await submitText('شاي');

    expect(speech.utterances).toMatchObject([{ text: 'شاي' }]);
  });
});

describe('voice query', () => {
  test('fails when the query rejects', async () => {
    speech.library.getAvailableVoicesAsync.mockRejectedValue(new Error());
    speaker.prepareAudio();

    const request = await submitText('قهوة');

    expect(request.result).toEqual(SPEECH_FAILED);
  });

  test('fails when the query takes over 4 s, and does not speak late', async () => {
    delayNextVoiceQuery(4001);
    const request = await submitText('قهوة');

    await jest.runAllTimersAsync();

    expect(request.result).toEqual(SPEECH_FAILED);
    expect(speech.utterances).toEqual([]);
  });

  test('drops text that was replaced while the engine started', async () => {
    delayNextVoiceQuery(500);
    await submitText('قهوة');

    await submitText('شاي');
    await jest.advanceTimersByTimeAsync(500);

    expect([...speech.queue]).toMatchObject([{ text: 'شاي' }]);
  });
});

describe('utterance', () => {
  test('completes when the engine has finished', async () => {
    const request = await submitText('قهوة');

    speech.utterances[0].start();
    speech.utterances[0].finish();
    await flushPromises();

    expect(request.result.status).toBe('completed');
  });

  test('passes the rate each time, so slow does not persist', async () => {
    await submitText('قهوة', 'slow');
    await submitText('شاي', 'normal');

    const rates = speech.utterances.map(({ options }) => options.rate);
    expect(rates).toEqual([0.75, 1]);
  });

  test('activates the audio session on iOS only', async () => {
    await submitText('قهوة');

    expect(Boolean(sound.session.isActive)).toBe(Platform.OS === 'ios');
  });

  test('stops as soon as a clip is requested', async () => {
    await submitText('قهوة');
    speech.utterances[0].start();

    startRequest({ text: 'نعم', audioSource: { uri: 'answer_yes' } });

    expect(speech.queue.size).toBe(0);
  });

  test('cancels unstarted text although no event arrives', async () => {
    const request = await submitText('قهوة');

    speaker.stop();
    await flushPromises();

    expect(request.result.status).toBe('cancelled');
  });

  test('fails when the engine reports an error', async () => {
    const request = await submitText('قهوة');

    speech.utterances[0].fail();
    await flushPromises();

    expect(request.result).toEqual(SPEECH_FAILED);
  });

  test('fails and is dequeued when it has not started after 3 s', async () => {
    const request = await submitText('قهوة');

    await jest.advanceTimersByTimeAsync(3000);

    expect(request.result).toEqual(SPEECH_FAILED);
    expect(speech.queue.size).toBe(0);
  });

  test('fails and is dequeued when it starts but never ends', async () => {
    const request = await submitText('قهوة');
    speech.utterances[0].start();

    await jest.runAllTimersAsync();

    expect(request.result).toEqual(SPEECH_FAILED);
    expect(speech.queue.size).toBe(0);
  });
});
