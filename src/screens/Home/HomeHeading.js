import Star from 'lucide-react-native/icons/star';
import styled, { useTheme } from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { EnglishLine } from '../../components/EnglishLine';
import { Fill, Row } from '../../components/Flex';
import { HOME_HEADING_HEIGHT } from '../../domain/layout/homeLayout';
import { strings } from '../../i18n/strings';

const Heading = styled(Row)`
  height: ${HOME_HEADING_HEIGHT}px;
  padding: 0 2px 4px;
`;

/** The line above the tiles. It names Most Used, or else tells a carer how to open Settings. */
export function HomeHeading({ hasMostUsed }) {
  const { colors } = useTheme();
  const { mostUsed, gear } = strings.speaker;

  return (
    <Heading $gap={6}>
      {hasMostUsed && <Star size={16} color={colors.primary} />}
      <Fill>
        {hasMostUsed ? (
          <AppText isBold accessibilityRole="header" color="primary" size={15}>
            {mostUsed}
          </AppText>
        ) : (
          <AppText color="onSurfaceVariant" size={12}>
            {gear.hint}
          </AppText>
        )}
      </Fill>
      <EnglishLine size={12}>{gear.hintEn}</EnglishLine>
    </Heading>
  );
}
