import ImageIcon from 'lucide-react-native/icons/image';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Mic from 'lucide-react-native/icons/mic';
import styled, { useTheme } from 'styled-components/native';

import { AppText } from '../../components/AppText';
import { Row } from '../../components/Flex';
import { strings } from '../../i18n/strings';
import { radii, textVariants } from '../../theme/theme';

const Cell = styled.View`
  flex: 1;
  align-items: center;
  padding: 8px 0;
  border-radius: ${radii.badge}px;
  background-color: ${({ theme }) => theme.colors.surfaceVariant};
`;

function Count({ Icon, label, count }) {
  const { colors } = useTheme();
  return (
    <Cell accessible accessibilityLabel={`${label}: ${count}`}>
      <Row $gap={4}>
        <Icon size={18} color={colors.primary} />
        <AppText variant="headline">{count}</AppText>
      </Row>
      {/* A fixed size, because a scaled label would break inside its word. */}
      <AppText size={textVariants.caption.size} color="onSurfaceVariant">
        {label}
      </AppText>
    </Cell>
  );
}

export function ContentCounts({ customPhrases }) {
  const { phrases, photos, recordings } = strings.backup;
  const photoCount = customPhrases.filter(
    phrase => phrase.picture?.type === 'photo',
  ).length;
  const recordingCount = customPhrases.filter(
    phrase => phrase.recording !== null,
  ).length;
  return (
    <Row $gap={8}>
      <Count
        Icon={MessageSquare}
        label={phrases}
        count={customPhrases.length}
      />
      <Count Icon={ImageIcon} label={photos} count={photoCount} />
      <Count Icon={Mic} label={recordings} count={recordingCount} />
    </Row>
  );
}
