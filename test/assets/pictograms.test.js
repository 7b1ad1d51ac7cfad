import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { listPictogramSources } from '../../scripts/pictograms/pictogramSources';
import extraPictograms from '../../src/data/extraPictograms.json';
import {
  BUNDLED_PHRASES,
  PHRASE_CATEGORIES,
} from '../../src/domain/phraseCatalog';

const PNG_DIRECTORY = path.join(__dirname, '../../src/assets/pictograms');
const MAX_TOTAL_BYTES = 1300000;
const SECTION_IDS = [
  ...PHRASE_CATEGORIES,
  'mine',
  'pain',
  'spell',
  'yesno',
  'conversation',
  'urgent',
];

const referencedIcons = [
  ...BUNDLED_PHRASES.map(phrase => phrase.picture.icon),
  ...extraPictograms.map(pictogram => pictogram.icon),
  ...SECTION_IDS.map(sectionId => `category_${sectionId}`),
  'custom_default',
];

const renderedIcons = fs
  .readdirSync(PNG_DIRECTORY)
  .filter(fileName => fileName.endsWith('.png'))
  .map(fileName => path.basename(fileName, '.png'))
  .sort();

function readPng(icon) {
  return fs.readFileSync(path.join(PNG_DIRECTORY, `${icon}.png`));
}

test('every phrase, Home tile and extra pictogram has a file', () => {
  const missingIcons = referencedIcons.filter(
    icon => !renderedIcons.includes(icon),
  );

  expect(missingIcons).toEqual([]);
});

test('no file is unused', () => {
  const unusedIcons = renderedIcons.filter(
    icon => !referencedIcons.includes(icon),
  );

  expect(unusedIcons).toEqual([]);
});

test('no two tiles show an identical picture', () => {
  const contents = referencedIcons.map(icon => readPng(icon).toString('hex'));

  const duplicateIcons = referencedIcons.filter(
    (_, index) => contents.indexOf(contents[index]) !== index,
  );

  expect(duplicateIcons).toEqual([]);
});

test('every source has a file and every file has a source', () => {
  const sourceIcons = listPictogramSources().map(source => source.icon);

  expect(sourceIcons.sort()).toEqual(renderedIcons);
});

test('the generated module maps every icon to the file of the same name', () => {
  const moduleText = fs.readFileSync(`${PNG_DIRECTORY}.js`, 'utf8');

  const entries = moduleText.matchAll(
    /(\w+): require\('\.\/pictograms\/\1\.png'\)/g,
  );

  expect(Array.from(entries, ([, icon]) => icon)).toEqual(renderedIcons);
});

test('every file is a transparent 384 px square', async () => {
  for (const icon of renderedIcons) {
    const { width, height, hasAlpha } = await sharp(readPng(icon)).metadata();

    expect({ icon, width, height, hasAlpha }).toEqual({
      icon,
      width: 384,
      height: 384,
      hasAlpha: true,
    });
  }
});

test('all files together are under 1.3 MB', () => {
  const totalBytes = Buffer.concat(renderedIcons.map(readPng)).length;

  expect(totalBytes).toBeLessThan(MAX_TOTAL_BYTES);
});
