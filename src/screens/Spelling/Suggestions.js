import { useTheme } from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { TapTarget } from '../../components/speaker/TapTarget';
import { Row } from '../../components/Flex';
import { useServices } from '../../context/ServicesContext';
import { divideLength } from '../../domain/layout/gridLayout';
import { NARROW_GAP } from '../../domain/layout/sizes';
import { fitFontSizeToLine } from '../../domain/textMetrics';
import { SUGGESTION_COUNT } from '../../domain/wordPrediction/ranking';
import { strings } from '../../i18n/strings';
import { useSpellingState } from '../../context/useSpellingState';
import { useWordPredictor } from './useWordPredictor';

const SLOT_INDEXES = [...Array(SUGGESTION_COUNT).keys()];

export function Suggestions({ width, height }) {
  const { spellingStore } = useServices();
  const { targetVariants, fontScale } = useTheme();
  const text = useSpellingState(state => state.text);
  const words = useWordPredictor().suggestWords(text);
  const slotWidth = divideLength(width, SLOT_INDEXES.length, NARROW_GAP);
  const labels = strings.speaker.spelling;

  return (
    <Row $gap={NARROW_GAP}>
      {SLOT_INDEXES.map(slotIndex => {
        const word = words[slotIndex];
        return (
          <TapTarget
            key={slotIndex}
            label={
              word ? labels.formatSuggestionLabel(word) : labels.noSuggestion
            }
            width={slotWidth}
            height={height}
            variant={targetVariants.accent}
            disabled={!word}
            testID={`suggestion-${slotIndex}`}
            onPress={() => spellingStore.acceptSuggestion(word)}
          >
            {word && (
              <AppText
                isBold
                align="center"
                size={fitFontSizeToLine(word, 16 * fontScale, slotWidth - 8)}
              >
                {word}
              </AppText>
            )}
          </TapTarget>
        );
      })}
    </Row>
  );
}
