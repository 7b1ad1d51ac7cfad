import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const TOUCH_EVENT_TYPES = { down: 1, up: 3, cancel: 4 };

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Sends one native touch event to a speaker control, at `x` and `y` within it.
 * Jest has no layout, so each control gets an origin far from every other one;
 * pass `originY` to put two controls at the same screen position.
 */
export async function fireTouch(
  element,
  type,
  { x = 10, y = 10, originY } = {},
) {
  const { handlerTag } = getByGestureTestId(element.props.nativeID);
  const absoluteY = (originY ?? handlerTag * 1000) + y;
  act(() => {
    DeviceEventEmitter.emit('onGestureHandlerEvent', {
      handlerTag,
      eventType: TOUCH_EVENT_TYPES[type],
      changedTouches: [{ id: 0, x, y, absoluteX: x, absoluteY }],
    });
  });
  await advanceTime(0);
}

/** Presses a speaker or carer control. No time passes, so a second press of a speaker control is debounced. */
export async function pressElement(element, position) {
  if (element.props.nativeID) {
    await fireTouch(element, 'down', position);
    await fireTouch(element, 'up', position);
  } else {
    fireEvent.press(element);
    await advanceTime(0);
  }
}

// getByRole's name option also matches inner text, so a tile and its caption would both match.
export function getButton(name) {
  const buttons = screen
    .getAllByLabelText(name)
    .filter(element => element.props.accessibilityRole === 'button');
  expect(buttons).toHaveLength(1);
  return buttons[0];
}

export function pressButton(name) {
  return pressElement(getButton(name));
}

export function pressTestId(testID) {
  return pressElement(screen.getByTestId(testID));
}

export function pressRole(role, name) {
  return pressElement(screen.getByRole(role, { name }));
}

/** Calls `press` on each of `targets` in turn, at two presses a second. */
async function pressEach(targets, press) {
  for (const target of targets) {
    await press(target);
    await advanceTime(500);
  }
}

export function pressButtons(names) {
  return pressEach(names, pressButton);
}

export function pressTestIds(testIDs) {
  return pressEach(testIDs, pressTestId);
}

export async function holdElement(element, durationMs, position) {
  await fireTouch(element, 'down', position);
  await advanceTime(durationMs);
  await fireTouch(element, 'up', position);
}

export function openSettings() {
  return holdElement(screen.getByTestId('settings-button'), 2000);
}

function hasNextPage() {
  const button = screen.queryByTestId('page-next');
  return button !== null && !button.props['aria-disabled'];
}

export async function turnPage() {
  expect(hasNextPage()).toBe(true);
  await pressTestIds(['page-next']);
}

export function listTestIds(pattern) {
  return screen.queryAllByTestId(pattern).map(element => element.props.testID);
}

export async function listTestIdsOnAllPages(pattern) {
  const testIds = listTestIds(pattern);
  while (hasNextPage()) {
    await turnPage();
    testIds.push(...listTestIds(pattern));
  }
  return testIds;
}
