import { screen, within } from '@testing-library/react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { darkPalette } from '../../src/theme/palettes';
import {
  createPainEntry,
  createTimedEntry,
  getLocalTime,
} from '../fixtures/logEntries';
import { advanceTime, pressButton, pressRole } from '../support/interactions';
import { layOutLogList, listTexts, renderUsageLog } from '../support/usageLog';

const LOG = [
  createTimedEntry({
    source: 'custom',
    text: 'أين مريم',
    time: getLocalTime(5, 9),
  }),
  createTimedEntry({
    source: 'yesno',
    text: 'نعم',
    time: getLocalTime(8, 21, 12),
  }),
  createPainEntry(8, getLocalTime(9, 3, 5)),
  createTimedEntry({
    source: 'spell',
    text: 'قهوة',
    time: getLocalTime(9, 9, 30),
  }),
  createTimedEntry({ text: 'أريد ماء', time: getLocalTime(9, 10, 15) }),
];

describe('the list', () => {
  test('shows the newest message first', async () => {
    await renderUsageLog(LOG.slice(2));
    await layOutLogList();

    expect(listTexts('log-text')).toEqual(['أريد ماء', 'قهوة', 'ألمي 8 من 10']);
  });

  test('heads each day with today, yesterday or its date', async () => {
    await renderUsageLog([LOG[0], LOG[1], LOG[4]]);
    await layOutLogList();

    expect(listTexts('log-day')).toEqual(['اليوم', 'أمس', 'الثلاثاء، 5 يناير']);
  });

  test('renames today to yesterday when midnight passes with the log open', async () => {
    await renderUsageLog([LOG[4]]);

    jest.setSystemTime(getLocalTime(9, 23, 59));
    await advanceTime(60000);

    expect(listTexts('log-day')).toEqual(['أمس']);
  });

  test('shows the time and source of a message', async () => {
    await renderUsageLog([LOG[3]]);

    expect(screen.getByText('9:30 ص، تهجئة')).toBeOnTheScreen();
  });

  test('gives only a pain entry a chip, in the colour of its level', async () => {
    await renderUsageLog(LOG.slice(2));
    await layOutLogList();

    expect(screen.getByTestId('pain-chip')).toHaveTextContent('8/10');
    expect(screen.getByTestId('pain-chip')).toHaveStyle({
      backgroundColor: '#F4511E',
    });
  });

  test('labels a corrected pain level in both languages', async () => {
    const time = getLocalTime(9, 2, 15);
    await renderUsageLog([
      createPainEntry(10, time),
      createPainEntry(8, time + 5000),
    ]);
    const [latestRow, correctedRow] = screen.getAllByTestId('log-entry');

    expect(correctedRow).toHaveTextContent(/ألمي 10 من 10.*صُحّح.*Corrected/);
    expect(latestRow).not.toHaveTextContent(/Corrected/);
  });

  test.each(['ساعدوني', 'صدري يؤلمني'])(
    'labels «%s» as urgent in both languages',
    async text => {
      await renderUsageLog([createTimedEntry({ text })]);

      expect(screen.getByTestId('log-entry')).toHaveTextContent(/عاجل.*Urgent/);
    },
  );

  test.each([
    ['ساعدوني', 'an amber bell', 'phrase', BellRing, darkPalette.warning],
    ['نعم', 'a tick', 'yesno', Check, darkPalette.primary],
    ['لا', 'a red cross', 'yesno', X, darkPalette.error],
  ])('gives «%s» %s', async (text, _, source, Icon, expectedColor) => {
    await renderUsageLog([createTimedEntry({ source, text })], {
      darkTheme: true,
    });

    expect(screen.getByTestId('log-entry').findByType(Icon).props.color).toBe(
      expectedColor,
    );
  });

  test('renders only the first screenful of 1,000 entries', async () => {
    await renderUsageLog(
      Array.from({ length: 1000 }, () => createTimedEntry()),
    );

    expect(screen.getAllByTestId('log-entry').length).toBeLessThan(10);
  });

  test('says that nothing was spoken yet when the log is empty', async () => {
    await renderUsageLog([]);

    expect(screen.getByText('لم يُنطق شيء بعد')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test.each([
    ['عبارة', ['أريد ماء', 'أين مريم']],
    ['ألم', ['ألمي 8 من 10']],
    ['تهجئة', ['قهوة']],
    ['نعم / لا', ['نعم']],
  ])('the chip «%s» lists only its messages', async (label, expectedTexts) => {
    await renderUsageLog(LOG);

    await pressRole('radio', label);

    expect(listTexts('log-text')).toEqual(expectedTexts);
  });

  test('says when no message matches the filter', async () => {
    await renderUsageLog([LOG[4]]);

    await pressRole('radio', 'ألم');

    expect(screen.getByText('لا رسائل من هذا النوع')).toBeOnTheScreen();
  });

  test('lists every message again after Show all', async () => {
    await renderUsageLog([LOG[4]]);
    await pressRole('radio', 'ألم');

    await pressButton('عرض الكل');

    expect(listTexts('log-text')).toEqual(['أريد ماء']);
  });
});

describe('the English line', () => {
  test('labels everything that a nurse without Arabic needs', async () => {
    await renderUsageLog(LOG);
    const { getByText } = within(screen.getByTestId('usage-log-screen'));

    for (const text of [
      'Usage log',
      'Clear all',
      'Spelled',
      '24 hours',
      'Today',
      'I want water',
      '10:15 AM, Phrase',
      'Handover report',
    ]) {
      expect(getByText(text)).toBeOnTheScreen();
    }
  });

  test('leaves no English on the screen when it is off', async () => {
    await renderUsageLog(LOG, { englishLine: false });

    expect(screen.getByTestId('usage-log-screen')).not.toHaveTextContent(
      /[a-z]/i,
    );
  });
});
