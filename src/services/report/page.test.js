import {
  createTimedEntry,
  createPainEntry,
  getLocalTime,
  NOW,
} from '../../../test/fixtures/logEntries';
import { DEFAULT_SETTINGS } from '../../domain/documentSchema';
import { createReportContent } from '../../domain/reportContent';
import { renderPage } from './page';

function renderLog(log) {
  const content = createReportContent({ settings: DEFAULT_SETTINGS, log }, NOW);
  return renderPage(content, { regular: 'AAAA', bold: 'BBBB' });
}

test('dates the page in Arabic and English', () => {
  const html = renderLog([]);

  expect(html).toContain('9 يناير 2027، 3:00 م');
  expect(html).toContain('9 Jan 2027, 3:00 PM');
});

test('states how many messages the log holds, and since when', () => {
  const html = renderLog([
    createTimedEntry({ time: getLocalTime(2, 9) }),
    createTimedEntry(),
  ]);

  expect(html).toContain('في السجل رسالتان منذ 2 يناير 2027.');
});

test('adds the English of a bundled message', () => {
  expect(renderLog([createTimedEntry({ text: 'أريد ماء' })])).toContain(
    'I want water',
  );
});

test("escapes markup in a user's text", () => {
  const html = renderLog([
    createTimedEntry({ text: '</bdi><img src="x"> & $&' }),
  ]);

  expect(html).toContain(
    '&lt;/bdi&gt;&lt;img src=&quot;x&quot;&gt; &amp; $&amp;',
  );
  expect(html).not.toContain('<img');
});

test.each([
  ['custom', 'Family phrase, not translated'],
  ['spell', 'Spelled, not translated'],
])('marks %s text as "%s"', (source, expectedText) => {
  expect(renderLog([createTimedEntry({ source, text: 'أين مريم' })])).toContain(
    expectedText,
  );
});

test('puts an urgent message and its time before every other section', () => {
  const html = renderLog([
    createTimedEntry({ text: 'ساعدوني', time: getLocalTime(9, 2, 10) }),
  ]);
  const [firstSection] = html.match(/<section.*?<\/section>/s);

  expect(firstSection).toMatch(/Urgent messages.*Help me.*2:10 AM/s);
});

test('has no urgent section without an urgent message', () => {
  expect(renderLog([createTimedEntry()])).not.toContain('Urgent messages');
});

test('shows where it hurt, and when, with the chart', () => {
  const html = renderLog([
    createTimedEntry({ text: 'ظهري يؤلمني', time: getLocalTime(9, 2, 10) }),
    createPainEntry(6),
  ]);

  expect(html).toMatch(
    /<svg.*Where it hurt.*My back hurts.*2:10 AM.*Most frequent/s,
  );
});

test('states the latest level and the one before it', () => {
  const html = renderLog([
    createPainEntry(4, getLocalTime(9, 1)),
    createPainEntry(8, getLocalTime(9, 2, 15)),
  ]);

  expect(html).toMatch(/Latest 8\/10 at 2:15 AM; before\sit\s4\/10/);
});

test('rings one point of the chart', () => {
  const html = renderLog([
    createPainEntry(4, getLocalTime(9, 1)),
    createPainEntry(8),
  ]);

  expect(html.match(/<circle class="ring" cx="\d+" cy="\d+"/g)).toHaveLength(1);
});

test('charts the last 24 hours after pain today', () => {
  expect(renderLog([createPainEntry(6)])).toMatch(/Last 24 hours.*<svg/s);
});

test('charts the last 7 days when the pain is older', () => {
  expect(renderLog([createPainEntry(6, getLocalTime(6, 9))])).toMatch(
    /Last 7 days.*<svg/s,
  );
});

test('replaces the chart with a sentence when no pain was logged', () => {
  const html = renderLog([createTimedEntry()]);

  expect(html).not.toContain('<svg');
  expect(html).toContain('No pain level logged in the last 7 days');
});
