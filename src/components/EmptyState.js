import styled from 'styled-components/native';
import { AppText } from './AppText';
import { EnglishLine } from './EnglishLine';
import { IconBadge } from './IconBadge';

const Container = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: 24px 16px;
`;

const Texts = styled.View`
  width: 100%;
  max-width: 400px;
  gap: 4px;
`;

/** `children` is an optional action below the hint. */
export function EmptyState({ Icon, title, titleEn, hint, children }) {
  return (
    <Container>
      <IconBadge Icon={Icon} size={80} />
      <Texts>
        <AppText variant="headline" align="center">
          {title}
        </AppText>
        <EnglishLine align="center">{titleEn}</EnglishLine>
        <AppText color="onSurfaceVariant" align="center">
          {hint}
        </AppText>
      </Texts>
      {children}
    </Container>
  );
}
