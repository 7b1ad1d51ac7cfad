import { useEffect } from 'react';
import { View } from 'react-native';
import { Layer } from '../../components/speaker/Layer';
import { PagedGrid } from '../../components/speaker/PagedGrid';
import { useServices } from '../../context/ServicesContext';
import { useRoutes } from '../../context/useRoutes';
import { LETTER_GROUPS } from '../../domain/alphabet';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { LetterGroupKey } from './LetterGroupKey';
import { LetterKey } from './LetterKey';
import { SaveKey } from './SaveKey';

const SECTION_ID = 'spell';
const SAVE_ITEM = 'save';

function getGroupRouteId(letters) {
  return `group-${letters[0]}`;
}

function selectBoardRouteId(routes) {
  return (
    routes.findLast(route => route.sectionId === SECTION_ID)?.id ?? SECTION_ID
  );
}

function FocusTarget({ children }) {
  const viewRef = useScreenReaderFocus();
  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}

function GridLayer({ routeId, ...gridProps }) {
  const isVisible = useRoutes(routes => selectBoardRouteId(routes) === routeId);
  return (
    <Layer isVisible={isVisible}>
      <FocusTarget>
        <PagedGrid routeId={routeId} {...gridProps} />
      </FocusTarget>
    </Layer>
  );
}

function GroupGrid({ grid, hasSaveKey }) {
  const { routeStore } = useServices();

  function openGroup(letters) {
    // The next letter starts from the first page of groups.
    routeStore.setPageIndex(SECTION_ID, 0);
    routeStore.openRoute(getGroupRouteId(letters), SECTION_ID);
  }

  function renderCell(item) {
    return item === SAVE_ITEM ? (
      <SaveKey key={item} width={grid.itemWidth} height={grid.itemHeight} />
    ) : (
      <LetterGroupKey
        key={item[0]}
        letters={item}
        grid={grid}
        onSelect={openGroup}
      />
    );
  }

  return (
    <GridLayer
      routeId={SECTION_ID}
      grid={grid}
      items={hasSaveKey ? [...LETTER_GROUPS, SAVE_ITEM] : LETTER_GROUPS}
      renderCells={items => items.map(renderCell)}
    />
  );
}

function LetterGrid({ grid, letters }) {
  const { routeStore, spellingStore } = useServices();
  const routeId = getGroupRouteId(letters);

  // A new layout can replace the groups with the whole alphabet.
  useEffect(() => () => routeStore.closeRoute(routeId), [routeStore, routeId]);

  function selectLetter(letter) {
    spellingStore.appendLetter(letter);
    routeStore.closeRoute(routeId);
  }

  function renderCell(letter) {
    return (
      <LetterKey
        key={letter}
        changesLayout
        letter={letter}
        grid={grid}
        onSelect={selectLetter}
      />
    );
  }

  return (
    <GridLayer
      routeId={routeId}
      grid={grid}
      items={letters}
      renderCells={items => items.map(renderCell)}
    />
  );
}

/** Two taps for a letter: its group, then the letter. Back returns to the groups. */
export function GroupedLetters({ layout }) {
  const { groupGrid, letterGrid, saveKeyPosition } = layout;
  return (
    <>
      <GroupGrid grid={groupGrid} hasSaveKey={saveKeyPosition === 'groups'} />
      {LETTER_GROUPS.map(letters => (
        <LetterGrid key={letters[0]} grid={letterGrid} letters={letters} />
      ))}
    </>
  );
}
