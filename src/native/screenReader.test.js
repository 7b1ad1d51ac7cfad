import { AccessibilityInfo } from 'react-native';
import { screenReader } from './screenReader';

test('sends the focus event to the view', () => {
  const sendEvent = jest.spyOn(AccessibilityInfo, 'sendAccessibilityEvent');
  const view = { id: 'title' };

  screenReader.moveFocus(view);

  expect(sendEvent.mock.calls).toEqual([[view, 'focus']]);
});
