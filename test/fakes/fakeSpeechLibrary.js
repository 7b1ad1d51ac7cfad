/**
 * Fakes expo-speech. Like both platforms it queues utterances, and nothing
 * happens until a test fires an event on one of `utterances`.
 */
export function createFakeSpeechLibrary() {
  const fake = {
    /** Every utterance ever submitted, oldest first. */
    utterances: [],
    /** The utterances that are sounding or may still start. */
    queue: new Set(),
    voices: [{ identifier: 'ar-xa-x-arz-local', language: 'ar' }],
  };

  function speak(text, options) {
    const utterance = {
      text,
      options,
      hasStarted: false,
      start() {
        if (fake.queue.has(utterance) && !utterance.hasStarted) {
          utterance.hasStarted = true;
          options.onStart();
        }
      },
      finish() {
        if (utterance.hasStarted && fake.queue.delete(utterance)) {
          options.onDone();
        }
      },
      fail() {
        if (fake.queue.delete(utterance)) {
          options.onError(new Error('Simulated engine error'));
        }
      },
    };
    fake.utterances.push(utterance);
    fake.queue.add(utterance);
  }

  async function stop() {
    // iOS sends no event for an utterance that has not started.
    fake.queue.forEach(
      utterance => utterance.hasStarted && utterance.options.onStopped(),
    );
    fake.queue.clear();
  }

  fake.library = {
    getAvailableVoicesAsync: jest.fn(async () => fake.voices),
    speak,
    stop,
  };
  return fake;
}
