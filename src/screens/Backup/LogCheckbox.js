import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import styled, { useTheme } from 'styled-components/native';

import { AppText } from '../../components/AppText';
import { Fill } from '../../components/Flex';
import { Touchable } from '../../components/Touchable';
import { useAppState } from '../../context/useAppState';
import { strings } from '../../i18n/strings';
import { MIN_CARER_TARGET_SIZE } from '../../theme/theme';

const Target = styled(Touchable)`
  min-height: ${MIN_CARER_TARGET_SIZE}px;
  flex-direction: row;
  align-items: center;
  gap: 18px;
  padding: 0 6px;
`;

export function LogCheckbox({ isChecked, disabled, onChange }) {
  const { colors } = useTheme();
  const entryCount = useAppState(state => state.document.log.length);
  const countText = strings.common.formatMessageCount(entryCount);
  return (
    <Target
      accessibilityRole="checkbox"
      accessibilityLabel={strings.backup.includeLog}
      accessibilityHint={countText}
      aria-checked={isChecked}
      disabled={disabled || entryCount === 0}
      onPress={() => onChange(!isChecked)}
    >
      {isChecked ? (
        <SquareCheckBig size={28} color={colors.primary} />
      ) : (
        <Square size={28} color={colors.onSurfaceVariant} />
      )}
      <Fill>
        <AppText variant="title">{strings.backup.includeLog}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {countText}
        </AppText>
      </Fill>
    </Target>
  );
}
