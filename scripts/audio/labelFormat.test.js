const fs = require('node:fs');
const path = require('node:path');
const { buildContexts } = require('./buildContexts');
const { correctContexts } = require('./corrections');
const {
  formatLabels,
  formatTimedLabels,
  parseDurations,
} = require('./labelFormat');
const { transcribeText } = require('./transcribeText');

function readFixture(fileName) {
  return fs.readFileSync(path.join(__dirname, 'fixtures', fileName), 'utf8');
}

const SAMPLES = readFixture('texts.tsv')
  .trim()
  .split('\n')
  .map(line => line.split('\t'));

describe.each(SAMPLES)('sample "%s"', (name, speechText) => {
  test('matches the expected labels before corrections', () => {
    const contexts = buildContexts(transcribeText(speechText));

    expect(formatLabels(contexts)).toBe(readFixture(`base/${name}.lab`));
  });

  test('matches the expected labels after corrections', () => {
    const expected = readFixture(`adjusted/${name}.lab`);
    const contexts = correctContexts(buildContexts(transcribeText(speechText)));

    // Predicting durations requires the model, so the fixture supplies them.
    const labels = formatTimedLabels(contexts, parseDurations(expected));

    expect(labels).toBe(expected);
  });
});

test('parses label times as durations in milliseconds', () => {
  expect(parseDurations('0 700000 a\n700000 1650000 b\n')).toEqual([70, 95]);
});
