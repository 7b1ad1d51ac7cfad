import styled from 'styled-components/native';
import {
  computeTileFace,
  ROW_TILE_PADDING,
  TILE_PADDING,
} from '../domain/layout/tileLayout';
import { AppText } from './AppText';
import { PhrasePicture } from './PhrasePicture';
import { Fill } from './Stack';

const RowFace = styled.View`
  flex: 1;
  align-self: stretch;
  flex-direction: row;
  align-items: center;
  gap: ${ROW_TILE_PADDING}px;
  padding: 0 ${ROW_TILE_PADDING - 1}px;
`;

const StackedFace = styled.View`
  flex: 1;
  align-self: stretch;
  align-items: center;
  justify-content: center;
  padding: ${TILE_PADDING}px ${TILE_PADDING - 1}px 0;
`;

const StackedLabel = styled.View`
  align-self: stretch;
  justify-content: center;
`;

/** The picture and label inside the 1 dp border of a tile. See tileLayout for `shape`. */
export function TileFace({ label, picture, category, shape }) {
  const { pictureSize, lineCount, labelHeight } = computeTileFace(label, shape);
  const image = (
    <PhrasePicture picture={picture} category={category} size={pictureSize} />
  );
  const text = (
    <AppText
      isBold
      align={shape.isRow ? 'start' : 'center'}
      numberOfLines={lineCount}
      size={shape.fontSize}
      textBreakStrategy="simple"
    >
      {label}
    </AppText>
  );

  return shape.isRow ? (
    <RowFace>
      {image}
      <Fill>{text}</Fill>
    </RowFace>
  ) : (
    <StackedFace>
      {image}
      <StackedLabel style={{ height: labelHeight }}>{text}</StackedLabel>
    </StackedFace>
  );
}
