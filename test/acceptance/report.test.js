import { screen } from '@testing-library/react-native';
import {
  createPainEntry,
  createTimedEntry,
  getLocalTime,
} from '../fixtures/logEntries';
import { advanceTime, getButton, pressButton } from '../support/interactions';
import { renderUsageLog } from '../support/usageLog';

const LOG = [
  createPainEntry(8, getLocalTime(9, 3, 5)),
  createTimedEntry({ source: 'spell', text: 'قهوة', time: getLocalTime(9, 9) }),
];
const PRINT = 'طباعة';
const SHARE = 'مشاركة PDF';

async function renderReportScreen(log = LOG, settings) {
  const app = await renderUsageLog(log, settings);
  await pressButton('تقرير التسليم');
  return app;
}

test('shows what the page will hold', async () => {
  await renderReportScreen(LOG, { oneHanded: true, handSide: 'right' });

  expect(screen.getByText(/لليد اليمنى وحدها/)).toBeOnTheScreen();
  expect(screen.getByText('رسالة واحدة في آخر 7 أيام')).toBeOnTheScreen();
});

test('gives the counts in English too', async () => {
  await renderReportScreen([
    ...LOG,
    createTimedEntry({ text: 'ساعدوني' }),
    createTimedEntry({ text: 'ساعدوني' }),
  ]);

  for (const text of [
    'Urgent messages: 2 in the last 7 days',
    'Reported pain levels: 1 in the last 7 days',
    'Where it hurt: none logged',
    'Most frequent: 2',
    'Latest messages: 4',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('says that the report leaves the device only if shared or printed', async () => {
  await renderReportScreen();

  expect(
    screen.getByText('لا يغادر التقرير هذا الجهاز إلا بمشاركته أو طباعته.'),
  ).toBeOnTheScreen();
});

test('says what an empty log leaves on the page', async () => {
  await renderReportScreen([]);

  expect(screen.getByText(/^السجل فارغ/)).toBeOnTheScreen();
});

test('prints a page with the settings and the messages', async () => {
  const { printing } = await renderReportScreen(LOG, { oneHanded: true });

  await pressButton(PRINT);

  expect(printing.printedPages).toEqual([
    expect.stringMatching(/left hand.*8\/10.*قهوة/s),
  ]);
});

test('shares the page as a named PDF', async () => {
  const { sharing } = await renderReportScreen();

  await pressButton(SHARE);

  expect(sharing.sharedFiles).toMatchObject([
    { fileName: 'nabra-handover-report.pdf', mimeType: 'application/pdf' },
  ]);
  expect(Buffer.from(sharing.sharedFiles[0].bytes).toString()).toContain(
    'قهوة',
  );
});

test('blocks both buttons while the PDF is created', async () => {
  const { printing } = await renderReportScreen();
  printing.deferNextJob();

  await pressButton(SHARE);

  expect(getButton(SHARE)).toBeBusy();
  expect(getButton(PRINT)).toBeDisabled();
});

test('enables the buttons again when the job ends', async () => {
  const { printing } = await renderReportScreen();
  const resolveJob = printing.deferNextJob();
  await pressButton(PRINT);

  resolveJob();
  await advanceTime(0);

  expect(getButton(PRINT)).toBeEnabled();
  expect(getButton(SHARE)).toBeEnabled();
});

test('reports a cancelled print without an error', async () => {
  const { printing } = await renderReportScreen();
  printing.cancelNextJob();

  await pressButton(PRINT);

  expect(screen.getByText('أُلغيت الطباعة.')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  [PRINT, /تعذّرت الطباعة/],
  [SHARE, /تعذّرت مشاركة الملف/],
])('shows an error when «%s» fails', async (label, expectedText) => {
  const { printing } = await renderReportScreen();
  printing.failNextJob();

  await pressButton(label);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});

test('removes the error when a retry succeeds', async () => {
  const { printing } = await renderReportScreen();
  printing.failNextJob();
  await pressButton(PRINT);

  await pressButton(PRINT);

  expect(screen.queryByRole('alert')).toBeNull();
});
