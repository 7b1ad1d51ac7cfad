import { memo, useDeferredValue } from 'react';
import styled from 'styled-components/native';
import { useLayer } from '../../context/LayerContext';
import { usePageIndex } from '../../context/useRoutes';
import { clampPageIndex, getPageItems } from '../../domain/layout/gridLayout';
import { Fill } from '../Flex';
import { GridRows } from './GridRows';
import { Layer } from './Layer';
import { Pager } from './Pager';

const Area = styled.View`
  flex-direction: ${({ $hasSidePager }) => ($hasSidePager ? 'row' : 'column')};
`;

const Page = memo(function PageView({ grid, items, pageIndex, renderCells }) {
  return (
    <GridRows columnCount={grid.columnCount} gap={grid.gap}>
      {renderCells(getPageItems(items, grid, pageIndex))}
    </GridRows>
  );
});

/** The page in view, the first page, and a render later the pages one tap away. */
function useMountedPageIndexes(grid, pageIndex) {
  const { isActive } = useLayer();
  const deferredPageIndex = useDeferredValue(pageIndex);
  const isAdjacent = index => Math.abs(index - deferredPageIndex) <= 1;
  return [...Array(grid.pageCount).keys()].filter(
    index =>
      index === pageIndex || index === 0 || (isActive && isAdjacent(index)),
  );
}

/**
 * The current page of the route `routeId`, in a grid from computeGridLayout.
 * `renderCells(pageItems)` returns one element for each item. Pages turn by
 * button only: a scroll view would cancel a drifting tap.
 */
export function PagedGrid({
  routeId,
  grid,
  items,
  describeHiddenItems,
  renderCells,
}) {
  const pageIndex = clampPageIndex(grid, usePageIndex(routeId));
  const mountedPageIndexes = useMountedPageIndexes(grid, pageIndex);

  return (
    <Area
      $hasSidePager={grid.hasSidePager}
      style={{ width: grid.width, height: grid.height }}
    >
      <Fill>
        {mountedPageIndexes.map(index => (
          <Layer key={index} isVisible={index === pageIndex}>
            <Page
              grid={grid}
              items={items}
              pageIndex={index}
              renderCells={renderCells}
            />
          </Layer>
        ))}
      </Fill>
      {grid.pageCount > 1 && (
        <Pager
          routeId={routeId}
          grid={grid}
          pageIndex={pageIndex}
          describeHiddenItems={describeHiddenItems}
        />
      )}
    </Area>
  );
}
