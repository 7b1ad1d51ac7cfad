import { act, fireEvent, screen } from '@testing-library/react-native';
import { TOUCH_PAUSE_MS } from '../../src/hooks/usePreloadedCount';
import {
  createCustomPhrase,
  createLogEntry,
  createRows,
} from '../fixtures/documents';
import {
  runIdleCallbacks,
  runPendingIdleCallbacks,
} from '../support/idleCallbacks';
import {
  advanceTime,
  fireTouch,
  listTestIds,
  openSettings,
  pressButtons,
  pressTestId,
  pressTestIds,
  turnPage,
} from '../support/interactions';
import { renderApp, renderSection } from '../support/renderApp';
import { installSystemBack } from '../support/systemEvents';

const ANY_TEST_ID = /./;

async function renderPreloadedApp(options) {
  const app = await renderApp(options);
  await runIdleCallbacks();
  return app;
}

function queryMounted(testID) {
  return screen.queryByTestId(testID, { includeHiddenElements: true });
}

describe('a preloaded section', () => {
  test('mounts only once the app is idle', async () => {
    await renderApp();
    expect(queryMounted('pain-1')).toBeNull();

    await runIdleCallbacks();

    expect(queryMounted('pain-1')).not.toBeNull();
  });

  test('does not mount just after a touch', async () => {
    await renderApp();
    await pressTestId('toolbar-yes');

    await advanceTime(TOUCH_PAUSE_MS - 1);
    await runIdleCallbacks();

    expect(queryMounted('pain-1')).toBeNull();
  });

  test('is discarded if a finger lands before its render commits', async () => {
    await renderApp();
    // The first step covers Home, and the second one Urgent.
    await runPendingIdleCallbacks();

    await act(async () => {
      await runPendingIdleCallbacks();
      await fireTouch(screen.getByTestId('toolbar-yes'), 'down');
    });

    expect(queryMounted('phrase-ur_weakness')).toBeNull();
  });

  test('mounts when the pause after a touch ends', async () => {
    await renderApp();
    await pressTestId('toolbar-yes');

    await advanceTime(TOUCH_PAUSE_MS);
    await runIdleCallbacks();

    expect(queryMounted('pain-1')).not.toBeNull();
  });

  test('adds nothing to what Home shows', async () => {
    await renderApp();
    const homeTestIds = listTestIds(ANY_TEST_ID);

    await runIdleCallbacks();

    expect(listTestIds(ANY_TEST_ID)).toEqual(homeTestIds);
  });

  test('speaks once it is opened', async () => {
    const { speaker } = await renderPreloadedApp();

    await pressTestIds(['home-basic_needs', 'phrase-bn_water']);

    expect(speaker.calls).toMatchObject([
      { audioSource: 'standard/bn_water.mp3' },
    ]);
  });

  test('says nothing for a screen reader whose focus stayed on it', async () => {
    const { speaker } = await renderPreloadedApp();

    fireEvent(queryMounted('phrase-bn_water'), 'accessibilityTap');
    await advanceTime(0);

    expect(speaker.calls).toEqual([]);
  });

  test('says nothing for a finger that lifts after it closed', async () => {
    const pressSystemBack = installSystemBack();
    const { speaker } = await renderPreloadedApp();
    await pressTestIds(['home-basic_needs']);
    await fireTouch(queryMounted('phrase-bn_water'), 'down');

    await pressSystemBack();
    await fireTouch(queryMounted('phrase-bn_water'), 'up');

    expect(speaker.calls).toEqual([]);
  });

  test('takes keyboard focus only while it is in view', async () => {
    await renderPreloadedApp();
    expect(queryMounted('pain-1')).toHaveProp('focusable', false);

    await pressTestId('home-pain');

    expect(queryMounted('pain-1')).toHaveProp('focusable', true);
  });

  test('opens on its first page again', async () => {
    await renderPreloadedApp();
    await pressTestIds(['home-basic_needs', 'page-next', 'toolbar-back']);

    await pressTestId('home-basic_needs');

    expect(screen.getByTestId('phrase-bn_water')).toBeOnTheScreen();
  });

  test('forgets the selected pain level', async () => {
    await renderPreloadedApp();
    await pressTestIds(['home-pain', 'pain-8', 'display-close']);

    await pressTestIds(['toolbar-back', 'home-pain']);

    expect(screen.getByTestId('pain-8')).not.toBeSelected();
  });

  test('suggests the words of a phrase that was spoken while it was hidden', async () => {
    const customPhrases = ['زقاق', 'زمرد', 'زنبق', 'زورق'].map(
      (textAr, index) => createCustomPhrase(`id${index}`, { textAr }),
    );
    await renderPreloadedApp({ document: { customPhrases } });
    await pressTestIds(['home-mine']);
    await pressButtons(['زقاق', 'زقاق', 'زقاق']);

    await pressTestIds(['toolbar-back', 'home-spell']);

    expect(screen.getByTestId('suggestion-0')).toHaveTextContent('زقاق');
  });

  test('is unmounted behind a carer screen', async () => {
    await renderPreloadedApp();

    await openSettings();
    await runIdleCallbacks();

    expect(queryMounted('pain-1')).toBeNull();
  });
});

test('the next page is mounted before its button is tapped', async () => {
  await renderSection('basic_needs');

  expect(queryMounted('phrase-bn_food')).not.toBeNull();
});

test('Back from Help returns to the page that was showing', async () => {
  await renderSection('basic_needs');
  await turnPage();

  await pressTestIds(['toolbar-help', 'toolbar-back']);

  expect(screen.getByTestId('phrase-bn_food')).toBeOnTheScreen();
});

test('one Back leaves the urgent phrases after two calls for help', async () => {
  await renderApp();

  await pressTestIds(['toolbar-help', 'toolbar-help', 'toolbar-back']);

  expect(screen.getByTestId('home-pain')).toBeOnTheScreen();
});

test('one Back leaves the board after a setting removed the open letter group', async () => {
  await renderSection('spell', { settings: { oneHanded: true } });
  await pressTestIds(['group-ا']);
  await openSettings();
  await pressTestIds(['setting-oneHanded', 'header-back']);

  await pressTestId('toolbar-back');

  expect(screen.getByTestId('home-pain')).toBeOnTheScreen();
});

test('the selected pain level is forgotten when Settings opens', async () => {
  await renderSection('pain');
  await pressTestIds(['pain-8', 'display-close']);

  await openSettings();
  await pressTestId('header-back');

  expect(screen.getByTestId('pain-8')).not.toBeSelected();
});

test('a hidden board forgets the words of a cleared log', async () => {
  const log = createRows(3, id =>
    createLogEntry(id, { source: 'spell', text: 'زقاق', phraseKey: null }),
  );
  await renderSection('spell', { document: { log } });
  await pressTestIds(['toolbar-help']);
  expect(queryMounted('suggestion-0')).toHaveTextContent('زقاق');

  await openSettings();
  await pressTestIds(['settings-log', 'log-clear', 'dialog-confirm']);

  expect(queryMounted('suggestion-0')).toHaveTextContent('أريد');
});

describe('screen-reader focus', () => {
  test('moves to the title of the section that opens', async () => {
    const { screenReader } = await renderPreloadedApp();

    await pressTestId('home-basic_needs');

    expect(screenReader.focusedView.props.children).toBe('احتياجاتي');
  });

  test('stays still during the help call', async () => {
    const { screenReader } = await renderApp({ settings: { oneHanded: true } });
    screenReader.focusedView = null;

    await pressTestId('toolbar-help');

    expect(screenReader.focusedView).toBeNull();
  });
});
