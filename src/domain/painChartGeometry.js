import { MAX_PAIN_LEVEL, MIN_PAIN_LEVEL } from './limits';
import { PAIN_RANGE_DURATIONS_MS, summarizePainReadings } from './painReadings';

export const MARKER_RADIUS = 11;
export const RING_RADIUS = 13;
export const DOT_DIAMETER = 6;
export const TIME_LABEL_WIDTH = 40;

const AXIS_LEVELS = [1, 4, 7, 10];
const LEVEL_LABEL_WIDTH = 20;
const VERTICAL_INSET = RING_RADIUS + 1;
const MIN_TIME_LABEL_DISTANCE = 32;

// Above this count a connecting line and a number on each reading are noise.
const MAX_SPARSE_READING_COUNT = 30;

// A week has a grid line at each midnight and the weekday's name at noon.
const TIME_AXES = {
  day: { stepHours: 6, labelHour: 0 },
  week: { stepHours: 24, labelHour: 12 },
};

/** Counts in clock hours, so the times stay round across a DST change. */
function listClockTimes({ startTime, now, anchorHour, stepHours }) {
  const getTime = hour => new Date(now).setHours(hour, 0, 0, 0);
  const times = [];
  for (
    let hour = anchorHour + 24;
    getTime(hour) >= startTime;
    hour -= stepHours
  ) {
    times.push(getTime(hour));
  }
  return times.filter(time => time <= now);
}

function isOverlapping(pointA, pointB) {
  return (
    Math.hypot(pointA.x - pointB.x, pointA.y - pointB.y) < 2 * MARKER_RADIUS
  );
}

/** The latest point is always numbered, then the highest, then any that fit. */
function selectMarkers(points, isSparse) {
  const { latest, highest } = summarizePainReadings(points);
  const otherPoints = isSparse ? [...points].reverse() : [];
  const markers = [];
  for (const point of [latest, highest, ...otherPoints]) {
    if (!markers.some(marker => isOverlapping(marker, point))) {
      markers.push(point);
    }
  }
  return markers;
}

/**
 * One path per level keeps the node count constant however many readings there
 * are. Each dot is a very short stroke, to be drawn with a round cap.
 */
function createDotPaths(points) {
  const levels = [...new Set(points.map(point => point.level))];
  return levels.map(level => ({
    level,
    path: points
      .filter(point => point.level === level)
      .map(({ x, y }) => `M${x} ${y}h0.1`)
      .join(''),
  }));
}

/**
 * Lays out non-empty `readings` in a `width` by `height` SVG viewport. Time
 * runs right to left, as Arabic reads; x counts from the physical left edge.
 * The time labels belong under the viewport.
 */
export function computePainChartGeometry({
  readings,
  range,
  now,
  width,
  height,
}) {
  const durationMs = PAIN_RANGE_DURATIONS_MS[range];
  const { stepHours, labelHour } = TIME_AXES[range];
  const timeSpan = { startTime: now - durationMs, now, stepHours };

  const gridWidth = width - LEVEL_LABEL_WIDTH;
  const nowX = TIME_LABEL_WIDTH / 2;
  const plotWidth = gridWidth - MARKER_RADIUS - nowX;
  const levelHeight =
    (height - 2 * VERTICAL_INSET) / (MAX_PAIN_LEVEL - MIN_PAIN_LEVEL);
  const getX = time =>
    Math.round(nowX + (plotWidth * (now - time)) / durationMs);
  const getY = level =>
    Math.round(VERTICAL_INSET + (MAX_PAIN_LEVEL - level) * levelHeight);

  const points = readings.map(({ time, level }) => ({
    x: getX(time),
    y: getY(level),
    level,
  }));
  const isSparse = points.length <= MAX_SPARSE_READING_COUNT;
  const markers = selectMarkers(points, isSparse);

  return {
    gridPath: [
      ...AXIS_LEVELS.map(level => `M0 ${getY(level)}H${gridWidth}`),
      ...listClockTimes({ ...timeSpan, anchorHour: 0 }).map(
        time => `M${getX(time)} ${VERTICAL_INSET}V${height}`,
      ),
    ].join(''),
    levelLabels: AXIS_LEVELS.map(level => ({
      x: width - LEVEL_LABEL_WIDTH / 2,
      y: getY(level),
      level,
    })),
    timeLabels: [
      { x: nowX, time: now, isNow: true },
      ...listClockTimes({ ...timeSpan, anchorHour: labelHour })
        .map(time => ({ x: getX(time), time, isNow: false }))
        .filter(({ x }) => x - nowX >= MIN_TIME_LABEL_DISTANCE),
    ],
    linePath: isSparse
      ? `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`
      : '',
    dotPaths: createDotPaths(points.filter(point => !markers.includes(point))),
    markers,
    latestPoint: points[points.length - 1],
  };
}
