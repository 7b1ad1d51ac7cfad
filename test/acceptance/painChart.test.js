import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  createPainEntry,
  createTimedEntry,
  getLocalTime,
} from '../fixtures/logEntries';
import { pressButton, pressRole } from '../support/interactions';
import { renderUsageLog } from '../support/usageLog';

const WEDNESDAY_ENTRY = createPainEntry(6, getLocalTime(6, 12));
const LOG = [
  WEDNESDAY_ENTRY,
  createPainEntry(8, getLocalTime(9, 3, 5)),
  createPainEntry(4, getLocalTime(9, 10)),
];

function getChartImage() {
  return screen.getByRole('image', { name: /^مخطط الألم/ });
}

// Jest has no layout, so the test supplies the chart's width.
async function renderChart(log) {
  await renderUsageLog(log);
  fireEvent(getChartImage(), 'layout', {
    nativeEvent: { layout: { width: 332 } },
  });
}

function listMarkerLevels() {
  return screen
    .getAllByTestId(/^pain-marker-/)
    .map(marker => Number(marker.props.testID.split('-').pop()))
    .sort((a, b) => a - b);
}

test('plots the levels of the last 24 hours first', async () => {
  await renderChart(LOG);

  expect(listMarkerLevels()).toEqual([4, 8]);
});

test('adds the older levels when the carer chooses 7 days', async () => {
  await renderChart(LOG);

  await pressRole('radio', '7 أيام');

  expect(listMarkerLevels()).toEqual([4, 6, 8]);
});

test('opens on 7 days when the last 24 hours have no pain entry', async () => {
  await renderUsageLog([WEDNESDAY_ENTRY]);

  expect(screen.getByRole('radio', { name: '7 أيام' })).toBeChecked();
});

test('says when the chosen range has no pain entry', async () => {
  await renderUsageLog([WEDNESDAY_ENTRY]);

  await pressRole('radio', '24 ساعة');

  expect(screen.getByText('لم تُذكر درجة ألم في آخر 24 ساعة')).toBeOnTheScreen();
});

test('labels the time axis in both languages', async () => {
  await renderChart(LOG);
  const { getByText } = within(getChartImage());

  for (const text of ['الآن', 'Now', '6 ص', '6 AM']) {
    expect(getByText(text)).toBeOnTheScreen();
  }
});

test('puts the label of now at the end edge, the physical left', async () => {
  await renderChart(LOG);
  const [label] = screen.getAllByTestId('time-label');

  expect(label).toHaveTextContent(/الآن/);
  expect(label).toHaveStyle({ end: 0 });
});

test('summarises the readings for a screen reader', async () => {
  await renderUsageLog(LOG);

  expect(getChartImage()).toHaveAccessibleName(
    'مخطط الألم في آخر 24 ساعة. ذُكر الألم مرتين. ' +
      'آخر درجة 4 من 10، السبت، 9 يناير، 10:00 ص. ' +
      'أعلى درجة 8 من 10، السبت، 9 يناير، 3:05 ص.',
  );
});

test('states the latest level and the one before it in both languages', async () => {
  await renderUsageLog(LOG);

  expect(
    screen.getByText('آخر درجة 4/10 الساعة 10:00 ص، وقبلها 8/10'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Latest 4/10 at 10:00 AM; before it 8/10'),
  ).toBeOnTheScreen();
});

test('names the day of a latest level from before today', async () => {
  await renderUsageLog([WEDNESDAY_ENTRY]);

  expect(
    screen.getByText('Latest 6/10 at 12:00 PM (Wed, 6 Jan)'),
  ).toBeOnTheScreen();
});

test('rings the newest point', async () => {
  await renderChart(LOG);
  const { cx, cy } = screen.getByTestId('pain-latest-ring').props;

  expect(
    screen.getByTestId('pain-marker-4').findAllByProps({ cx, cy }),
  ).not.toHaveLength(0);
});

test('leaves out a corrected level', async () => {
  const time = getLocalTime(9, 2, 15);
  await renderChart([
    createPainEntry(10, time),
    createPainEntry(3, time + 5000),
  ]);

  expect(listMarkerLevels()).toEqual([3]);
});

test('drops a level when its row is deleted', async () => {
  await renderChart(LOG);

  await pressButton('حذف «ألمي 8 من 10»، 3:05 ص');

  expect(listMarkerLevels()).toEqual([4]);
});

test('is absent when the log has no pain entry', async () => {
  await renderUsageLog([createTimedEntry()]);

  expect(screen.queryByTestId('pain-chart')).toBeNull();
});

test('is absent while the filter excludes pain', async () => {
  await renderUsageLog(LOG);

  await pressRole('radio', 'عبارة');

  expect(screen.queryByTestId('pain-chart')).toBeNull();
});
