import { formatDay, formatTime } from './formatDate';

test.each([
  [0, '12:05 ص'],
  [11, '11:05 ص'],
  [12, '12:05 م'],
  [23, '11:05 م'],
])('hour %i reads «%s»', (hour, expectedText) => {
  expect(formatTime(new Date(2027, 0, 9, hour, 5))).toBe(expectedText);
});

test('a day is Gregorian with digits 0-9', () => {
  expect(formatDay(new Date(2027, 0, 9))).toBe('السبت، 9 يناير');
});
