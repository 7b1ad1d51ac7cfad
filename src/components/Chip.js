import styled from 'styled-components/native';
import { MIN_CARER_TARGET_SIZE } from '../theme/theme';
import { AppText } from './AppText';
import { EnglishLine } from './EnglishLine';
import { Touchable } from './Touchable';

const Pill = styled(Touchable)`
  min-width: ${MIN_CARER_TARGET_SIZE}px;
  min-height: ${MIN_CARER_TARGET_SIZE}px;
  justify-content: center;
  padding: 2px ${({ $isCompact }) => ($isCompact ? 4 : 14)}px;
  border-width: 1px;
  border-radius: 24px;
  border-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.primary : theme.colors.outline};
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.primary : theme.colors.surface};
`;

/** One option of a ChipGroup. */
export function Chip({
  label,
  labelEn,
  isCompact,
  isSelected,
  ...touchableProps
}) {
  const color = isSelected ? 'onPrimary' : 'onSurface';
  return (
    <Pill
      accessibilityRole="radio"
      accessibilityLabel={label}
      aria-checked={isSelected}
      $isCompact={isCompact}
      $isSelected={isSelected}
      {...touchableProps}
    >
      <AppText variant="label" color={color} align="center">
        {label}
      </AppText>
      <EnglishLine size={12} color={color} align="center">
        {labelEn}
      </EnglishLine>
    </Pill>
  );
}
