import styled from 'styled-components/native';

export const Column = styled.View`
  gap: ${({ $gap = 0 }) => $gap}px;
`;

export const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${({ $gap = 0 }) => $gap}px;
`;

export const Fill = styled.View`
  flex: 1;
`;
