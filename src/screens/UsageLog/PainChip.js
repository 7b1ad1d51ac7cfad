import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { getPainColors } from '../../theme/palettes';

const Pill = styled.View`
  min-width: 56px;
  padding: 2px 8px;
  border-radius: 16px;
  background-color: ${({ $fill }) => $fill};
`;

export function PainChip({ level }) {
  const { fill, text } = getPainColors(level);
  return (
    <Pill testID="pain-chip" $fill={fill}>
      <AppText variant="label" color={text} align="center">
        {`${level}/10`}
      </AppText>
    </Pill>
  );
}
