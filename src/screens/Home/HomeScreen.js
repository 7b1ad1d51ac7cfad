import { useMemo } from 'react';
import { MENU_SECTIONS } from '../../components/speaker/sections';
import { computeSinglePageHomeLayout } from '../../domain/layout/homeLayout';
import { BUNDLED_PHRASES } from '../../domain/phraseCatalog';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { formatTileLabel } from '../../i18n/formatDigits';
import { PagedHome } from './PagedHome';
import { SinglePageHome } from './SinglePageHome';
import { useMostUsedPhrases } from './useMostUsedPhrases';

const menuLabels = MENU_SECTIONS.map(section => section.label);
const phraseLabels = BUNDLED_PHRASES.map(formatTileLabel);

export function HomeScreen({ navigation, route }) {
  const frame = useFrameLayout();
  const mostUsedPhrases = useMostUsedPhrases();
  const layout = useMemo(
    () =>
      frame.isOneHanded
        ? null
        : computeSinglePageHomeLayout({ frame, menuLabels, phraseLabels }),
    [frame],
  );

  if (layout) {
    return <SinglePageHome layout={layout} mostUsedPhrases={mostUsedPhrases} />;
  }
  return (
    <PagedHome
      mostUsedPhrases={mostUsedPhrases}
      pageIndex={route.params.pageIndex}
      onPageChange={pageIndex => navigation.setParams({ pageIndex })}
    />
  );
}
