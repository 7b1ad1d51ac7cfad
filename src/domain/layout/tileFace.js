import { countLines, getLineHeight, measureWidestWord } from '../textMetrics';

// A tile shape is { width, height, fontSize, isRow, minPictureSize, lineCount }.
// The picture is above the label, or beside it with `isRow`. `lineCount` lines
// are reserved for the label, so that the pictures of one page align.

export const TILE_PADDING = 4;
export const ROW_TILE_PADDING = 12;
const MAX_PICTURE_SIZE = 160;
const MAX_PICTURE_WIDTH_RATIO = 0.75;
const MAX_ROW_PICTURE_WIDTH_RATIO = 0.32;
const PICTURE_FILL_RATIO = 0.94;
const PICTURE_SIZE_STEP = 4;
const LABEL_FONT_RATIOS = [1, 0.95, 0.9, 0.85, 0.8];

function getLabelWidth({ width, isRow, minPictureSize }) {
  return isRow
    ? width - minPictureSize - 3 * ROW_TILE_PADDING
    : width - 2 * TILE_PADDING;
}

function getMaxLineCount({ height, fontSize, isRow, minPictureSize }) {
  const labelHeight = height - 2 * TILE_PADDING - (isRow ? 0 : minPictureSize);
  return Math.max(1, Math.floor(labelHeight / getLineHeight(fontSize)));
}

/** The lines that the longest of `labels` needs. */
export function countLabelLines(labels, shape) {
  return Math.max(
    1,
    ...labels.map(label =>
      countLines(label, shape.fontSize, getLabelWidth(shape)),
    ),
  );
}

/** The least height at which every one of `labels` shows whole. */
export function getMinTileHeight(labels, shape) {
  const labelHeight =
    countLabelLines(labels, shape) * getLineHeight(shape.fontSize);
  const contentHeight = shape.isRow
    ? Math.max(labelHeight, shape.minPictureSize)
    : labelHeight + shape.minPictureSize;
  return contentHeight + 2 * TILE_PADDING;
}

export function fitsLabels(labels, shape) {
  return (
    getMinTileHeight(labels, shape) <= shape.height &&
    measureWidestWord(labels, shape.fontSize) <= getLabelWidth(shape)
  );
}

/** `shape` with its font up to a fifth smaller, so that `label` shows whole. Null if it cannot. */
export function fitShapeToLabel(shape, label) {
  const shapes = LABEL_FONT_RATIOS.map(ratio => ({
    ...shape,
    fontSize: shape.fontSize * ratio,
  }));
  return shapes.find(candidate => fitsLabels([label], candidate)) ?? null;
}

function enlargeRowPicture(shape, labels) {
  const maxSize = Math.min(
    shape.height - 4 * TILE_PADDING,
    shape.width * MAX_ROW_PICTURE_WIDTH_RATIO,
    MAX_PICTURE_SIZE,
  );
  for (
    let size = Math.floor(maxSize);
    size > shape.minPictureSize;
    size -= PICTURE_SIZE_STEP
  ) {
    const enlargedShape = { ...shape, minPictureSize: size };
    if (fitsLabels(labels, enlargedShape)) {
      return enlargedShape;
    }
  }
  return shape;
}

/** Gives the pictures the room that none of `labels` needs. */
export function enlargePictures(shape, labels) {
  return shape.isRow
    ? enlargeRowPicture(shape, labels)
    : {
        ...shape,
        lineCount: Math.min(shape.lineCount, countLabelLines(labels, shape)),
      };
}

/** Divides one tile between its picture and its label. */
export function computeTileFace(label, shape) {
  const requiredLineCount = countLabelLines([label], shape);
  const maxLineCount = getMaxLineCount(shape);
  const lineCount = Math.min(
    Math.max(requiredLineCount, shape.lineCount),
    maxLineCount,
  );
  const labelHeight = lineCount * getLineHeight(shape.fontSize);
  const stackedPictureSize = Math.min(
    (shape.height - 2 * TILE_PADDING - labelHeight) * PICTURE_FILL_RATIO,
    shape.width * MAX_PICTURE_WIDTH_RATIO,
    MAX_PICTURE_SIZE,
  );

  return {
    lineCount,
    labelHeight,
    pictureSize: shape.isRow
      ? shape.minPictureSize
      : Math.floor(stackedPictureSize),
    isTruncated: requiredLineCount > maxLineCount,
  };
}
