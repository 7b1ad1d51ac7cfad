import styled from 'styled-components/native';
import { getPainColors } from '../../theme/palettes';
import { PainFace } from './PainFace';

const SIZE = 26;

const Disc = styled.View`
  border-radius: ${SIZE / 2}px;
`;

/** The face at the hidden end of the scale, so that a non-reader sees that it goes on. */
export function PainPagerIcon({ level }) {
  const { fill, text } = getPainColors(level);
  return (
    <Disc style={{ backgroundColor: fill }}>
      <PainFace level={level} color={text} size={SIZE} />
    </Disc>
  );
}
