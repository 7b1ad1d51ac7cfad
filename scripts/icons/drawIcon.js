const BACKGROUND_COLOR = '#131922';
const MARK_COLOR = '#00E592';

// Coordinates are on Android's 108 dp adaptive icon canvas. A launcher shows
// the central 72 dp, and every mask keeps the central circle of 66 dp.
const CANVAS_VIEW_BOX = '0 0 108 108';
const VISIBLE_VIEW_BOX = '18 18 72 72';
const BAR_WIDTH = 5.5;

// A sound wave. Read from the right, its first two bars carry the dots of the
// first two letters of the app's name: one above (ن) and one below (ب).
const BARS = [
  { x: 72, height: 8 },
  { x: 63, height: 20 },
  { x: 54, height: 38 },
  { x: 45, height: 24 },
  { x: 36, height: 8 },
];
const DOTS = [
  { x: 72, y: 41.5 },
  { x: 63, y: 72.5 },
];

function drawMark() {
  const bars = BARS.map(
    ({ x, height }) => `M${x} ${54 - height / 2}v${height}`,
  );
  const dots = DOTS.map(
    ({ x, y }) => `<circle cx="${x}" cy="${y}" r="3.1" fill="${MARK_COLOR}"/>`,
  );
  return `<path d="${bars.join('')}" stroke="${MARK_COLOR}"
    stroke-width="${BAR_WIDTH}" stroke-linecap="round"/>${dots.join('')}`;
}

function createSvg(viewBox, content) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024"
    viewBox="${viewBox}">${content}</svg>`;
}

/** The mark on a transparent canvas, for the adaptive icon and launch screens. */
function drawForeground() {
  return createSvg(CANVAS_VIEW_BOX, drawMark());
}

/** The mark on its background. cornerRadius is in canvas units. */
function drawIcon({ cornerRadius }) {
  const background = `<rect x="18" y="18" width="72" height="72"
    rx="${cornerRadius}" fill="${BACKGROUND_COLOR}"/>`;
  return createSvg(VISIBLE_VIEW_BOX, background + drawMark());
}

module.exports = { drawForeground, drawIcon };
