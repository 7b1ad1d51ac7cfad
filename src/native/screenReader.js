import { AccessibilityInfo } from 'react-native';

export const screenReader = {
  moveFocus: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
