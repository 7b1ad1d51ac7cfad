import styled from 'styled-components/native';
import { AppText } from '../AppText';
import { fitFontSizeToLine } from '../../domain/textMetrics';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { formatDay } from '../../i18n/formatDate';
import { strings } from '../../i18n/strings';

const Container = styled.View`
  flex: 1;
  justify-content: center;
  padding: 0 8px;
`;

/** Fills its parent, with text sized for `height`. */
export function Greeting({ height }) {
  const { fullWidth } = useFrameLayout();
  const date = new Date(useCurrentTime());
  const { morningGreeting, eveningGreeting, tagline } = strings.speaker;
  const fontSize = fitFontSizeToLine(
    tagline,
    Math.floor(height / 5.4),
    fullWidth - 16,
  );

  return (
    <Container>
      <AppText isBold size={fontSize}>
        {date.getHours() < 12 ? morningGreeting : eveningGreeting}
      </AppText>
      <AppText isBold color="primary" size={fontSize}>
        {tagline}
      </AppText>
      <AppText
        color="onSurfaceVariant"
        size={Math.max(16, Math.floor(fontSize * 0.55))}
      >
        {formatDay(date)}
      </AppText>
    </Container>
  );
}
