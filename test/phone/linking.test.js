import fs from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import {
  PLATFORMS,
  listFiles,
  resolveProjectPath,
  runNode,
} from '../../scripts/phone/project';
import { listLinkedLibraries, runAutolinking } from './support/autolinking';
import { readText } from './support/nativeFiles';

const NATIVE_DEPENDENCIES = Object.keys(dependencies).filter(name =>
  PLATFORMS.some(platform =>
    fs.existsSync(resolveProjectPath('node_modules', name, platform)),
  ),
);

describe.each(PLATFORMS)('%s', platform => {
  test('autolinks every dependency that has native code', async () => {
    const libraries = await listLinkedLibraries(platform);

    expect(NATIVE_DEPENDENCIES).toContain('react-native-sound');
    expect(libraries.map(library => library.name)).toEqual(
      expect.arrayContaining(NATIVE_DEPENDENCIES),
    );
  });

  test('has one installed version of each native library', async () => {
    const { duplicates } = await runAutolinking('verify', platform);

    expect(duplicates).toEqual([]);
  });

  test('generates New Architecture bindings for every React Native library', async () => {
    const outputDirectory = resolveProjectPath('build/codegen', platform);
    fs.rmSync(outputDirectory, { recursive: true, force: true });
    // Expo modules bind through expo-modules-core and have no codegen spec.
    const expectedHeaders = NATIVE_DEPENDENCIES.filter(
      name => !name.startsWith('expo'),
    )
      .map(name => JSON.parse(readText(`node_modules/${name}/package.json`)))
      .map(({ codegenConfig }) =>
        codegenConfig.type === 'components'
          ? path.join(codegenConfig.name, 'Props.h')
          : `${codegenConfig.name}JSI.h`,
      );

    await runNode([
      require.resolve('react-native/scripts/generate-codegen-artifacts.js'),
      ...['--path', resolveProjectPath()],
      ...['--targetPlatform', platform],
      ...['--outputPath', outputDirectory],
      '--forceOutputPath',
    ]);

    const generatedPaths = listFiles(outputDirectory);
    const missingHeaders = expectedHeaders.filter(
      header => !generatedPaths.some(filePath => filePath.endsWith(header)),
    );
    expect(missingHeaders).toEqual([]);
  });
});
