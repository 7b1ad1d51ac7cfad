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

export function PagedHome({ mostUsedPhrases, pageIndex, onPageChange }) {
  const frame = useFrameLayout();
  const grid = useMemo(
    () => computeHomeGrid(frame, mostUsedPhrases),
    [frame, mostUsedPhrases],
  );
  const items = [...mostUsedPhrases, ...SECTIONS];
  const isPhrase = item => mostUsedPhrases.includes(item);
  const pageItems = getPageItems(items, grid, pageIndex);
  const shape = enlargePictures(
    grid.shape,
    pageItems.map(item =>
      isPhrase(item) ? formatTileLabel(item) : item.label,
    ),
  );

  return (
    <View style={frame.content}>
      <HomeHeading hasMostUsed={pageItems.some(isPhrase)} />
      <PagedGrid
        grid={grid}
        items={items}
        pageIndex={pageIndex}
        onPageChange={onPageChange}
        renderItem={item =>
          isPhrase(item) ? (
            <PhraseTile
              key={item.phraseKey}
              isMostUsed
              phrase={item}
              shape={shape}
            />
          ) : (
            <MenuTile key={item.id} section={item} shape={shape} />
          )
        }
      />
    </View>
  );
}
