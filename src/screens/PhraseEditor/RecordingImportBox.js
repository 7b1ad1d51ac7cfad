import Upload from 'lucide-react-native/icons/upload';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Fill } from '../../components/Flex';
import { Touchable } from '../../components/Touchable';
import { strings } from '../../i18n/strings';
import { radii } from '../../theme/theme';

const labels = strings.phraseEditor.voice;

const Box = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 10px 14px;
  border: 1.5px dashed ${({ theme }) => theme.colors.primary};
  border-radius: ${radii.button}px;
`;

export function RecordingImportBox({ label, isBusy, onPress }) {
  const { colors } = useTheme();
  return (
    <Box
      accessibilityLabel={label}
      accessibilityHint={labels.importHint}
      aria-busy={isBusy}
      onPress={onPress}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Upload size={24} color={colors.primary} />
      )}
      <Fill>
        <AppText variant="title" color="primary">
          {isBusy ? labels.importing : label}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {labels.importHint}
        </AppText>
      </Fill>
    </Box>
  );
}
