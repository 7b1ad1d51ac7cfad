import { screen } from '@testing-library/react-native';
import { openSettings, pressTestId } from './interactions';
import { renderApp } from './renderApp';

/** Starts the App with `log` stored, and opens the Usage Log as a carer does. */
export async function renderUsageLog(log, settings) {
  const app = await renderApp({ document: { log }, settings });
  await openSettings();
  await pressTestId('settings-log');
  return app;
}

export function listTexts(testID) {
  return screen.queryAllByTestId(testID).map(element => element.props.children);
}
