import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { advanceTime, openSettings } from '../support/interactions';
import { renderApp } from '../support/renderApp';

// At this width the stops of steps 1 to 5 are at x = 314, 239, 164, 89 and 14.
const SLIDER_WIDTH = 328;

function getSlider() {
  return screen.getByRole('adjustable', { name: 'حجم الخط' });
}

async function renderSlider(fontStep = 3) {
  const app = await renderApp({ settings: { fontStep } });
  await openSettings();
  fireEvent(getSlider(), 'layout', {
    nativeEvent: { layout: { width: SLIDER_WIDTH } },
  });
  await advanceTime(0);
  return app;
}

async function fireGesture(gestureName, xPositions) {
  const gesture = getByGestureTestId(`setting-fontStep-${gestureName}`);
  act(() =>
    fireGestureHandler(
      gesture,
      xPositions.map(x => ({ x })),
    ),
  );
  await advanceTime(0);
}

/** A tap is two events: the touch and the release. */
function tapSlider(x) {
  return fireGesture('tap', [x, x]);
}

test.each([
  [328, 1],
  [203, 2],
  [200, 3],
  [89, 4],
  [0, 5],
])('a tap at x = %i selects step %i', async (x, expectedStep) => {
  await renderSlider();

  await tapSlider(x);

  expect(getSlider()).toHaveAccessibilityValue({
    now: expectedStep,
    text: `${expectedStep} من 5`,
  });
});

test('a drag past the left end stores step 5', async () => {
  const { storage } = await renderSlider();

  await fireGesture('drag', [164, 150, 89, -200]);
  await advanceTime(1000);

  expect(storage.getStoredDocument().settings.fontStep).toBe(5);
});

test.each([
  ['increment', 3, 4],
  ['decrement', 3, 2],
  ['increment', 5, 5],
  ['decrement', 1, 1],
])('a screen reader %s goes from %i to %i', async (actionName, step, now) => {
  await renderSlider(step);

  fireEvent(getSlider(), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(getSlider()).toHaveAccessibilityValue({ now });
});

test('the sample tile doubles its text from step 1 to step 5', async () => {
  await renderSlider(1);
  const tile = within(screen.getByTestId('settings-sample-tile'));
  expect(tile.getByText('أريد ماء')).toHaveStyle({ fontSize: 16 });

  await tapSlider(14);

  expect(tile.getByText('أريد ماء')).toHaveStyle({ fontSize: 32 });
});
