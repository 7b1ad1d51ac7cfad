import { useEffect, useState } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { fitFontSizeToLine } from '../../domain/textMetrics';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { formatDay } from '../../i18n/formatDate';
import { strings } from '../../i18n/strings';

const CLOCK_INTERVAL_MS = 60000;

const Container = styled.View`
  flex: 1;
  justify-content: center;
  padding: 0 8px;
`;

// Home stays open for hours, and the date helps a disoriented patient.
function useCurrentDate() {
  const [date, setDate] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setDate(new Date()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return date;
}

/** Fills its parent, with text sized for `height`. */
export function Greeting({ height }) {
  const { fullWidth } = useFrameLayout();
  const date = useCurrentDate();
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
