import { Column, Row } from '../Flex';

/** `children` is an array of cells. The rows are explicit, because flex-wrap drops a column when fractional widths round up. */
export function GridRows({ columnCount, gap, children }) {
  const rows = Array.from(
    { length: Math.ceil(children.length / columnCount) },
    (_, rowIndex) =>
      children.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

  return (
    <Column $gap={gap}>
      {rows.map((cells, rowIndex) => (
        <Row key={rowIndex} $gap={gap}>
          {cells}
        </Row>
      ))}
    </Column>
  );
}
