import path from 'node:path';
import { listFiles } from '../../scripts/phone/project';
import { fonts } from '../../src/theme/theme';
import {
  readInfoPlist,
  readPostScriptName,
  readText,
} from './support/nativeFiles';
import { listBuildPhaseFiles } from './support/xcodeProject';

describe.each(Object.values(fonts))('fontFamily %s', fontFamily => {
  const fileName = `${fontFamily}.ttf`;

  test('is the name of a file that Gradle copies to the Android assets', () => {
    const [, fontDirectory] = readText('android/app/build.gradle').match(
      /"copyFonts".*?from new File\(projectRoot, "(.+?)"\)/s,
    );

    expect(
      listFiles(fontDirectory).map(filePath => path.basename(filePath)),
    ).toContain(fileName);
  });

  test('is the PostScript name of a resource of the Xcode target', () => {
    const fontPath = listBuildPhaseFiles('Resources').find(filePath =>
      filePath.endsWith(fileName),
    );

    expect(readPostScriptName(fontPath)).toBe(fontFamily);
  });

  test('is registered in Info.plist', () => {
    const { UIAppFonts } = readInfoPlist();

    expect(UIAppFonts).toContain(fileName);
  });
});
