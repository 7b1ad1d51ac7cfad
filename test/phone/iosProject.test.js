import fs from 'node:fs';
import path from 'node:path';
import { XMLValidator } from 'fast-xml-parser';
import sharp from 'sharp';
import { expo as appConfig } from '../../app.json';
import { listFiles, resolveProjectPath } from '../../scripts/phone/project';
import { darkPalette } from '../../src/theme/palettes';
import { readInfoPlist, readText } from './support/nativeFiles';
import {
  getReleaseBuildSetting,
  listBuildPhaseFiles,
} from './support/xcodeProject';

const ASSET_CATALOG = 'ios/Nabra/Images.xcassets';
const appDelegateSource = readText('ios/Nabra/AppDelegate.swift');
let infoPlist;

function isMissing(filePath) {
  return !fs.existsSync(resolveProjectPath(filePath));
}

beforeAll(() => {
  infoPlist = readInfoPlist();
});

test('every XML file is well formed', () => {
  const malformedPaths = ['ios/Nabra', 'ios/Nabra.xcodeproj/xcshareddata']
    .flatMap(listFiles)
    .filter(filePath =>
      /\.(plist|xcprivacy|entitlements|storyboard|xcscheme)$/.test(filePath),
    )
    .filter(filePath => XMLValidator.validate(readText(filePath)) !== true);

  expect(malformedPaths).toEqual([]);
});

test('every source and resource of the Xcode target exists', () => {
  const filePaths = ['Sources', 'Resources'].flatMap(listBuildPhaseFiles);
  // `pod install` adds this generated file to the target.
  const committedPaths = filePaths.filter(
    filePath => !filePath.endsWith('ExpoModulesProvider.swift'),
  );

  expect(committedPaths.filter(isMissing)).toEqual([]);
});

test('every image of the asset catalog exists', () => {
  const imagePaths = listFiles(ASSET_CATALOG)
    .filter(filePath => filePath.endsWith('Contents.json'))
    .flatMap(filePath => {
      const { images = [] } = JSON.parse(readText(filePath));
      return images.map(image =>
        path.join(path.dirname(filePath), image.filename),
      );
    });

  expect(imagePaths.filter(isMissing)).toEqual([]);
});

test('the app icon is an opaque 1024 px square, as the App Store requires', async () => {
  const iconPath = resolveProjectPath(
    ASSET_CATALOG,
    'AppIcon.appiconset/AppIcon.png',
  );

  expect(await sharp(iconPath).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

test('the home screen shows the Arabic name', () => {
  expect(infoPlist.CFBundleDisplayName).toBe('نبرة');
});

test('the product name needs no escaping in the URL of a clip', () => {
  expect(getReleaseBuildSetting('PRODUCT_NAME')).toMatch(/^\w+$/);
});

test('the version matches the one that About shows', () => {
  expect(getReleaseBuildSetting('MARKETING_VERSION')).toBe(appConfig.version);
});

test('the launch screen has the background of the default theme', () => {
  const { colors } = JSON.parse(
    readText(`${ASSET_CATALOG}/LaunchBackground.colorset/Contents.json`),
  );
  const { red, green, blue } = colors[0].color.components;

  expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(
    darkPalette.background,
  );
});

test('right-to-left layout is forced before React Native loads', () => {
  expect(appDelegateSource).toMatch(
    /forceRTL\(true\).*ExpoReactNativeFactory\(/s,
  );
});

test('the scene manifest names the scene delegate that Expo defines', () => {
  const [{ UISceneDelegateClassName }] =
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const sourcePath = listFiles('node_modules/expo/ios').find(
    filePath => path.basename(filePath) === 'ExpoAppSceneDelegate.swift',
  );

  expect(readText(sourcePath)).toContain(`@objc(${UISceneDelegateClassName})`);
});

test('the app delegate leaves starting React Native to the scene delegate', () => {
  expect(appDelegateSource).toContain(
    'ExpoAppDelegate, ExpoReactNativeFactoryProvider',
  );
  expect(appDelegateSource).not.toContain('startReactNative');
});

test('the target links AVFoundation, which the react-native-sound pod omits', () => {
  expect(listBuildPhaseFiles('Frameworks')).toContain(
    'System/Library/Frameworks/AVFoundation.framework',
  );
});
