import { useMemo } from 'react';
import { View } from 'react-native';
import { PagedGrid } from '../../components/speaker/PagedGrid';
import { PhraseTile } from '../../components/speaker/PhraseTile';
import { findSection } from '../../components/speaker/sections';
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
const SECTIONS = [
  'basic_needs',
  'pain',
  'body_parts',
  'feelings',
  'conversation',
  'mine',
  'spell',
  'yesno',
  'time',
  'numbers',
].map(findSection);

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

export function PagedHome({ mostUsedPhrases, pageIndex, onPageChange }) {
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
  const pageItems = getPageItems(items, grid, pageIndex);
  const shape = enlargePictures(
    grid.shape,
    pageItems.map(item => item.label),
  );

  function renderItem({ phrase, section, slotIndex }) {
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

  return (
    <View style={frame.content}>
      <HomeHeading hasMostUsed={pageItems.some(item => item.phrase)} />
      <PagedGrid
        grid={grid}
        items={items}
        pageIndex={pageIndex}
        onPageChange={onPageChange}
        renderItem={renderItem}
      />
    </View>
  );
}
