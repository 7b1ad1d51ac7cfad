import { useDeferredValue, useMemo } from 'react';
import { useTheme } from 'styled-components/native';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../components/AppText';
import { TapTarget } from '../../components/speaker/TapTarget';
import { Row } from '../../components/Flex';
import { useServices } from '../../context/ServicesContext';
import { useAppState } from '../../context/useAppState';
import { divideLength } from '../../domain/layout/gridLayout';
import { NARROW_GAP } from '../../domain/layout/sizes';
import { fitFontSizeToLine } from '../../domain/textMetrics';
import { SUGGESTION_COUNT } from '../../domain/wordPrediction/ranking';
import { createWordPredictor } from '../../domain/wordPrediction/wordPredictor';
import { strings } from '../../i18n/strings';
import { useSpellingState } from '../../context/useSpellingState';

const SLOT_INDEXES = [...Array(SUGGESTION_COUNT).keys()];
// Bundled messages have their own tiles, and their words would crowd out the speaker's.
const OWN_SOURCES = ['spell', 'custom'];

function selectOwnTexts({ document: { customPhrases, log } }) {
  return [
    ...customPhrases.map(phrase => phrase.textAr),
    ...log
      .filter(entry => OWN_SOURCES.includes(entry.source))
      .map(entry => entry.text),
  ];
}

// Deferred, so that a spoken message does not wait for its words to be indexed.
function useWordPredictor() {
  const ownTexts = useDeferredValue(useAppState(useShallow(selectOwnTexts)));
  return useMemo(() => createWordPredictor(ownTexts), [ownTexts]);
}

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
