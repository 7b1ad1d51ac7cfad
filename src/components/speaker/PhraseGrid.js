import { useMemo, useState } from 'react';
import { getPageItems } from '../../domain/layout/gridLayout';
import {
  computeTileGrid,
  fitShapeToLabels,
} from '../../domain/layout/tileLayout';
import { FONT_STEPS } from '../../domain/layout/sizes';
import { BUNDLED_PHRASES } from '../../domain/phraseCatalog';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { formatTileLabel } from '../../i18n/formatDigits';
import { PagedGrid } from './PagedGrid';
import { PhraseTile } from './PhraseTile';

// Custom phrases may end in an ellipsis, so they never set the tile size.
function listSizingLabels(phrases) {
  const bundledPhrases = phrases.filter(phrase => phrase.source === 'phrase');
  return (bundledPhrases.length > 0 ? bundledPhrases : BUNDLED_PHRASES).map(
    formatTileLabel,
  );
}

export function PhraseGrid({ phrases }) {
  const frame = useFrameLayout();
  const [pageIndex, setPageIndex] = useState(0);
  const grid = useMemo(
    () =>
      computeTileGrid({
        frame,
        labels: listSizingLabels(phrases),
        itemCount: phrases.length,
        maxColumnCount: frame.fontStep === FONT_STEPS.at(-1) ? 1 : 2,
      }),
    [frame, phrases],
  );
  const pageLabels = getPageItems(phrases, grid, pageIndex).map(
    formatTileLabel,
  );
  const shape = fitShapeToLabels(grid.shape, pageLabels);

  return (
    <PagedGrid
      grid={grid}
      items={phrases}
      pageIndex={pageIndex}
      onPageChange={setPageIndex}
      renderItem={phrase => (
        <PhraseTile key={phrase.phraseKey} phrase={phrase} shape={shape} />
      )}
    />
  );
}
