import { divideLength } from './gridLayout';
import { GAP, NARROW_GAP } from './sizes';
import { getMinTileHeight, TILE_PADDING } from './tileLayout';
import { measureWidestWord } from '../textMetrics';

export const HOME_COLUMN_COUNT = 3;
export const HOME_HEADING_HEIGHT = 28;
const MOST_USED_ROW_COUNT = 2;
const MENU_ROW_COUNT = 3;
const TILE_ROW_COUNT = MOST_USED_ROW_COUNT + MENU_ROW_COUNT;
// Under one fifth, because a Most Used label may take two lines.
const MENU_ROW_SHARE = 0.185;

function fitsWidth(labels, { width, fontSize }) {
  return measureWidestWord(labels, fontSize) <= width - 2 * TILE_PADDING;
}

function fitHomeLayout({ frame, menuLabels, phraseLabels }, gap) {
  const { content, minTileSize, tileFontSize, fontScale } = frame;
  const width = divideLength(content.width, HOME_COLUMN_COUNT, gap);
  const baseShape = { width, isRow: false, lineCount: 1 };
  const menuShape = {
    ...baseShape,
    fontSize: tileFontSize,
    minPictureSize: 32,
  };
  const mostUsedShape = {
    ...baseShape,
    fontSize: 14 * fontScale,
    minPictureSize: 24,
  };

  const wideHeight = Math.max(minTileSize, Math.floor(content.height / 10));
  const rowsHeight =
    content.height - HOME_HEADING_HEIGHT - wideHeight - TILE_ROW_COUNT * gap;
  const menuHeight = Math.max(
    rowsHeight * MENU_ROW_SHARE,
    minTileSize,
    getMinTileHeight(menuLabels, menuShape),
  );
  const mostUsedHeight =
    (rowsHeight - MENU_ROW_COUNT * menuHeight) / MOST_USED_ROW_COUNT;

  const isFitting =
    mostUsedHeight >=
      Math.max(minTileSize, getMinTileHeight(phraseLabels, mostUsedShape)) &&
    fitsWidth(menuLabels, menuShape) &&
    fitsWidth(phraseLabels, mostUsedShape);
  if (!isFitting) {
    return null;
  }
  return {
    gap,
    mostUsedShape: { ...mostUsedShape, height: mostUsedHeight },
    menuShape: { ...menuShape, height: menuHeight },
    wideShape: {
      ...menuShape,
      width: content.width,
      height: wideHeight,
      isRow: true,
    },
  };
}

/**
 * Home on one page: two rows kept for Most Used, where any of `phraseLabels`
 * fits, then three rows of menu tiles and one wide tile. Returns null where
 * Home must page instead.
 */
export function computeSinglePageHomeLayout(options) {
  return fitHomeLayout(options, GAP) ?? fitHomeLayout(options, NARROW_GAP);
}
