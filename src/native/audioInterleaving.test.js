import fc from 'fast-check';
import {
  createNativeSpeaker,
  flushPromises,
} from '../../test/support/nativeSpeaker';
import phrases from '../data/phrases.json';

beforeEach(() => {
  jest.useFakeTimers();
});

/** Taps and library callbacks; `index` selects which pending item is hit. */
function createScenario() {
  // A timeout of the previous scenario would reach the shared adapters.
  jest.clearAllTimers();
  const { speaker, sound, speech, startRequest } = createNativeSpeaker();
  const scenario = { sound, speech, requests: [], currentText: null };
  const voiceQueries = [];
  speech.library.getAvailableVoicesAsync.mockImplementation(
    () =>
      new Promise((resolve, reject) => voiceQueries.push({ resolve, reject })),
  );

  function tapTile({ hasClip }) {
    const text = `message_${scenario.requests.length}`;
    scenario.currentText = text;
    scenario.requests.push(
      startRequest({ text, audioSource: hasClip ? { uri: text } : null }),
    );
  }
  const selectItem = (items, index) => items.at(-1 - (index % items.length));
  const selectLoadingPlayer = index =>
    selectItem(
      sound.players.filter(player => player.isLoading),
      index,
    );

  scenario.events = {
    tapClip: () => tapTile({ hasClip: true }),
    tapText: () => tapTile({ hasClip: false }),
    leaveForeground() {
      scenario.currentText = null;
      speaker.stop();
    },
    finishLoad: index => selectLoadingPlayer(index)?.finishLoad(),
    failLoad: index => selectLoadingPlayer(index)?.failLoad(),
    finishClip: index => selectItem(sound.players, index)?.finishPlayback(),
    failClip: index => selectItem(sound.players, index)?.finishPlayback(false),
    endInterruption: () => sound.endInterruption(),
    listVoices: index =>
      selectItem(voiceQueries, index)?.resolve(speech.voices),
    failVoiceQuery: index =>
      selectItem(voiceQueries, index)?.reject(new Error()),
    startUtterance: index => selectItem(speech.utterances, index)?.start(),
    finishUtterance: index => selectItem(speech.utterances, index)?.finish(),
    failUtterance: index => selectItem(speech.utterances, index)?.fail(),
    advanceTime: index => jest.advanceTimersByTime(600 + index * 1500),
  };
  return scenario;
}

function expectOnlyCurrentMessage({ sound, speech, currentText }) {
  const audibleTexts = [
    ...sound.players.filter(player => player.isPlaying).map(({ uri }) => uri),
    ...[...speech.queue].map(({ text }) => text),
  ];
  expect([[], [currentText]]).toContainEqual(audibleTexts);
}

/** Runs `assertEndState` after each of 300 seeded sequences of events. */
function checkInterleavings(assertEndState) {
  const stepArbitrary = fc.record({
    eventName: fc.constantFrom(...Object.keys(createScenario().events)),
    index: fc.nat(2),
    // Lets the next event arrive at any point of the speaker's promise chain.
    microtaskCount: fc.nat(12),
  });
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
    async steps => {
      const scenario = createScenario();
      for (const { eventName, index, microtaskCount } of steps) {
        scenario.events[eventName](index);
        for (let count = 0; count < microtaskCount; count += 1) {
          await Promise.resolve();
        }
        expectOnlyCurrentMessage(scenario);
      }
      await assertEndState(scenario);
    },
  );
  return fc.assert(property, { seed: 86, numRuns: 300 });
}

describe('after any interleaving of taps and callbacks', () => {
  test('the last message plays, and no other', () =>
    checkInterleavings(async scenario => {
      scenario.events.tapClip();
      scenario.events.finishLoad(0);
      await flushPromises();

      expect(scenario.sound.players.at(-1).isPlaying).toBe(true);
      expectOnlyCurrentMessage(scenario);
    }));

  test('every request settles and no player is left', () =>
    checkInterleavings(async ({ sound, speech, requests, events }) => {
      await jest.runAllTimersAsync();
      sound.players.forEach(() => events.finishLoad(0));

      expect(requests.filter(request => !request.result)).toEqual([]);
      expect(sound.getOpenPlayers()).toEqual([]);
      expect(speech.queue.size).toBe(0);
    }));
});

test('all 86 phrases played twice, half interrupted, leave no player open', async () => {
  const { sound, startRequest } = createNativeSpeaker();
  const requests = [];

  for (const [index, { id, textAr }] of [...phrases, ...phrases].entries()) {
    requests.push(startRequest({ text: textAr, audioSource: { uri: id } }));
    sound.players[index].finishLoad();
    await jest.advanceTimersByTimeAsync(1000);
    if (index % 2 === 1) {
      sound.players[index].finishPlayback();
      await flushPromises();
    }
  }

  const statuses = requests.map(request => request.result.status);
  expect(statuses).toEqual(Array(86).fill(['cancelled', 'completed']).flat());
  expect(sound.startedUris).toHaveLength(172);
  expect(sound.getOpenPlayers()).toEqual([]);
});
