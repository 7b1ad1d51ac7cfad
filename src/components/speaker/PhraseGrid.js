import { useMemo } from 'react';
import { enlargePictures } from '../../domain/layout/tileFace';
import { computeTileGrid } from '../../domain/layout/tileGrid';
import { FONT_STEPS } from '../../domain/layout/sizes';
import { BUNDLED_PHRASES } from '../../domain/phraseCatalog';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { formatTileLabel, listBundledLabels } from '../../i18n/tileLabels';
import { PagedGrid } from './PagedGrid';
import { PhraseTile } from './PhraseTile';

// My Phrases has no bundled phrase, and takes the tile size that suits them all.
function listSizingLabels(phrases) {
  const labels = listBundledLabels(phrases);
  return labels.length > 0 ? labels : listBundledLabels(BUNDLED_PHRASES);
}

export function PhraseGrid({ routeId, phrases }) {
  const frame = useFrameLayout();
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

  function renderCells(pagePhrases) {
    const shape = enlargePictures(grid.shape, pagePhrases.map(formatTileLabel));
    return pagePhrases.map(phrase => (
      <PhraseTile key={phrase.phraseKey} phrase={phrase} shape={shape} />
    ));
  }

  return (
    <PagedGrid
      routeId={routeId}
      grid={grid}
      items={phrases}
      renderCells={renderCells}
    />
  );
}
