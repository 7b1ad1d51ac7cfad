import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import styled, { useTheme } from 'styled-components/native';
import { radii } from '../theme/theme';
import { AppText } from './AppText';
import { EnglishLine } from './EnglishLine';
import { Fill } from './Flex';

const TONE_ICONS = {
  primary: Info,
  warning: TriangleAlert,
  error: CircleAlert,
};

const Container = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border-radius: ${radii.button}px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Container`]};
`;

/** `tone` is 'primary', 'warning' or 'error'. */
export function InlineNotice({
  tone = 'primary',
  Icon = TONE_ICONS[tone],
  text,
  textEn,
  testID,
}) {
  const { colors } = useTheme();
  return (
    <Container
      accessible
      accessibilityRole={tone === 'primary' ? 'text' : 'alert'}
      aria-live="polite"
      testID={testID}
      $tone={tone}
    >
      <Icon size={22} color={colors[tone]} />
      <Fill>
        <AppText>{text}</AppText>
        <EnglishLine>{textEn}</EnglishLine>
      </Fill>
    </Container>
  );
}
