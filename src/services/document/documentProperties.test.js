import fc from 'fast-check';

import { createFakeStorage } from '../../../test/fakes/fakeStorage';
import fullFixture from '../../../test/fixtures/documentV1Full.json';
import { createCustomPhrase } from '../../../test/fixtures/documents';
import { getState, launchServices } from '../../../test/support/dataServices';
import {
  deleteCustomPhrase,
  upsertCustomPhrase,
} from '../../domain/customPhrases';
import { parseDocument } from '../../domain/documentSchema';
import {
  BUNDLED_MESSAGES,
  createSpelledMessage,
} from '../../domain/phraseCatalog';
import { clearLog, deleteLogEntry, recordMessage } from '../../domain/usageLog';

const PARAMETERS = { seed: 20270109, numRuns: 300 };
const FIXTURE_TEXT = JSON.stringify(fullFixture);

/** Serialises the fixture with its `valueIndex`th value replaced. */
function replaceFixtureValue([valueIndex, replacement]) {
  let index = 0;
  return JSON.stringify(fullFixture, (_, value) =>
    index++ === valueIndex ? replacement : value,
  );
}

const storedText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.json(),
  fc.nat(FIXTURE_TEXT.length).map(length => FIXTURE_TEXT.slice(0, length)),
  {
    weight: 5,
    arbitrary: fc.tuple(fc.nat(85), fc.jsonValue()).map(replaceFixtureValue),
  },
);

const text = fc
  .string({ unit: 'binary', minLength: 1, maxLength: 80 })
  .filter(value => value.trim() !== '');
const phraseId = fc.constantFrom('a', 'b', 'c');
const message = fc.oneof(
  fc.constantFrom(...BUNDLED_MESSAGES),
  text.map(createSpelledMessage),
);
const settingsPatch = fc.record(
  {
    fontStep: fc.integer({ min: 1, max: 5 }),
    handSide: fc.constantFrom('left', 'right'),
    logEnabled: fc.boolean(),
  },
  { requiredKeys: [] },
);

const action = fc.oneof(
  message.map(
    value => (document, id) =>
      recordMessage(document, value, {
        id,
        spokenAt: '2027-01-09T10:00:00.000Z',
      }),
  ),
  settingsPatch.map(patch => document => ({
    ...document,
    settings: { ...document.settings, ...patch },
  })),
  fc.tuple(phraseId, text).map(
    ([id, textAr]) =>
      document =>
        upsertCustomPhrase(document, createCustomPhrase(id, { textAr })),
  ),
  phraseId.map(id => document => deleteCustomPhrase(document, id)),
  fc.nat(10).map(index => document => deleteLogEntry(document, `${index}`)),
  fc.constant(clearLog),
);

const step = fc.record({
  applyAction: action,
  shouldFlush: fc.boolean(),
  shouldFailWrites: fc.boolean(),
});

test('starts on a valid document whatever text is stored', async () => {
  await fc.assert(
    fc.asyncProperty(storedText, async value => {
      const services = await launchServices({
        storage: createFakeStorage(value),
      });

      const { document, notice } = getState(services);
      expect(notice).not.toBe('read_failed');
      expect(parseDocument(JSON.stringify(document)).status).toBe('valid');
    }),
    PARAMETERS,
  );
});

test('reloads to the same state after any sequence of actions and failed writes', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 30, size: 'max' }),
      async steps => {
        const services = await launchServices();
        const { documentStore, storage } = services;
        for (const [
          index,
          { applyAction, shouldFlush, shouldFailWrites },
        ] of steps.entries()) {
          storage.shouldFailWrites = shouldFailWrites;
          documentStore.update(document => applyAction(document, `${index}`));
          if (shouldFlush) {
            await documentStore.flush();
          }
        }
        storage.shouldFailWrites = false;
        await documentStore.flush();

        const { document, notice } = getState(await launchServices(services));
        expect(document).toEqual(getState(services).document);
        expect(notice).toBeNull();
      },
    ),
    PARAMETERS,
  );
});
