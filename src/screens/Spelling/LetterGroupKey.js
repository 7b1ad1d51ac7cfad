import { useTheme } from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { GridRows } from '../../components/speaker/GridRows';
import { TapTarget } from '../../components/speaker/TapTarget';
import { fitFontSizeToLine, LINE_HEIGHT_RATIO } from '../../domain/textMetrics';
import { getLetterFontSize } from './LetterKey';

const PADDING = 8;
const WIDEST_LETTER = 'ض';

function arrangeLetters(letterCount, rowCount, grid, maxFontSize) {
  const columnCount = letterCount / rowCount;
  const cellWidth = (grid.itemWidth - PADDING) / columnCount;
  const heightLimit = Math.floor(
    (grid.itemHeight - PADDING) / rowCount / LINE_HEIGHT_RATIO,
  );
  const fontSize = fitFontSizeToLine(
    WIDEST_LETTER,
    Math.min(maxFontSize, heightLimit),
    cellWidth - PADDING,
  );
  return { columnCount, cellWidth, fontSize };
}

/** Shows its letters in one row or two, whichever makes them larger. */
export function LetterGroupKey({ letters, grid, onSelect }) {
  const { targetVariants, fontScale } = useTheme();
  const [oneRow, twoRows] = [1, 2].map(rowCount =>
    arrangeLetters(
      letters.length,
      rowCount,
      grid,
      getLetterFontSize(grid, fontScale),
    ),
  );
  const { columnCount, cellWidth, fontSize } =
    twoRows.fontSize > oneRow.fontSize ? twoRows : oneRow;

  return (
    <TapTarget
      changesLayout
      label={letters.join(' ')}
      width={grid.itemWidth}
      height={grid.itemHeight}
      variant={targetVariants.tile}
      testID={`group-${letters[0]}`}
      onPress={() => onSelect(letters)}
    >
      <GridRows columnCount={columnCount}>
        {letters.map(letter => (
          <AppText
            key={letter}
            isBold
            align="center"
            size={fontSize}
            style={{ width: cellWidth }}
          >
            {letter}
          </AppText>
        ))}
      </GridRows>
    </TapTarget>
  );
}
