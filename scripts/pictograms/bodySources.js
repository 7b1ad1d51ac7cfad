const {
  HEAD_TRANSFORM,
  PAIN_COLOR,
  PAIN_OUTLINE_COLOR,
  SKIN_COLOR,
  drawFigure,
  mirrorShape,
} = require('./bodyFigure');
const { createSvgDocument } = require('./svgDocument');

const CARD_SIZE = 90;
const CARD_GEOMETRY = `x="3" y="3" width="${CARD_SIZE}" height="${CARD_SIZE}" rx="16"`;
const ARM_SEGMENTS = ['arm', 'sleeve'];
const SIDE_SEGMENTS = [
  ...ARM_SEGMENTS,
  'torso',
  'hand',
  'shorts',
  'leg',
  'foot',
];

const GLOW_GRADIENT = `
  <radialGradient id="glow">
    <stop offset=".55" stop-color="${PAIN_COLOR}"/>
    <stop offset="1" stop-color="${PAIN_COLOR}" stop-opacity="0"/>
  </radialGradient>`;
const RIGHT_ARROW = `
  <path d="M45 56H66" stroke="${PAIN_OUTLINE_COLOR}" stroke-width="11"/>
  <use href="#part-arrowhead" transform="translate(66 56) scale(1.8)" fill="${PAIN_OUTLINE_COLOR}"/>`;
const RAISED_HAND = `
  <path d="M18 90L16 70" stroke="${SKIN_COLOR}" stroke-width="12"/>
  <use href="#part-hand-shape" transform="translate(16 70) rotate(6) scale(1.1)" fill="${PAIN_COLOR}" stroke="${PAIN_OUTLINE_COLOR}"/>`;

function drawPair(shape) {
  return shape + mirrorShape(shape);
}

function drawGlow(x, y, radiusX, radiusY = radiusX) {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="url(#glow)"/>`;
}

function drawBolts(x, y, scale) {
  return drawPair(
    `<use href="#part-bolt" transform="translate(${x} ${y}) rotate(25) scale(${scale})"/>`,
  );
}

function drawOnHead(partName) {
  return `<use href="#part-${partName}" transform="${HEAD_TRANSFORM}"/>`;
}

function drawSpine(top, bottom, width) {
  return `<path d="M0 ${top}V${bottom}" stroke="#FFF" stroke-width="${width}" stroke-linecap="butt" stroke-dasharray="${width * 0.8} ${width * 0.4}"/>`;
}

// `crop` is the visible square in figure units; `overlay` covers the figure.
const BODY_PARTS = {
  head: {
    crop: { top: -7, size: 54 },
    overlay: drawGlow(0, 10, 12, 7.5) + drawBolts(18, 4, 0.45),
  },
  chest: {
    crop: { top: -2, size: 84 },
    overlay: drawGlow(0, 59, 19, 15) + drawBolts(30, 32, 0.6),
  },
  abdomen: {
    crop: { top: -2, size: 112 },
    overlay: drawGlow(0, 85, 18) + drawBolts(44, 66, 0.7),
  },
  back: {
    crop: { top: -2, size: 112 },
    isBackView: true,
    overlay:
      drawGlow(0, 72, 17, 30) + drawSpine(54, 91, 4.5) + drawBolts(41, 48, 0.8),
  },
  right_side: {
    crop: { centerX: 22, top: -5, size: 140 },
    isBackView: true,
    rightSegments: SIDE_SEGMENTS,
    overlay: RIGHT_ARROW,
  },
  left_side: {
    crop: { centerX: -22, top: -5, size: 140 },
    isBackView: true,
    leftSegments: SIDE_SEGMENTS,
    overlay: mirrorShape(RIGHT_ARROW),
  },
  shoulder: {
    crop: { top: -3, size: 80 },
    overlay: drawPair(drawGlow(19, 49, 11)) + drawBolts(29, 30, 0.55),
  },
  arm: {
    crop: { top: -2, size: 122 },
    leftSegments: ARM_SEGMENTS,
    rightSegments: ARM_SEGMENTS,
    overlay: drawBolts(45, 56, 0.85),
  },
  hand: {
    crop: { top: -1, size: 82 },
    overlay: drawPair(RAISED_HAND) + drawBolts(30, 28, 0.55),
  },
  leg: {
    crop: { top: 78, size: 130 },
    overlay: drawPair(drawGlow(11, 150, 10.5, 44)) + drawBolts(38, 150, 1),
  },
  knee: {
    crop: { top: 94, size: 112 },
    overlay: drawPair(drawGlow(11, 149, 11, 13)) + drawBolts(35, 140, 0.9),
  },
  foot: {
    crop: { top: 138, size: 72 },
    leftSegments: ['foot'],
    rightSegments: ['foot'],
    overlay: drawPair(drawGlow(10.5, 188, 6.5, 10)) + drawBolts(26, 181, 0.55),
  },
  throat: {
    crop: { top: -1, size: 54 },
    overlay: drawGlow(0, 39, 7.5) + drawBolts(18, 32, 0.4),
  },
  eye: {
    crop: { top: -3, size: 44 },
    overlay: drawPair(drawOnHead('sore-eye')) + drawBolts(17, 10, 0.28),
  },
  ear: {
    crop: { top: -4, size: 48 },
    overlay: drawPair(drawOnHead('sore-ear')) + drawBolts(18, 7, 0.33),
  },
  teeth: {
    crop: { centerX: 7, top: -1, size: 46 },
    overlay: drawGlow(6, 28, 5.5) + drawOnHead('sore-tooth'),
  },
  hip: {
    crop: { top: 52, size: 100 },
    overlay: drawPair(drawGlow(16, 104, 11, 14)),
  },
  neck: {
    crop: { top: -2, size: 64 },
    isBackView: true,
    overlay:
      drawGlow(0, 37, 11, 10) +
      drawSpine(32, 43, 2.5) +
      drawBolts(21, 30, 0.45),
  },
};

function drawBodyPart({ crop, overlay, ...figureOptions }) {
  const { centerX = 0, top, size } = crop;
  const transform = `translate(48 3) scale(${CARD_SIZE / size}) translate(${-centerX} ${-top})`;
  return `
    ${GLOW_GRADIENT}
    <clipPath id="card"><rect ${CARD_GEOMETRY}/></clipPath>
    <rect ${CARD_GEOMETRY} fill="#DCE9F7"/>
    <g clip-path="url(#card)">
      <g transform="${transform}">${drawFigure(figureOptions)}${overlay}</g>
    </g>`;
}

function listBodySources() {
  return Object.entries(BODY_PARTS).map(([name, bodyPart]) => ({
    icon: `body_${name}`,
    svg: createSvgDocument(drawBodyPart(bodyPart)),
  }));
}

module.exports = { listBodySources };
