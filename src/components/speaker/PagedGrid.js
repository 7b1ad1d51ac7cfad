import styled from 'styled-components/native';
import { clampPageIndex, getPageItems } from '../../domain/layout/gridLayout';
import { GridRows } from './GridRows';
import { Pager } from './Pager';

const Area = styled.View`
  flex-direction: ${({ $hasSidePager }) => ($hasSidePager ? 'row' : 'column')};
  justify-content: space-between;
`;

/**
 * One page of `items` in a grid from computeGridLayout. Pages turn by button
 * only: a scroll view would cancel a drifting tap.
 */
export function PagedGrid({
  grid,
  items,
  pageIndex,
  onPageChange,
  describeHiddenItems,
  renderItem,
}) {
  return (
    <Area
      $hasSidePager={grid.hasSidePager}
      style={{ width: grid.width, height: grid.height }}
    >
      <GridRows
        items={getPageItems(items, grid, pageIndex)}
        columnCount={grid.columnCount}
        gap={grid.gap}
        renderItem={renderItem}
      />
      {grid.pageCount > 1 && (
        <Pager
          grid={grid}
          pageIndex={clampPageIndex(grid, pageIndex)}
          onPageChange={onPageChange}
          describeHiddenItems={describeHiddenItems}
        />
      )}
    </Area>
  );
}
