import { countLines, getLineHeight, measureWidestWord } from '../textMetrics';
import { computeGridLayout, preferSinglePage } from './gridLayout';

// A tile shape is { width, height, fontSize, isRow, minPictureSize, lineCount }.
// The picture is above the label, or beside it with `isRow`. `lineCount` lines
// are reserved for the label, so that the pictures of one grid align.

export const TILE_PADDING = 4;
export const ROW_TILE_PADDING = 12;
const MIN_PICTURE_SIZE = 52;
const MAX_PICTURE_SIZE = 160;
const MAX_ROW_PICTURE_SIZE = 112;
const MAX_PICTURE_WIDTH_RATIO = 0.75;
const PICTURE_FILL_RATIO = 0.94;
const ROW_PICTURE_RATIO = 0.2;
const PREFERRED_ASPECT_RATIO = 0.8;
const MAX_PREFERRED_HEIGHT = 168;
const MAX_HEIGHT_RATIO = 2;

function getRowPictureSize(width) {
  return Math.min(Math.floor(width * ROW_PICTURE_RATIO), MAX_ROW_PICTURE_SIZE);
}

function countLabelLines(label, { width, fontSize, isRow }) {
  const labelWidth = isRow
    ? width - getRowPictureSize(width) - 3 * ROW_TILE_PADDING
    : width - 2 * TILE_PADDING;
  return countLines(label, fontSize, labelWidth);
}

/** The least height at which every one of `labels` shows whole. */
export function getMinTileHeight(labels, shape) {
  const labelHeight =
    countMaxLines(labels, shape) * getLineHeight(shape.fontSize);
  const contentHeight = shape.isRow
    ? Math.max(labelHeight, shape.minPictureSize)
    : labelHeight + shape.minPictureSize;
  return contentHeight + 2 * TILE_PADDING;
}

function countMaxLines(labels, shape) {
  return Math.max(1, ...labels.map(label => countLabelLines(label, shape)));
}

/** Divides one tile between its picture and its label. */
export function computeTileFace(label, shape) {
  const lineHeight = getLineHeight(shape.fontSize);
  const innerHeight = shape.height - 2 * TILE_PADDING;
  const requiredLineCount = countLabelLines(label, shape);
  const maxLabelHeight = innerHeight - (shape.isRow ? 0 : shape.minPictureSize);
  const maxLineCount = Math.max(1, Math.floor(maxLabelHeight / lineHeight));
  const lineCount = Math.min(
    Math.max(requiredLineCount, shape.lineCount),
    maxLineCount,
  );
  const availableSize = shape.isRow
    ? Math.min(getRowPictureSize(shape.width), innerHeight - 2 * TILE_PADDING)
    : Math.min(
        shape.width * MAX_PICTURE_WIDTH_RATIO,
        (innerHeight - lineCount * lineHeight) * PICTURE_FILL_RATIO,
      );

  return {
    lineCount,
    labelHeight: lineCount * lineHeight,
    pictureSize: Math.floor(Math.min(availableSize, MAX_PICTURE_SIZE)),
    isTruncated: requiredLineCount > maxLineCount,
  };
}

/** A grid of `itemCount` tiles in the frame's content area, where all `labels` show whole. */
export function computeTileGrid({ frame, labels, itemCount, maxColumnCount }) {
  const { content, minTileSize, tileFontSize: fontSize } = frame;
  const minWidth = measureWidestWord(labels, fontSize) + 2 * TILE_PADDING;

  function computeGrid(minHeight, maxItemHeight) {
    return computeGridLayout({
      ...content,
      itemCount,
      maxColumnCount: frame.isOneHanded ? 1 : maxColumnCount,
      maxItemHeight,
      minItemSize: {
        width: Math.max(minTileSize, minWidth),
        height: Math.max(minTileSize, minHeight),
      },
    });
  }

  const { itemWidth: width, columnCount } = computeGrid(minTileSize);
  const isRow =
    columnCount === 1 || getRowPictureSize(width) === MAX_ROW_PICTURE_SIZE;
  const shape = { width, fontSize, isRow, minPictureSize: MIN_PICTURE_SIZE };
  const compactHeight = getMinTileHeight(labels, shape);
  const preferredHeight = Math.max(
    compactHeight,
    isRow
      ? getRowPictureSize(width) + 4 * TILE_PADDING
      : Math.min(width * PREFERRED_ASPECT_RATIO, MAX_PREFERRED_HEIGHT),
  );
  const maxHeight = Math.max(
    preferredHeight,
    Math.min(preferredHeight * MAX_HEIGHT_RATIO, width * 1.3),
  );
  const grid = preferSinglePage([
    computeGrid(compactHeight, maxHeight),
    computeGrid(preferredHeight, maxHeight),
  ]);

  return {
    ...grid,
    shape: {
      ...shape,
      height: grid.itemHeight,
      lineCount: countMaxLines(labels, shape),
    },
  };
}

/** Frees the reserved lines that none of `labels` needs, which enlarges the pictures. */
export function fitShapeToLabels(shape, labels) {
  return {
    ...shape,
    lineCount: Math.min(shape.lineCount, countMaxLines(labels, shape)),
  };
}
