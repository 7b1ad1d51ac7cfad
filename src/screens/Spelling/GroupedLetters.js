import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { PagedGrid } from '../../components/speaker/PagedGrid';
import { useServices } from '../../context/ServicesContext';
import { LETTER_GROUPS } from '../../domain/alphabet';
import { LetterGroupKey } from './LetterGroupKey';
import { LetterKey } from './LetterKey';
import { SaveKey } from './SaveKey';

const SAVE_ITEM = 'save';

/** Two taps for a letter: its group, then the letter. Back returns to the groups. */
export function GroupedLetters({ layout }) {
  const { groupGrid, letterGrid, saveKeyPosition } = layout;
  const { spellingStore } = useServices();
  const [openGroup, setOpenGroup] = useState(null);
  const [pageIndex, setPageIndex] = useState(0);

  function showGroup(letters) {
    setOpenGroup(letters);
    setPageIndex(0);
  }

  function selectLetter(letter) {
    spellingStore.appendLetter(letter);
    showGroup(null);
  }

  usePreventRemove(openGroup !== null, () => showGroup(null));

  if (openGroup) {
    return (
      <PagedGrid
        grid={letterGrid}
        items={openGroup}
        pageIndex={pageIndex}
        onPageChange={setPageIndex}
        renderItem={letter => (
          <LetterKey
            key={letter}
            changesLayout
            letter={letter}
            grid={letterGrid}
            onSelect={selectLetter}
          />
        )}
      />
    );
  }
  return (
    <PagedGrid
      grid={groupGrid}
      items={
        saveKeyPosition === 'groups'
          ? [...LETTER_GROUPS, SAVE_ITEM]
          : LETTER_GROUPS
      }
      pageIndex={pageIndex}
      onPageChange={setPageIndex}
      renderItem={item =>
        item === SAVE_ITEM ? (
          <SaveKey
            key={item}
            width={groupGrid.itemWidth}
            height={groupGrid.itemHeight}
          />
        ) : (
          <LetterGroupKey
            key={item[0]}
            letters={item}
            grid={groupGrid}
            onSelect={showGroup}
          />
        )
      }
    />
  );
}
