import { strings } from './strings';

test.each([
  [0, 'لا رسائل'],
  [1, 'رسالة واحدة'],
  [2, 'رسالتان'],
  [3, '3 رسائل'],
  [10, '10 رسائل'],
  [11, '11 رسالة'],
  [100, '100 رسالة'],
  [103, '103 رسائل'],
])('%i messages read «%s»', (count, expectedText) => {
  expect(strings.common.formatMessageCount(count)).toBe(expectedText);
});
