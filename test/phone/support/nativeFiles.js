import fs from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { resolveProjectPath } from '../../../scripts/phone/project';
import { requireInNode } from '../../support/requireInNode';

const fontkit = requireInNode('fontkit');
const plist = requireInNode('plist');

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

export function readPlist(filePath) {
  return plist.parse(readText(filePath));
}

export function readInfoPlist() {
  return readPlist('ios/Nabra/Info.plist');
}

export function readPostScriptName(fontPath) {
  return fontkit.openSync(resolveProjectPath(fontPath)).postscriptName;
}
