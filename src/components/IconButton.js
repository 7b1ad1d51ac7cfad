import styled, { useTheme } from 'styled-components/native';
import { MIN_CARER_TARGET_SIZE } from '../theme/theme';
import { Touchable } from './Touchable';

const Target = styled(Touchable)`
  width: ${MIN_CARER_TARGET_SIZE}px;
  height: ${MIN_CARER_TARGET_SIZE}px;
  align-items: center;
  justify-content: center;
`;

export function IconButton({
  Icon,
  label,
  color = 'onSurfaceVariant',
  ...touchableProps
}) {
  const { colors } = useTheme();
  return (
    <Target accessibilityLabel={label} {...touchableProps}>
      <Icon size={24} color={colors[color]} />
    </Target>
  );
}
