import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { EnglishLine } from '../../components/EnglishLine';
import { Row } from '../../components/Flex';
import { strings } from '../../i18n/strings';

const { formatDayHeading } = strings.usageLog;

const Container = styled(Row)`
  justify-content: space-between;
  padding: 16px 4px 8px;
`;

export function DayHeading({ dayStart, now }) {
  return (
    <Container>
      <AppText
        testID="log-day"
        accessibilityRole="header"
        variant="label"
        color="primary"
      >
        {formatDayHeading(dayStart, now, 'ar')}
      </AppText>
      <EnglishLine isBold color="primary">
        {formatDayHeading(dayStart, now, 'en')}
      </EnglishLine>
    </Container>
  );
}
