import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { radii } from '../../theme/theme';

const Container = styled.View`
  padding: 2px 10px;
  border-radius: ${radii.badge}px;
  background-color: ${({ theme }) => theme.colors.primaryContainer};
`;

export function Tag({ text }) {
  return (
    <Container>
      <AppText isBold variant="caption" color="primary" align="center">
        {text}
      </AppText>
    </Container>
  );
}
