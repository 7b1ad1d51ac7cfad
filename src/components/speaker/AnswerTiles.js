import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTheme } from 'styled-components/native';
import { computeGridLayout } from '../../domain/layout/gridLayout';
import { NO_MESSAGE, YES_MESSAGE } from '../../domain/phraseCatalog';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { useSpeakMessage } from '../../hooks/useSpeakMessage';
import { AppText } from '../AppText';
import { GridRows } from './GridRows';
import { TapTarget } from './TapTarget';

const ANSWERS = [
  { name: 'yes', Icon: Check, message: YES_MESSAGE },
  { name: 'no', Icon: X, message: NO_MESSAGE },
];
// Wider than between other tiles: a slip here says the opposite.
const ANSWER_GAP = 16;
const BASE_FONT_SIZE = 56;

/** Yes and No, filling `width` by `height`. */
export function AnswerTiles({ width, height }) {
  const { minTileSize, fontScale, isOneHanded } = useFrameLayout();
  const { targetVariants } = useTheme();
  const speakMessage = useSpeakMessage();
  const grid = computeGridLayout({
    width,
    height,
    gap: ANSWER_GAP,
    itemCount: ANSWERS.length,
    maxColumnCount: width > height && !isOneHanded ? 2 : 1,
    minItemSize: { width: minTileSize, height: minTileSize },
  });
  const fontSize = Math.min(
    BASE_FONT_SIZE * fontScale,
    Math.floor(grid.itemHeight * 0.3),
  );

  return (
    <GridRows columnCount={grid.columnCount} gap={grid.gap}>
      {ANSWERS.map(({ name, Icon, message }) => (
        <TapTarget
          key={name}
          label={message.text}
          width={grid.itemWidth}
          height={grid.itemHeight}
          variant={targetVariants[name]}
          radius={28}
          testID={`answer-${name}`}
          onPress={() => speakMessage(message)}
        >
          <Icon
            color={targetVariants[name].content}
            size={grid.itemHeight * 0.42}
            strokeWidth={3}
          />
          <AppText
            isBold
            align="center"
            color={targetVariants[name].content}
            size={fontSize}
          >
            {message.text}
          </AppText>
        </TapTarget>
      ))}
    </GridRows>
  );
}
