import { measureWidestWord } from '../textMetrics';
import { computeGridLayout, preferSinglePage } from './gridLayout';
import { countLabelLines, getMinTileHeight, TILE_PADDING } from './tileFace';

const MIN_PICTURE_SIZE = 52;
const MIN_ROW_TILE_WIDTH = 560;
// A tile's least picture and preferred height, as fractions of its width.
const STACKED_PROPORTIONS = { picture: 0.28, height: 0.8 };
const ROW_PROPORTIONS = { picture: 0.14, height: 0.25 };
const MAX_PREFERRED_HEIGHT = 168;
// A page with few tiles stretches them no further than this.
const MAX_HEIGHT_STRETCH = 2;
const MAX_ASPECT_RATIO = 1.3;

/**
 * A grid of `itemCount` tiles in the frame's content area, where all `labels`
 * show whole. Tiles are compact only if that avoids paging.
 */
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
  const isRow = columnCount === 1 || width >= MIN_ROW_TILE_WIDTH;
  const proportions = isRow ? ROW_PROPORTIONS : STACKED_PROPORTIONS;
  const minPictureSize = Math.max(
    MIN_PICTURE_SIZE,
    Math.floor(width * proportions.picture),
  );
  const shape = { width, fontSize, isRow, minPictureSize };

  const compactHeight = getMinTileHeight(labels, shape);
  const preferredHeight = Math.max(
    compactHeight,
    Math.min(width * proportions.height, MAX_PREFERRED_HEIGHT),
  );
  const maxHeight = Math.max(
    preferredHeight,
    Math.min(preferredHeight * MAX_HEIGHT_STRETCH, width * MAX_ASPECT_RATIO),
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
      lineCount: countLabelLines(labels, shape),
    },
  };
}
