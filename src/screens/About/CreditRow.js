import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Fill, Row } from '../../components/Flex';
import { Tag } from './Tag';

const Container = styled.View`
  gap: 2px;
  padding: 12px 16px;
`;

export function CreditRow({ purpose, source, detail, licence }) {
  return (
    <Container accessible testID={`credit-${source}`}>
      <Row $gap={8}>
        <Fill>
          <AppText variant="title">{purpose}</AppText>
        </Fill>
        <Tag text={licence} />
      </Row>
      <AppText>{source}</AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {detail}
      </AppText>
    </Container>
  );
}
