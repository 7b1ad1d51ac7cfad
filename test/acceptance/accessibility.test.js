import { fireEvent, screen } from '@testing-library/react-native';
import { createCustomPhrase, createLogEntry } from '../fixtures/documents';
import {
  advanceTime,
  fireTouch,
  getButton,
  listTestIds,
  openSettings,
  pressTestId,
} from '../support/interactions';
import { renderApp, renderSection } from '../support/renderApp';

const document = {
  customPhrases: [createCustomPhrase('1')],
  log: [createLogEntry('1')],
};

function expectArabicControlNames() {
  const controls = screen.getAllByRole(
    /button|switch|radio|checkbox|adjustable/,
  );
  controls.forEach(control => expect(control).toHaveAccessibleName(/[ء-ي]/));
}

test.each(['basic_needs', 'mine', 'pain', 'spell', 'yesno'])(
  'every control of %s has an Arabic name',
  async sectionId => {
    await renderSection(sectionId, { document });

    expectArabicControlNames();
  },
);

test.each(['log', 'phrases', 'backup', 'sound-check', 'about'])(
  'every control of the %s screen has an Arabic name',
  async name => {
    await renderApp({ document });
    await openSettings();
    await pressTestId(`settings-${name}`);

    expectArabicControlNames();
  },
);

test('every control of Settings has an Arabic name', async () => {
  await renderApp();
  await openSettings();

  expectArabicControlNames();
});

test('the gear offers a screen-reader action that opens Settings', async () => {
  await renderApp();
  const [action] = getButton('الإعدادات').props.accessibilityActions;

  fireEvent(getButton('الإعدادات'), 'accessibilityAction', {
    nativeEvent: { actionName: action.name },
  });
  await advanceTime(0);

  expect(screen.getByTestId('settings-screen')).toBeOnTheScreen();
});

test('the gear shows a progress ring while it is held', async () => {
  await renderApp();

  await fireTouch(getButton('الإعدادات'), 'down');

  expect(screen.getByTestId('progress-ring')).toBeOnTheScreen();
});

test('the pain display confines screen-reader focus', async () => {
  await renderSection('pain');

  await pressTestId('pain-3');

  expect(screen.getByTestId('pain-display')).toHaveProp(
    'accessibilityViewIsModal',
    true,
  );
});

test('no text follows the system font scale', async () => {
  await renderApp();

  screen
    .getAllByText(/./)
    .forEach(text => expect(text).toHaveProp('allowFontScaling', false));
});

test('the root view is right-to-left', async () => {
  await renderApp();

  expect(screen.getByTestId('app-root')).toHaveStyle({ direction: 'rtl' });
});

test('text aligns to the reading start with the value that phones mirror', async () => {
  await renderApp();

  expect(screen.getByText('نبرة')).toHaveStyle({ textAlign: 'left' });
});

test.each([
  ['two-handed', {}, ['back', 'help', 'yes', 'no']],
  [
    'right-handed',
    { oneHanded: true, handSide: 'right' },
    ['back', 'help', 'yes', 'no'],
  ],
  [
    'left-handed',
    { oneHanded: true, handSide: 'left' },
    ['yes', 'no', 'help', 'back'],
  ],
])(
  'the %s toolbar has its buttons in order from the right',
  async (_, settings, expectedNames) => {
    await renderApp({ settings });

    expect(listTestIds(/^toolbar-/)).toEqual(
      expectedNames.map(name => `toolbar-${name}`),
    );
  },
);
