import path from 'node:path';
import { XMLValidator } from 'fast-xml-parser';
import { expo as appConfig } from '../../app.json';
import { listFiles } from '../../scripts/phone/project';
import { darkPalette } from '../../src/theme/palettes';
import {
  findNamedValue,
  readAndroidResource,
  readAppManifest,
  readText,
  readXml,
} from './support/nativeFiles';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/nabra/aid';
const XML_PATHS = listFiles('android/app/src').filter(filePath =>
  filePath.endsWith('.xml'),
);
const buildScript = readText('android/app/build.gradle');

/** Returns the "@type/name" identifiers that one file under res/ defines. */
function listResourceIds(filePath) {
  const [directoryType] = path.basename(path.dirname(filePath)).split('-');
  if (directoryType !== 'values') {
    return [`@${directoryType}/${path.parse(filePath).name}`];
  }
  return Object.entries(readXml(filePath).resources)
    .filter(([, elements]) => Array.isArray(elements))
    .flatMap(([type, elements]) =>
      elements.map(({ name }) => `@${type}/${name}`),
    );
}

function getStyleValue(styleId, itemName) {
  const style = readAndroidResource('values/styles').resources.style.find(
    ({ name }) => `@style/${name}` === styleId,
  );
  return findNamedValue(style.item, itemName);
}

test('every XML file is well formed', () => {
  const malformedPaths = XML_PATHS.filter(
    filePath => XMLValidator.validate(readText(filePath)) !== true,
  );

  expect(malformedPaths).toEqual([]);
});

test('every resource reference resolves', () => {
  const definedIds = listFiles('android/app/src/main/res').flatMap(
    listResourceIds,
  );
  // Resources named abc_* come from AppCompat.
  const referencedIds = XML_PATHS.flatMap(
    filePath => readText(filePath).match(/@[a-z]+\/(?!abc_)[\w.]+/g) ?? [],
  );

  expect(definedIds).toEqual(expect.arrayContaining(referencedIds));
});

test('the launcher shows the Arabic name', () => {
  const { resources } = readAndroidResource('values/strings');

  expect(findNamedValue(resources.string, 'app_name')).toBe('نبرة');
});

test('the version matches the one that About shows', () => {
  expect(buildScript).toContain(`versionName "${appConfig.version}"`);
});

test('the window has the background of the default theme', () => {
  const colorName = getStyleValue(
    '@style/AppTheme',
    'android:windowBackground',
  ).replace('@color/', '');
  const { resources } = readAndroidResource('values/colors');

  expect(findNamedValue(resources.color, colorName)).toBe(
    darkPalette.background,
  );
});

test('right-to-left layout is forced before React Native loads', () => {
  expect(readAppManifest('main').application['android:supportsRtl']).toBe(
    'true',
  );
  expect(readText(`${KOTLIN_DIRECTORY}/MainApplication.kt`)).toMatch(
    /forceRTL\(this, true\).*loadReactNative\(this\)/s,
  );
});

test('the fragment factory is installed before fragments are restored', () => {
  expect(readText(`${KOTLIN_DIRECTORY}/MainActivity.kt`)).toMatch(
    /fragmentFactory = RNScreensFragmentFactory\(\).*super\.onCreate/s,
  );
});

test('changing the system font, display size or language keeps the Activity', () => {
  const { activity } = readAppManifest('main').application;

  expect(activity['android:configChanges'].split('|')).toEqual(
    expect.arrayContaining([
      'fontScale',
      'fontWeightAdjustment',
      'density',
      'locale',
      'layoutDirection',
    ]),
  );
});

test('text views break lines by glyph advances, as React Native measures them', () => {
  const textViewStyleId = getStyleValue(
    '@style/AppTheme',
    'android:textViewStyle',
  );

  expect(getStyleValue(textViewStyleId, 'android:useBoundsForWidth')).toBe(
    false,
  );
});

test('a release build is never signed with the debug key', () => {
  const [, releaseBuildType] = buildScript.match(
    /buildTypes \{.*?release \{(.*?)\}/s,
  );

  expect(releaseBuildType).toContain("signingConfigs.findByName('release')");
  expect(releaseBuildType).not.toContain('signingConfigs.debug');
});
