import { useMemo } from 'react';
import { View } from 'react-native';
import { PagedGrid } from '../../components/speaker/PagedGrid';
import { PhraseTile } from '../../components/speaker/PhraseTile';
import { findSection, MENU_SECTIONS } from '../../components/speaker/sections';
import { getPageItems } from '../../domain/layout/gridLayout';
import {
  HOME_COLUMN_COUNT,
  HOME_HEADING_HEIGHT,
} from '../../domain/layout/homeLayout';
import { computeTileGrid } from '../../domain/layout/tileLayout';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { formatTileLabel } from '../../i18n/formatDigits';
import { HomeHeading } from './HomeHeading';
import { MenuTile } from './MenuTile';

const FIRST_SECTIONS = ['basic_needs', 'pain'].map(findSection);
const SECTIONS = [
  ...FIRST_SECTIONS,
  ...MENU_SECTIONS.filter(section => !FIRST_SECTIONS.includes(section)),
];

function computeHomeGrid(frame, mostUsedPhrases) {
  const content = {
    ...frame.content,
    height: frame.content.height - HOME_HEADING_HEIGHT,
  };
  return computeTileGrid({
    frame: { ...frame, content },
    labels: [
      ...mostUsedPhrases
        .filter(phrase => phrase.source === 'phrase')
        .map(formatTileLabel),
      ...SECTIONS.map(section => section.label),
    ],
    itemCount: mostUsedPhrases.length + SECTIONS.length,
    maxColumnCount: HOME_COLUMN_COUNT,
  });
}

export function PagedHome({ mostUsedPhrases, pageIndex, onPageChange }) {
  const frame = useFrameLayout();
  const grid = useMemo(
    () => computeHomeGrid(frame, mostUsedPhrases),
    [frame, mostUsedPhrases],
  );
  const items = [...mostUsedPhrases, ...SECTIONS];
  const shape = { ...grid.shape, lineCount: 1 };
  const isPhrase = item => mostUsedPhrases.includes(item);

  return (
    <View style={frame.content}>
      <HomeHeading
        hasMostUsed={getPageItems(items, grid, pageIndex).some(isPhrase)}
      />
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
