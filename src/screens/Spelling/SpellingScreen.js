import { useEffect, useMemo } from 'react';
import { Column, Fill, Row } from '../../components/Flex';
import { GridRows } from '../../components/speaker/GridRows';
import { SpellingStrip } from '../../components/speaker/SpellingStrip';
import { useServices } from '../../context/ServicesContext';
import { LETTERS } from '../../domain/alphabet';
import { computeSpellingLayout } from '../../domain/layout/keyLayout';
import { NARROW_GAP } from '../../domain/layout/sizes';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { ActionKeys } from './ActionKeys';
import { GroupedLetters } from './GroupedLetters';
import { LetterKey } from './LetterKey';
import { SaveKey } from './SaveKey';
import { Suggestions } from './Suggestions';

export function SpellingScreen() {
  const frame = useFrameLayout();
  const { spellingStore, captionStore } = useServices();
  const layout = useMemo(() => computeSpellingLayout(frame), [frame]);
  const { alphabetGrid, actionKeyWidth, rowHeight, saveKeyPosition } = layout;

  // The banner covers the strip, so the next edit removes it.
  useEffect(
    () => spellingStore.subscribe(captionStore.dismissBanner),
    [spellingStore, captionStore],
  );

  return (
    <Column $gap={NARROW_GAP} style={frame.content}>
      {saveKeyPosition === 'strip' && (
        <Row $gap={NARROW_GAP}>
          <SpellingStrip
            width={frame.content.width - rowHeight - NARROW_GAP}
            height={rowHeight}
          />
          <SaveKey width={rowHeight} height={rowHeight} />
        </Row>
      )}
      <Suggestions width={frame.content.width} height={rowHeight} />
      <Fill>
        {alphabetGrid ? (
          <GridRows
            columnCount={alphabetGrid.columnCount}
            gap={alphabetGrid.gap}
          >
            {LETTERS.map(letter => (
              <LetterKey
                key={letter}
                letter={letter}
                grid={alphabetGrid}
                onSelect={spellingStore.appendLetter}
              />
            ))}
          </GridRows>
        ) : (
          <GroupedLetters layout={layout} />
        )}
      </Fill>
      <ActionKeys
        keySize={{ width: actionKeyWidth, height: rowHeight }}
        hasSaveKey={saveKeyPosition === 'actions'}
      />
    </Column>
  );
}
