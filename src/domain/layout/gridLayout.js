import { BUTTON_SIZE, GAP } from './sizes';

function countFittingItems(length, itemLength, gap) {
  return Math.max(1, Math.floor((length + gap) / (itemLength + gap)));
}

export function divideLength(length, itemCount, gap) {
  return (length - gap * (itemCount - 1)) / itemCount;
}

function fitGrid({
  width,
  height,
  itemCount,
  minItemSize,
  maxColumnCount,
  maxItemHeight = Infinity,
  gap,
}) {
  const columnCount = Math.min(
    maxColumnCount,
    countFittingItems(width, minItemSize.width, gap),
  );
  const rowCount = Math.ceil(itemCount / columnCount);
  const pageCount = Math.ceil(
    rowCount / countFittingItems(height, minItemSize.height, gap),
  );
  const rowsPerPage = Math.ceil(rowCount / pageCount);
  return {
    columnCount,
    rowsPerPage,
    pageCount,
    itemWidth: divideLength(width, columnCount, gap),
    itemHeight: Math.min(maxItemHeight, divideLength(height, rowsPerPage, gap)),
  };
}

/**
 * The one layout rule for tiles, bars and keys. If the items need more than one
 * page, it leaves room for the page buttons: below the items, or beside them
 * with `hasSidePager`.
 */
export function computeGridLayout({
  gap = GAP,
  hasSidePager = false,
  ...options
}) {
  const { width, height } = options;
  let grid = fitGrid({ ...options, gap });
  if (grid.pageCount > 1) {
    const remainingArea = hasSidePager
      ? { width: width - BUTTON_SIZE - gap }
      : { height: height - BUTTON_SIZE - gap };
    grid = fitGrid({ ...options, ...remainingArea, gap });
  }
  return { ...grid, width, height, gap, hasSidePager };
}

/** The first of `grids` that needs no paging, or else the last. */
export function preferSinglePage(grids) {
  return grids.find(grid => grid.pageCount === 1) ?? grids.at(-1);
}

/** A change of settings or phrases can remove the page that was showing. */
export function clampPageIndex(grid, pageIndex) {
  return Math.min(pageIndex, grid.pageCount - 1);
}

export function getPageItems(items, grid, pageIndex) {
  const pageSize = grid.columnCount * grid.rowsPerPage;
  const startIndex = clampPageIndex(grid, pageIndex) * pageSize;
  return items.slice(startIndex, startIndex + pageSize);
}
