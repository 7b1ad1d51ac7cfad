import { memo } from 'react';
import { useIsSectionVisible, useRoutes } from '../../context/useRoutes';
import { usePreloadedCount } from '../../hooks/usePreloadedCount';
import { Layer } from './Layer';
import { PreloadBoundary } from './PreloadBoundary';
import { SECTION_IDS_BY_PRIORITY } from './sections';

const SECTION_IDS = ['home', 'urgent', ...SECTION_IDS_BY_PRIORITY];

const SectionContent = memo(function SectionContentView({
  Content,
  sectionId,
}) {
  return <Content sectionId={sectionId} />;
});

const SectionLayer = memo(function SectionLayerView({
  Content,
  sectionId,
  isPreloaded,
}) {
  const isVisible = useIsSectionVisible(sectionId);
  const isOpen = useRoutes(routes =>
    routes.some(route => route.sectionId === sectionId),
  );

  return isOpen || isPreloaded ? (
    <Layer isVisible={isVisible}>
      <PreloadBoundary isOpen={isOpen}>
        <SectionContent Content={Content} sectionId={sectionId} />
      </PreloadBoundary>
    </Layer>
  ) : null;
});

/**
 * Shows `<Content sectionId>` for the current section. For the other sections
 * it mounts hidden, ahead of their first tap.
 */
export function SectionLayers({ Content }) {
  const preloadedCount = usePreloadedCount(SECTION_IDS.length);

  return SECTION_IDS.map((sectionId, index) => (
    <SectionLayer
      key={sectionId}
      Content={Content}
      sectionId={sectionId}
      isPreloaded={index < preloadedCount}
    />
  ));
}
