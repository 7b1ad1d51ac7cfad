import {
  computePainChartGeometry,
  DOT_DIAMETER,
  MARKER_RADIUS,
  RING_RADIUS,
} from '../../domain/painChartGeometry';
import { strings } from '../../i18n/strings';
import { getPainColors } from '../../theme/palettes';

const WIDTH = 320;
const PLOT_HEIGHT = 134;
const LABEL_LINE_HEIGHT = 13;
const HEIGHT = PLOT_HEIGHT + 2 * LABEL_LINE_HEIGHT + 2;

function renderLevelLabel({ x, y, level }) {
  return `<text x="${x}" y="${y}" dy="0.35em">${level}</text>`;
}

function renderTimeLabel(timeLabel, range) {
  const formatLabel = language =>
    strings.usageLog.formatTimeLabel(timeLabel, range, language);
  return `<g transform="translate(${timeLabel.x} ${PLOT_HEIGHT})">
    <text y="${LABEL_LINE_HEIGHT}">${formatLabel('ar')}</text>
    <text y="${2 * LABEL_LINE_HEIGHT}" direction="ltr">${formatLabel('en')}</text>
  </g>`;
}

function renderDots({ level, path }) {
  return `<path d="${path}" stroke="${getPainColors(level).fill}" stroke-width="${DOT_DIAMETER}"/>`;
}

function renderMarker({ x, y, level }) {
  const { fill, text } = getPainColors(level);
  return `<g class="marker" transform="translate(${x} ${y})">
    <circle r="${MARKER_RADIUS}" fill="${fill}"/>
    <text dy="0.35em" fill="${text}">${level}</text>
  </g>`;
}

export function renderPainChart({ readings, range, now }) {
  const geometry = computePainChartGeometry({
    readings,
    range,
    now,
    width: WIDTH,
    height: PLOT_HEIGHT,
  });
  return `<svg width="${WIDTH}" height="${HEIGHT}">
    <path class="grid" d="${geometry.gridPath}"/>
    ${geometry.levelLabels.map(renderLevelLabel).join('')}
    ${geometry.timeLabels.map(label => renderTimeLabel(label, range)).join('')}
    <path class="line" d="${geometry.linePath}"/>
    ${geometry.dotPaths.map(renderDots).join('')}
    ${geometry.markers.map(renderMarker).join('')}
    <circle class="ring" cx="${geometry.latestPoint.x}" cy="${geometry.latestPoint.y}" r="${RING_RADIUS}"/>
  </svg>`;
}
