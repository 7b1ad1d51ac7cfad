import { divideLength } from './gridLayout';
import { GAP, NARROW_GAP } from './sizes';
import {
  enlargePictures,
  fitShapeToLabel,
  fitsLabels,
  getMinTileHeight,
} from './tileFace';

export const HOME_COLUMN_COUNT = 3;
export const HOME_HEADING_HEIGHT = 28;
const MOST_USED_ROW_COUNT = 2;
const MENU_ROW_COUNT = 3;
const TILE_ROW_COUNT = MOST_USED_ROW_COUNT + MENU_ROW_COUNT;
// Under one fifth, because a Most Used label may take two lines.
const MENU_ROW_SHARE = 0.185;
const WIDE_ROW_SHARE = 0.1;

function fitHomeLayout({ frame, menuLabels, phraseLabels }, gap) {
  const { content, minTileSize, tileFontSize, fontScale } = frame;
  const baseShape = {
    width: divideLength(content.width, HOME_COLUMN_COUNT, gap),
    isRow: content.width > content.height,
    lineCount: 1,
  };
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

  const wideHeight = Math.max(minTileSize, content.height * WIDE_ROW_SHARE);
  const rowsHeight =
    content.height - HOME_HEADING_HEIGHT - wideHeight - TILE_ROW_COUNT * gap;
  // No height depends on the phrases in Most Used, or the menu tiles would move.
  const spareHeight =
    rowsHeight -
    MOST_USED_ROW_COUNT * getMinTileHeight(phraseLabels, mostUsedShape);
  menuShape.height = Math.max(
    Math.floor(
      Math.min(rowsHeight * MENU_ROW_SHARE, spareHeight / MENU_ROW_COUNT),
    ),
    minTileSize,
    getMinTileHeight(menuLabels, menuShape),
  );
  mostUsedShape.height =
    (rowsHeight - MENU_ROW_COUNT * menuShape.height) / MOST_USED_ROW_COUNT;

  const isFitting =
    mostUsedShape.height >= minTileSize && fitsLabels(menuLabels, menuShape);
  if (!isFitting) {
    return null;
  }
  const wideShape = {
    ...menuShape,
    width: content.width,
    height: wideHeight,
    isRow: true,
  };
  return {
    gap,
    mostUsedShape: enlargePictures(mostUsedShape, phraseLabels),
    menuShape: enlargePictures(menuShape, menuLabels),
    wideShape: enlargePictures(wideShape, menuLabels),
  };
}

/**
 * Home on one page: two rows kept for Most Used, three rows of menu tiles and one
 * wide tile. The rows leave room for any of `phraseLabels` where they can.
 * Returns null, so that Home pages, if `mostUsedLabels` do not fit even in a
 * smaller font.
 */
export function computeSinglePageHomeLayout({ mostUsedLabels, ...options }) {
  const layout = fitHomeLayout(options, GAP);
  if (layout && fitsLabels(options.phraseLabels, layout.mostUsedShape)) {
    return layout;
  }
  const compactLayout = fitHomeLayout(options, NARROW_GAP);
  const isFitting =
    compactLayout !== null &&
    mostUsedLabels.every(label =>
      fitShapeToLabel(compactLayout.mostUsedShape, label),
    );
  return isFitting ? compactLayout : null;
}
