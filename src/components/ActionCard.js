import styled from 'styled-components/native';

import { Card } from './Card';
import { ListRow } from './ListRow';

const Body = styled.View`
  gap: 12px;
  padding: 4px 16px 16px;
`;

/** A card with a heading row, and controls below it. */
export function ActionCard({ children, ...headingProps }) {
  return (
    <Card>
      <ListRow {...headingProps} />
      <Body>{children}</Body>
    </Card>
  );
}
