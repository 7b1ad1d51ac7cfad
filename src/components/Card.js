import styled from 'styled-components/native';
import { radii } from '../theme/theme';

export const Card = styled.View`
  overflow: hidden;
  ${({ $isPadded }) => $isPadded && 'padding: 16px;'}
  border: 1px solid ${({ theme }) => theme.colors.outline};
  border-radius: ${radii.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

export const Divider = styled.View`
  height: 1px;
  margin: 0 16px;
  background-color: ${({ theme }) => theme.colors.outline};
`;
