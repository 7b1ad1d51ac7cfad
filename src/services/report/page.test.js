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

test('draws a chart for both ranges after pain today', () => {
  expect(renderLog([createPainEntry(6)]).match(/<svg/g)).toHaveLength(2);
});

test('replaces the 24-hour chart with a sentence when the pain is older', () => {
  const html = renderLog([createPainEntry(6, getLocalTime(6, 9))]);

  expect(html.match(/<svg/g)).toHaveLength(1);
  expect(html).toContain('No pain level logged in the last 24 hours');
});

test('replaces both charts with a sentence when no pain was logged', () => {
  const html = renderLog([createTimedEntry()]);

  expect(html).not.toContain('<svg');
  expect(html).toContain('No pain level logged in the last 7 days');
});
