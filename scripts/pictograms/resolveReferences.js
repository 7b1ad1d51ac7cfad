const fs = require('node:fs');
const path = require('node:path');
const { icons: emojiSet } = require('@iconify-json/fluent-emoji-flat');
const fontkit = require('fontkit');

const PARTS_DIRECTORY = path.join(__dirname, 'parts');
const REFERENCE_PATTERN = /href="#((emoji|glyph|part)-([^"]+))"/g;
// Emoji use a 32-unit grid and drawings a 96-unit grid.
const EMOJI_SCALE = 3;
const GLYPH_FONT_SIZE = 100;

const font = fontkit.openSync(
  path.join(__dirname, '../../src/assets/fonts/IBMPlexSansArabic-Bold.ttf'),
);

function loadEmoji(name) {
  const emoji = emojiSet.icons[name];
  if (!emoji) {
    throw new Error(`Fluent Emoji has no icon named "${name}".`);
  }
  return `<g transform="scale(${EMOJI_SCALE})">${emoji.body}</g>`;
}

/** Returns the glyph's outline with its bounding box centred on the origin. */
function loadGlyph(hexCodePoint) {
  const glyph = font.glyphForCodePoint(parseInt(hexCodePoint, 16));
  const { minX, maxX, minY, maxY } = glyph.bbox;
  const scale = GLYPH_FONT_SIZE / font.unitsPerEm;
  const outline = glyph.path
    .translate(-(minX + maxX) / 2, -(minY + maxY) / 2)
    .scale(scale, -scale);
  return `<path d="${outline.toSVG()}"/>`;
}

/** Omits the part's root element, whose viewport would clip and rescale it. */
function loadPart(name) {
  return fs
    .readFileSync(path.join(PARTS_DIRECTORY, `${name}.svg`), 'utf8')
    .replace(/<\/?svg[^>]*>/g, '');
}

const LOADERS = { emoji: loadEmoji, glyph: loadGlyph, part: loadPart };

function collectDefinitions(markup, definitions) {
  for (const [, id, type, name] of markup.matchAll(REFERENCE_PATTERN)) {
    if (!definitions.has(id)) {
      const content = LOADERS[type](name);
      definitions.set(id, `<g id="${id}">${content}</g>`);
      collectDefinitions(content, definitions);
    }
  }
  return definitions;
}

/** Adds a definition for each #emoji-, #glyph- and #part- reference in `svg`. */
function resolveReferences(svg) {
  const definitions = [...collectDefinitions(svg, new Map()).values()];
  return svg.replace('</svg>', `<defs>${definitions.join('')}</defs></svg>`);
}

module.exports = { resolveReferences };
