import fs from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { openSync } from 'fontkit';
import { resolveProjectPath, runNode } from '../../../scripts/phone/project';

const REPEATED_ELEMENTS = [
  'uses-permission',
  'exclude',
  'color',
  'string',
  'style',
  'item',
];

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: name => REPEATED_ELEMENTS.includes(name),
});

export function readText(filePath) {
  return fs.readFileSync(resolveProjectPath(filePath), 'utf8');
}

export function readXml(filePath) {
  return xmlParser.parse(readText(filePath));
}

export function readAppManifest(sourceSet) {
  return readXml(`android/app/src/${sourceSet}/AndroidManifest.xml`).manifest;
}

export function readAndroidResource(resourcePath) {
  return readXml(`android/app/src/main/res/${resourcePath}.xml`);
}

export function findNamedValue(elements, name) {
  return elements.find(element => element.name === name)?.['#text'];
}

// plist is an ES module that Jest does not transform, so Node parses the file.
export async function readPlist(filePath) {
  const expression = `require('plist').parse(${JSON.stringify(readText(filePath))})`;
  return JSON.parse(
    await runNode(['--print', `JSON.stringify(${expression})`]),
  );
}

export function readInfoPlist() {
  return readPlist('ios/Nabra/Info.plist');
}

export function readPostScriptName(fontPath) {
  return openSync(resolveProjectPath(fontPath)).postscriptName;
}
