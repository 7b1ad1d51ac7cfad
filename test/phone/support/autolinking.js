import { runNode } from '../../../scripts/phone/project';

/** Runs the autolinking command that Gradle and CocoaPods run. */
export async function runAutolinking(command, platform) {
  const stdout = await runNode([
    require.resolve('expo/bin/autolinking'),
    command,
    ...['--platform', platform],
    '--json',
  ]);
  return JSON.parse(stdout);
}

/** Resolves `{ name, sourceDirectories }` per library; only Android has directories. */
export async function listLinkedLibraries(platform) {
  const [{ modules }, { dependencies }] = await Promise.all([
    runAutolinking('resolve', platform === 'ios' ? 'apple' : platform),
    runAutolinking('react-native-config', platform),
  ]);

  return [
    ...modules.map(({ packageName, projects = [] }) => ({
      name: packageName,
      sourceDirectories: projects.map(project => project.sourceDir),
    })),
    ...Object.values(dependencies).map(({ name, platforms }) => ({
      name,
      sourceDirectories: platforms.android ? [platforms.android.sourceDir] : [],
    })),
  ];
}
