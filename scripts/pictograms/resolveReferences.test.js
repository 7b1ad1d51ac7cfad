const { execFileSync } = require('node:child_process');
const { createSvgDocument } = require('./svgDocument');

const RESOLVE_SCRIPT =
  "require('./resolveReferences').resolveReferences(process.argv[1])";

// Uses a child process because Jest cannot require fontkit, an ES module.
function resolveIds(...ids) {
  const content = ids.map(id => `<use href="#${id}"/>`).join('');
  return execFileSync(
    process.execPath,
    ['--print', RESOLVE_SCRIPT, createSvgDocument(content)],
    { cwd: __dirname, encoding: 'utf8', stdio: 'pipe' },
  );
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
