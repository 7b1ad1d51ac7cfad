import path from 'node:path';
import xcode from 'xcode';
import { resolveProjectPath } from '../../../scripts/phone/project';

const { objects } = xcode
  .project(resolveProjectPath('ios/Nabra.xcodeproj/project.pbxproj'))
  .parseSync().hash.project;

function removeQuotes(value) {
  return String(value).replaceAll('"', '');
}

function listObjects(type) {
  // The parser stores each object's comment beside it, as a string.
  return Object.values(objects[type]).filter(object => object.isa === type);
}

function getFilePath(fileId) {
  const group = listObjects('PBXGroup').find(({ children }) =>
    children.some(child => child.value === fileId),
  );
  const file = objects.PBXFileReference[fileId];
  const directory =
    file.sourceTree === 'SDKROOT' ? '' : `ios/${group.path ?? ''}`;
  return path.posix.join(directory, removeQuotes(file.path));
}

/** Returns paths relative to the repository, or to the SDK for its frameworks. */
export function listBuildPhaseFiles(phaseName) {
  const [phase] = listObjects(`PBX${phaseName}BuildPhase`);
  return phase.files.map(({ value }) =>
    getFilePath(objects.PBXBuildFile[value].fileRef),
  );
}

export function getReleaseBuildSetting(settingName) {
  const { buildSettings } = listObjects('XCBuildConfiguration').find(
    configuration =>
      configuration.name === 'Release' &&
      settingName in configuration.buildSettings,
  );
  return removeQuotes(buildSettings[settingName]);
}
