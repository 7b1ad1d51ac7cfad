import { StyleSheet, View } from 'react-native';
import {
  computeTileFace,
  ROW_TILE_PADDING,
  TILE_PADDING,
} from '../domain/layout/tileFace';
import { AppText } from './AppText';
import { PhrasePicture } from './PhrasePicture';

const styles = StyleSheet.create({
  row: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: ROW_TILE_PADDING,
    paddingHorizontal: ROW_TILE_PADDING - 1,
  },
  rowLabel: { flex: 1 },
  stackedLabel: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: TILE_PADDING - 1,
    marginBottom: -TILE_PADDING,
  },
});

/** The content of a tile that centres it inside a 1 dp border. See tileFace for `shape`. */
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
      style={shape.isRow && styles.rowLabel}
      textBreakStrategy="simple"
    >
      {label}
    </AppText>
  );

  return shape.isRow ? (
    <View style={styles.row}>
      {image}
      {text}
    </View>
  ) : (
    <>
      {image}
      <View style={[styles.stackedLabel, { height: labelHeight }]}>{text}</View>
    </>
  );
}
