import { LETTER_GROUPS, LETTERS } from '../alphabet';
import { PAIN_MESSAGES } from '../phraseCatalog';
import {
  computeGridLayout,
  divideLength,
  preferSinglePage,
} from './gridLayout';
import { BUTTON_SIZE, NARROW_GAP } from './sizes';

const ALPHABET_COLUMN_COUNTS = [6, 9];
const FIXED_ROW_SHARE = 0.1;

/** One page of bars or keys if `minKeySize` allows it; otherwise pages at `minTileSize`. */
function computeKeyGrid(frame, options) {
  return preferSinglePage(
    [frame.minKeySize, frame.minTileSize].map(size =>
      computeGridLayout({
        ...frame.content,
        gap: NARROW_GAP,
        minItemSize: { width: size, height: size },
        ...options,
      }),
    ),
  );
}

export function computePainGrid(frame) {
  return computeKeyGrid(frame, {
    itemCount: PAIN_MESSAGES.length,
    maxColumnCount: 1,
  });
}

function getShortSide(grid) {
  return Math.min(grid.itemWidth, grid.itemHeight);
}

/** The whole alphabet on one page with the largest keys, or null if it does not fit. */
function computeAlphabetGrid(frame, height) {
  const grids = ALPHABET_COLUMN_COUNTS.map(maxColumnCount =>
    computeKeyGrid(frame, {
      height,
      itemCount: LETTERS.length,
      maxColumnCount,
    }),
  )
    .filter(grid => grid.pageCount === 1)
    .sort((first, second) => getShortSide(second) - getShortSide(first));
  return grids[0] ?? null;
}

function computeListGrid(frame, height, itemCount) {
  const columnCounts = frame.isOneHanded ? [1] : [2, 3];
  return preferSinglePage(
    columnCounts.map(maxColumnCount =>
      computeKeyGrid(frame, {
        height,
        itemCount,
        maxColumnCount,
        hasSidePager: true,
      }),
    ),
  );
}

function getActionKeyWidth({ content }, hasSaveKey) {
  return divideLength(content.width, hasSaveKey ? 5 : 4, NARROW_GAP);
}

/** The strip is out of reach in one-handed mode, so its Save key moves down. */
function getSaveKeyPosition(frame) {
  if (!frame.isOneHanded) {
    return 'strip';
  }
  const keyWidth = getActionKeyWidth(frame, true);
  return keyWidth >= Math.min(frame.minKeySize, BUTTON_SIZE)
    ? 'actions'
    : 'groups';
}

/** Where `alphabetGrid` is null a letter takes two taps: `groupGrid`, then `letterGrid`. */
export function computeSpellingLayout(frame) {
  // The suggestions and the action keys, and the strip unless it is in the reading area.
  const fixedRowCount = frame.isOneHanded ? 2 : 3;
  const rowHeight = Math.max(
    BUTTON_SIZE,
    Math.floor(frame.content.height * FIXED_ROW_SHARE),
  );
  const height =
    frame.content.height - fixedRowCount * (rowHeight + NARROW_GAP);
  const saveKeyPosition = getSaveKeyPosition(frame);
  const groupKeyCount =
    LETTER_GROUPS.length + (saveKeyPosition === 'groups' ? 1 : 0);

  return {
    rowHeight,
    saveKeyPosition,
    actionKeyWidth: getActionKeyWidth(frame, saveKeyPosition === 'actions'),
    alphabetGrid: frame.isOneHanded ? null : computeAlphabetGrid(frame, height),
    groupGrid: computeListGrid(frame, height, groupKeyCount),
    letterGrid: computeListGrid(frame, height, LETTER_GROUPS[0].length),
  };
}
