import styled, { useTheme } from 'styled-components/native';

const Badge = styled.View`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ $size }) => $size * 0.3}px;
  background-color: ${({ $color }) => $color};
`;

/** `tone` is 'primary', 'warning' or 'error'. */
export function IconBadge({ Icon, tone = 'primary', size = 40, isFilled }) {
  const { colors } = useTheme();
  const toneColor = colors[tone];
  return (
    <Badge
      $size={size}
      $color={isFilled ? toneColor : colors[`${tone}Container`]}
    >
      <Icon
        size={size * 0.55}
        color={isFilled ? colors.onPrimary : toneColor}
      />
    </Badge>
  );
}
