// The figure is 202 units tall and symmetric about x = 0, so each shape below
// describes only the half at x >= 0.
const SKIN_COLOR = '#E8B48C';
const SKIN_SHADOW_COLOR = '#C98C62';
const HAIR_COLOR = '#74492F';
const SHIRT_COLOR = '#7FB2E8';
const SLEEVE_COLOR = '#6AA1DD';
const SHORTS_COLOR = '#7587A1';
const PAIN_COLOR = '#F0352F';
const PAIN_OUTLINE_COLOR = '#A3161B';

const HEAD_TRANSFORM = 'translate(-24 0) scale(.5)';

// In painting order. Each shape inherits its fill and stroke.
const SEGMENTS = {
  foot: {
    fill: SKIN_COLOR,
    stroke: SKIN_SHADOW_COLOR,
    shape:
      '<path d="M6.5 178H14.5V186Q15 191 21 194L29 197Q32 201 27 201.5H19Q14 200 11 201.5H8Q3.5 201 5 195Q7 190 6.5 178ZM24.5 198L27 201M21.5 198.5L24 201.3M18.5 199L21 201.3" stroke-width=".6"/>',
  },
  leg: {
    fill: SKIN_COLOR,
    shape:
      '<path d="M2.5 120H19.5Q19 138 17 149Q20 160 17.5 170L14.6 186H6.4Q6 178 4 168Q2.5 158 4.5 150Q3 138 2.5 120Z" stroke="none"/>',
  },
  shorts: {
    fill: SHORTS_COLOR,
    shape:
      '<path d="M-.2 94H16.5Q20.5 106 20.5 118L20 135H2.5L1.5 116H-.2Z" stroke="none"/>',
  },
  hand: {
    fill: SKIN_COLOR,
    stroke: SKIN_SHADOW_COLOR,
    shape:
      '<use href="#part-hand-shape" transform="translate(34.5 97) rotate(167) scale(.66)"/>',
  },
  neck: {
    fill: SKIN_SHADOW_COLOR,
    shape: '<path d="M-.2 28H5.5V37L9 40L-.2 47Z" stroke="none"/>',
  },
  arm: {
    fill: SKIN_COLOR,
    shape:
      '<path d="M26 52L32 72Q36.5 80 38.3 97L31 99.5Q24 85 23 76L17 58Z" stroke="none"/>',
  },
  sleeve: {
    fill: SLEEVE_COLOR,
    shape:
      '<path d="M17 42Q25 43 27.5 52L30.5 62L19 67L16 58Z" stroke="none"/>',
  },
  torso: {
    fill: SHIRT_COLOR,
    shape:
      '<path d="M-.2 44.5Q5 44.5 7.5 39L19 42.5Q20 54 17.5 64Q15.5 80 17.5 98H-.2Z" stroke="none"/>',
  },
};

const FRONT_DETAILS = `<g transform="${HEAD_TRANSFORM}"><use href="#part-head"/><use href="#part-expression-worried"/></g>`;

const BACK_DETAILS = `
  <g transform="${HEAD_TRANSFORM}" fill="${HAIR_COLOR}">
    <use href="#part-face" fill="${SKIN_SHADOW_COLOR}"/>
    <use href="#part-hair"/>
    <path d="M25 16H70L71 38Q70 52 62 59Q48 63 34 59Q26 52 25 38Z"/>
  </g>
  <path d="M0 48V92M6 52Q6 61 13 62M-6 52Q-6 61 -13 62" stroke="#000" stroke-width="1.2" opacity=".2"/>`;

function mirrorShape(shape) {
  return `<g transform="scale(-1 1)">${shape}</g>`;
}

function drawSegment({ fill, stroke = 'none', shape }, isMarked) {
  return isMarked
    ? `<g fill="${PAIN_COLOR}" stroke="${PAIN_OUTLINE_COLOR}">${shape}</g>`
    : `<g fill="${fill}" stroke="${stroke}">${shape}</g>`;
}

function drawHalf(markedSegments) {
  return Object.entries(SEGMENTS)
    .map(([name, segment]) =>
      drawSegment(segment, markedSegments.includes(name)),
    )
    .join('');
}

/** `leftSegments` and `rightSegments` are red, on the viewer's left and right. */
function drawFigure({ isBackView, leftSegments = [], rightSegments = [] }) {
  return [
    mirrorShape(drawHalf(leftSegments)),
    drawHalf(rightSegments),
    isBackView ? BACK_DETAILS : FRONT_DETAILS,
  ].join('');
}

module.exports = {
  HEAD_TRANSFORM,
  PAIN_COLOR,
  PAIN_OUTLINE_COLOR,
  SKIN_COLOR,
  drawFigure,
  mirrorShape,
};
