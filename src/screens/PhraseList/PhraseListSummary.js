import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Flex';
import { countMediaBytes } from '../../domain/phraseMedia';
import { strings } from '../../i18n/strings';

const Container = styled(Row)`
  flex-wrap: wrap;
  justify-content: space-between;
  padding: 0 4px;
`;

export function PhraseListSummary({ phrases }) {
  const mediaByteCount = countMediaBytes(phrases);
  return (
    <Container>
      <AppText variant="label" color="primary">
        {strings.common.formatPhraseCount(phrases.length)}
      </AppText>
      {mediaByteCount > 0 && (
        <AppText variant="caption" color="onSurfaceVariant">
          {strings.phraseEditor.list.formatMediaUsage(mediaByteCount)}
        </AppText>
      )}
    </Container>
  );
}
