import Star from 'lucide-react-native/icons/star';
import styled, { useTheme } from 'styled-components/native';
import { radii } from '../../theme/theme';

const Outline = styled.View`
  align-items: center;
  justify-content: center;
  border: 2px dashed ${({ theme }) => theme.colors.outline};
  border-radius: ${radii.card}px;
`;

/** A cell kept for a Most Used phrase. */
export function EmptySlot({ shape }) {
  const { colors } = useTheme();
  return (
    <Outline style={{ width: shape.width, height: shape.height }}>
      <Star size={28} color={colors.outline} />
    </Outline>
  );
}
