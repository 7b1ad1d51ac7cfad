import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, openSettings, pressTestId } from './interactions';
import { renderApp } from './renderApp';

/** Starts the App with `log` stored, and opens the Usage Log as a carer does. */
export async function renderUsageLog(log, settings) {
  const app = await renderApp({ document: { log }, settings });
  await openSettings();
  await pressTestId('settings-log');
  return app;
}

/** Jest has no layout, and the list renders only its first rows until it knows its size. */
export async function layOutLogList() {
  const list = screen.getByTestId('log-list');
  const layout = { x: 0, y: 0, width: 390, height: 640 };
  fireEvent(list, 'layout', { nativeEvent: { layout } });
  fireEvent(list, 'contentSizeChange', layout.width, layout.height);
  await advanceTime(100);
}

export function listTexts(testID) {
  return screen.queryAllByTestId(testID).map(element => element.props.children);
}
