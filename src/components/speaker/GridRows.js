import { Column, Row } from '../Flex';

// Explicit rows, because flex-wrap drops a column when fractional widths round up.
export function GridRows({ items, columnCount, gap, renderItem }) {
  const rows = Array.from(
    { length: Math.ceil(items.length / columnCount) },
    (_, rowIndex) =>
      items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

  return (
    <Column $gap={gap}>
      {rows.map((rowItems, rowIndex) => (
        <Row key={rowIndex} $gap={gap}>
          {rowItems.map(renderItem)}
        </Row>
      ))}
    </Column>
  );
}
