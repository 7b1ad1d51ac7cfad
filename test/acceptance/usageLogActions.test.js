import { screen } from '@testing-library/react-native';
import { createTimedEntry, getLocalTime } from '../fixtures/logEntries';
import { advanceTime, pressButton } from '../support/interactions';
import { listTexts, renderUsageLog } from '../support/usageLog';

const LOG = [
  createTimedEntry({
    source: 'spell',
    text: 'قهوة',
    time: getLocalTime(9, 9, 30),
  }),
  createTimedEntry({ text: 'أريد ماء', time: getLocalTime(9, 10, 15) }),
];
const DELETE_WATER_LABEL = 'حذف «أريد ماء»، 10:15 ص';
const DELETE_COFFEE_LABEL = 'حذف «قهوة»، 9:30 ص';
const LOG_DISABLED_TEXT = 'التسجيل متوقف، فلا تُضاف الرسائل الجديدة.';

async function readStoredDocument(storage) {
  await advanceTime(1000);
  return storage.getStoredDocument();
}

async function clearAll() {
  await pressButton('مسح الكل');
  await pressButton('مسح');
}

describe('deleting a row', () => {
  test('removes only that row', async () => {
    const { storage } = await renderUsageLog(LOG);

    await pressButton(DELETE_WATER_LABEL);

    expect(listTexts('log-text')).toEqual(['قهوة']);
    expect((await readStoredDocument(storage)).log).toEqual([LOG[0]]);
  });

  test('ignores a tap on the next row within 400 ms', async () => {
    await renderUsageLog(LOG);

    await pressButton(DELETE_WATER_LABEL);
    await advanceTime(399);
    await pressButton(DELETE_COFFEE_LABEL);

    expect(listTexts('log-text')).toEqual(['قهوة']);
  });

  test('deletes the next row after 400 ms', async () => {
    await renderUsageLog(LOG);

    await pressButton(DELETE_WATER_LABEL);
    await advanceTime(400);
    await pressButton(DELETE_COFFEE_LABEL);

    expect(listTexts('log-text')).toEqual([]);
  });

  test('deletes a cached report, which may quote the row', async () => {
    const { files } = await renderUsageLog(LOG);
    files.addCachedFile('Sharing/report.pdf', 'أريد ماء');

    await pressButton(DELETE_WATER_LABEL);

    expect(files.listCachedNames()).toEqual([]);
  });
});

describe('undo', () => {
  async function deleteRow(label) {
    await pressButton(label);
    await advanceTime(400);
  }

  test('restores only the last deleted row, even from an empty log', async () => {
    const { storage } = await renderUsageLog(LOG);
    await deleteRow(DELETE_WATER_LABEL);
    await deleteRow(DELETE_COFFEE_LABEL);

    await pressButton('تراجع');

    expect(listTexts('log-text')).toEqual(['قهوة']);
    expect((await readStoredDocument(storage)).log).toEqual([LOG[0]]);
  });

  test('is offered only once for a row', async () => {
    await renderUsageLog(LOG);
    await deleteRow(DELETE_WATER_LABEL);

    await pressButton('تراجع');

    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('is offered for 10 s from the last deletion', async () => {
    await renderUsageLog(LOG);
    await deleteRow(DELETE_WATER_LABEL);
    await pressButton(DELETE_COFFEE_LABEL);

    await advanceTime(9999);
    expect(screen.getByText('Undo')).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('ignores the second tap of a double tap on delete', async () => {
    await renderUsageLog(LOG);

    await pressButton(DELETE_WATER_LABEL);
    await pressButton('تراجع');

    expect(listTexts('log-text')).toEqual(['قهوة']);
  });

  test('is not offered after Clear all', async () => {
    await renderUsageLog(LOG);
    await deleteRow(DELETE_WATER_LABEL);

    await clearAll();

    expect(screen.queryByText('Undo')).toBeNull();
  });
});

describe('clear all', () => {
  test('empties the log after confirmation', async () => {
    const { storage } = await renderUsageLog(LOG);

    await clearAll();

    expect(screen.getByText('لم يُنطق شيء بعد')).toBeOnTheScreen();
    expect((await readStoredDocument(storage)).log).toEqual([]);
  });

  test('keeps the log when the carer cancels', async () => {
    await renderUsageLog(LOG);

    await pressButton('مسح الكل');
    await pressButton('إلغاء');

    expect(listTexts('log-text')).toEqual(['أريد ماء', 'قهوة']);
  });

  test('deletes cached reports', async () => {
    const { files } = await renderUsageLog(LOG);
    files.addCachedFile('Sharing/report.pdf', 'أريد ماء');

    await clearAll();

    expect(files.listCachedNames()).toEqual([]);
  });

  test('is not offered for an empty log', async () => {
    await renderUsageLog([]);

    expect(screen.queryByRole('button', { name: 'مسح الكل' })).toBeNull();
  });
});

describe('with the log disabled', () => {
  test('says so when the log is empty', async () => {
    await renderUsageLog([], { logEnabled: false });

    expect(screen.getByText(LOG_DISABLED_TEXT)).toBeOnTheScreen();
  });

  test('says so above the earlier entries', async () => {
    await renderUsageLog(LOG, { logEnabled: false });

    expect(screen.getByText(LOG_DISABLED_TEXT)).toBeOnTheScreen();
    expect(listTexts('log-text')).toHaveLength(2);
  });

  test('enables the log from the notice', async () => {
    const { storage } = await renderUsageLog([], { logEnabled: false });

    await pressButton('تشغيل التسجيل');

    expect(screen.queryByText(LOG_DISABLED_TEXT)).toBeNull();
    expect((await readStoredDocument(storage)).settings.logEnabled).toBe(true);
  });
});
