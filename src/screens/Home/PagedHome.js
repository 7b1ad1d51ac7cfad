import { useMemo } from 'react';
import { View } from 'react-native';
import { PagedGrid } from '../../components/speaker/PagedGrid';
import { PhraseTile } from '../../components/speaker/PhraseTile';
import {
  findSection,
  SECTION_IDS_BY_PRIORITY,
} from '../../components/speaker/sections';
import { usePageIndex } from '../../context/useRoutes';
import { getPageItems, preferSinglePage } from '../../domain/layout/gridLayout';
import {
  HOME_COLUMN_COUNT,
  HOME_HEADING_HEIGHT,
} from '../../domain/layout/homeLayout';
import { enlargePictures } from '../../domain/layout/tileFace';
import { computeTileGrid } from '../../domain/layout/tileGrid';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { formatTileLabel, listBundledLabels } from '../../i18n/tileLabels';
import { EmptySlot } from './EmptySlot';
import { HomeHeading } from './HomeHeading';
import { MenuTile } from './MenuTile';

// Each page costs a tap, so the most pressing sections come first.
const SECTIONS = SECTION_IDS_BY_PRIORITY.map(findSection);

function computeHomeGrid(frame, mostUsedPhrases) {
  const content = {
    ...frame.content,
    height: frame.content.height - HOME_HEADING_HEIGHT,
  };
  const options = {
    frame: { ...frame, content },
    labels: [
      ...listBundledLabels(mostUsedPhrases),
      ...SECTIONS.map(section => section.label),
    ],
    itemCount: mostUsedPhrases.length + SECTIONS.length,
  };
  return preferSinglePage([
    computeTileGrid({ ...options, maxColumnCount: HOME_COLUMN_COUNT }),
    computeTileGrid({ ...options, maxColumnCount: 2 }),
  ]);
}

// While one page holds every tile, its spare cells come first, so that a new
// Most Used phrase takes one of them and moves no other tile.
function listEmptySlots(grid, tileCount) {
  const slotCount =
    grid.pageCount === 1 ? grid.columnCount * grid.rowsPerPage - tileCount : 0;
  return Array.from({ length: slotCount }, (_, slotIndex) => ({
    slotIndex,
    label: '',
  }));
}

function renderCell({ phrase, section, slotIndex }, shape) {
  if (phrase) {
    return (
      <PhraseTile
        key={phrase.phraseKey}
        isMostUsed
        phrase={phrase}
        shape={shape}
      />
    );
  }
  if (section) {
    return <MenuTile key={section.id} section={section} shape={shape} />;
  }
  return <EmptySlot key={slotIndex} shape={shape} />;
}

function PageHeading({ grid, items }) {
  const pageItems = getPageItems(items, grid, usePageIndex('home'));
  return <HomeHeading hasMostUsed={pageItems.some(item => item.phrase)} />;
}

export function PagedHome({ mostUsedPhrases }) {
  const frame = useFrameLayout();
  const grid = useMemo(
    () => computeHomeGrid(frame, mostUsedPhrases),
    [frame, mostUsedPhrases],
  );
  const items = [
    ...mostUsedPhrases.map(phrase => ({
      phrase,
      label: formatTileLabel(phrase),
    })),
    ...listEmptySlots(grid, mostUsedPhrases.length + SECTIONS.length),
    ...SECTIONS.map(section => ({ section, label: section.label })),
  ];

  function renderCells(pageItems) {
    const shape = enlargePictures(
      grid.shape,
      pageItems.map(item => item.label),
    );
    return pageItems.map(item => renderCell(item, shape));
  }

  return (
    <View style={frame.content}>
      <PageHeading grid={grid} items={items} />
      <PagedGrid
        routeId="home"
        grid={grid}
        items={items}
        renderCells={renderCells}
      />
    </View>
  );
}
