import { useMemo } from 'react';
import { MENU_SECTIONS } from '../../components/speaker/sections';
import { computeSinglePageHomeLayout } from '../../domain/layout/homeLayout';
import { BUNDLED_PHRASES } from '../../domain/phraseCatalog';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { listBundledLabels } from '../../i18n/tileLabels';
import { PagedHome } from './PagedHome';
import { SinglePageHome } from './SinglePageHome';
import { useMostUsedPhrases } from './useMostUsedPhrases';

const menuLabels = MENU_SECTIONS.map(section => section.label);
const phraseLabels = listBundledLabels(BUNDLED_PHRASES);

export function HomeScreen() {
  const frame = useFrameLayout();
  const mostUsedPhrases = useMostUsedPhrases();
  const mostUsedLabels = useMemo(
    () => listBundledLabels(mostUsedPhrases),
    [mostUsedPhrases],
  );
  const layout = useMemo(
    () =>
      frame.isOneHanded
        ? null
        : computeSinglePageHomeLayout({
            frame,
            menuLabels,
            phraseLabels,
            mostUsedLabels,
          }),
    [frame, mostUsedLabels],
  );

  if (layout) {
    return <SinglePageHome layout={layout} mostUsedPhrases={mostUsedPhrases} />;
  }
  return <PagedHome mostUsedPhrases={mostUsedPhrases} />;
}
