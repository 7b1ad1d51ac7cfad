import { computeGridLayout } from './gridLayout';

const options = {
  width: 208,
  height: 316,
  minItemSize: { width: 100, height: 100 },
  maxColumnCount: 2,
};

test('uses the whole area when the items fit on one page', () => {
  expect(computeGridLayout({ ...options, itemCount: 6 })).toMatchObject({
    pageCount: 1,
    itemWidth: 100,
    itemHeight: 100,
  });
});

test('leaves room below for the page buttons when they do not', () => {
  expect(computeGridLayout({ ...options, itemCount: 7 })).toMatchObject({
    pageCount: 2,
    rowsPerPage: 2,
    itemHeight: 118,
  });
});

test('leaves room beside the items for a side pager', () => {
  expect(
    computeGridLayout({ ...options, itemCount: 7, hasSidePager: true }),
  ).toMatchObject({ rowsPerPage: 3, itemWidth: 136 });
});

test('drops a column rather than go under the minimum width', () => {
  expect(
    computeGridLayout({ ...options, width: 207, itemCount: 2 }).columnCount,
  ).toBe(1);
});

test('shows one row in an area too short for it', () => {
  expect(
    computeGridLayout({ ...options, height: 150, itemCount: 4 }).rowsPerPage,
  ).toBe(1);
});
