const { requireInNode } = require('../../test/support/requireInNode');
const { createSvgDocument } = require('./svgDocument');

const { resolveReferences } = requireInNode(
  require.resolve('./resolveReferences'),
);

function resolveIds(...ids) {
  const content = ids.map(id => `<use href="#${id}"/>`).join('');
  return resolveReferences(createSvgDocument(content));
}

test('defines the parts that a part references', () => {
  expect(resolveIds('part-head')).toContain('<g id="part-hair">');
});

test('defines a repeated reference once', () => {
  const svg = resolveIds('part-drop', 'part-drop');

  expect(svg.match(/id="part-drop"/g)).toHaveLength(1);
});

test('converts a glyph to an outline', () => {
  expect(resolveIds('glyph-628')).toContain('<g id="glyph-628"><path d="M');
});

test('names an unknown emoji in its error', () => {
  expect(() => resolveIds('emoji-no-such-icon')).toThrow('"no-such-icon"');
});
