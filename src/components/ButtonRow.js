import styled from 'styled-components/native';
import { Button } from './Button';

/** Its buttons share one line, and stack when their labels do not fit. */
export const ButtonRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 8px;
`;

export const RowButton = styled(Button)`
  flex-grow: 1;
  min-width: 48%;
`;
