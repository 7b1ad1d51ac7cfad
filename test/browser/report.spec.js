import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import phrases from '../../src/data/phrases.json';
import urgentPhrases from '../../src/data/urgentPhrases.json';
import { createLogEntry, createRows } from '../fixtures/documents';
import { openApp, openSettings, tapControls } from './support/app';
import { test } from './support/test';

const MARKUP_TEXT = '<img src="picture.png"><b>& نعم';

const WIDEST_TEXTS = ['ش', 'W', '😀', '﷽', 'ص', 'م', '@', 'س'].map(character =>
  character.repeat(80),
);

const BODY_PART_TEXTS = phrases
  .filter(({ category, id }) => category === 'body_parts' && id !== 'bp_chest')
  .map(({ textAr }) => textAr);

const URGENT_TEXTS = [
  'ساعدوني',
  'صدري يؤلمني',
  'لا أستطيع التنفس',
  ...urgentPhrases.map(({ textAr }) => textAr),
];

// Every communication note at once.
const FULLEST_SETTINGS = {
  oneHanded: true,
  fontStep: 5,
  speechRate: 'slow',
  logEnabled: false,
};

function createFullLog(urgentTexts) {
  const olderTexts = [...urgentTexts, ...BODY_PART_TEXTS];
  return createRows(1000, id => {
    const index = Number(id);
    const spokenAt = new Date(
      Date.now() - (1000 - index) * 60000,
    ).toISOString();
    const texts = index < 500 ? olderTexts : WIDEST_TEXTS;
    return index < 200
      ? createLogEntry(id, {
          spokenAt,
          source: 'pain',
          painLevel: 1 + (index % 10),
        })
      : createLogEntry(id, {
          spokenAt,
          source: 'spell',
          text: texts[index % texts.length],
        });
  });
}

async function openReportScreen(page, log, settings) {
  await openApp(page, { document: { log }, settings });
  await openSettings(page);
  await tapControls(page, 'settings-log', 'log-report');
}

/** Taps Print, and opens the document sent to the print dialog in a new tab. */
async function openPrintedPage(page, log, settings) {
  await page.addInitScript(() => {
    window.print = () => {
      window.top.printedHtml = window.frameElement.srcdoc;
    };
  });
  await openReportScreen(page, log, settings);
  await tapControls(page, 'report-print');
  const html = await page.waitForFunction(() => window.printedHtml);

  const printedPage = await page.context().newPage();
  await printedPage.setContent(await html.jsonValue());
  await printedPage.evaluate(() => document.fonts.ready);
  return printedPage;
}

async function countPdfPages(printedPage, format) {
  const pdf = await printedPage.pdf({ format });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

for (const { urgentCount, expectedRowCount } of [
  { urgentCount: 0, expectedRowCount: 19 },
  { urgentCount: 2, expectedRowCount: 19 },
  { urgentCount: 7, expectedRowCount: 18 },
]) {
  test(`prints the fullest report with ${urgentCount} urgent messages whole on one A4 or Letter page`, async ({
    page,
  }) => {
    const printedPage = await openPrintedPage(
      page,
      createFullLog(URGENT_TEXTS.slice(0, urgentCount)),
      FULLEST_SETTINGS,
    );
    const overflow = await printedPage
      .getByRole('main')
      .evaluate(sheet => [
        sheet.scrollWidth - sheet.clientWidth,
        sheet.scrollHeight - sheet.clientHeight,
      ]);

    await expect(printedPage.getByRole('listitem')).toHaveCount(
      expectedRowCount,
    );
    expect(overflow).toEqual([0, 0]);
    expect(await countPdfPages(printedPage, 'A4')).toBe(1);
    expect(await countPdfPages(printedPage, 'Letter')).toBe(1);
  });
}

test('prints markup in a message as text', async ({ page }) => {
  const printedPage = await openPrintedPage(page, [
    createLogEntry('1', { text: MARKUP_TEXT }),
  ]);

  await expect(printedPage.locator('bdi')).toHaveText([
    MARKUP_TEXT,
    MARKUP_TEXT,
  ]);
});

test('loads both font weights without a request', async ({ page }) => {
  const printedPage = await openPrintedPage(page, []);

  const resources = await printedPage.evaluate(() => ({
    fontStatuses: [...document.fonts].map(font => font.status),
    requestCount: performance.getEntriesByType('resource').length,
  }));

  expect(resources).toEqual({
    fontStatuses: ['loaded', 'loaded'],
    requestCount: 0,
  });
});

test('downloads a PDF when the carer shares the report', async ({ page }) => {
  await openReportScreen(page, [createLogEntry('1')]);
  const downloadEvent = page.waitForEvent('download');

  await tapControls(page, 'report-share');

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('nabra-handover-report.pdf');
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});
