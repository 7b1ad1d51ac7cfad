import { useTheme } from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { TapTarget } from '../../components/speaker/TapTarget';

const MAX_FILL_FONT_SIZE = 48;

/** The scaled size, or more where the key is large. */
export function getLetterFontSize({ itemWidth, itemHeight }, fontScale) {
  const fillFontSize = Math.floor(Math.min(itemWidth, itemHeight) * 0.4);
  return Math.max(20 * fontScale, Math.min(fillFontSize, MAX_FILL_FONT_SIZE));
}

export function LetterKey({ letter, grid, changesLayout, onSelect }) {
  const { targetVariants, fontScale } = useTheme();
  return (
    <TapTarget
      label={letter}
      width={grid.itemWidth}
      height={grid.itemHeight}
      variant={targetVariants.tile}
      changesLayout={changesLayout}
      testID={`letter-${letter}`}
      onPress={() => onSelect(letter)}
    >
      <AppText isBold align="center" size={getLetterFontSize(grid, fontScale)}>
        {letter}
      </AppText>
    </TapTarget>
  );
}
