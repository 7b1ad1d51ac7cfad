import { memo } from 'react';
import { Layer } from '../components/speaker/Layer';
import { SECTION_IDS_BY_PRIORITY } from '../components/speaker/sections';
import { useIsSectionVisible, useRoutes } from '../context/useRoutes';
import { CategoryScreen } from '../screens/Category/CategoryScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { PainScaleScreen } from '../screens/PainScale/PainScaleScreen';
import { SpellingScreen } from '../screens/Spelling/SpellingScreen';
import { UrgentScreen } from '../screens/Urgent/UrgentScreen';
import { YesNoScreen } from '../screens/YesNo/YesNoScreen';
import { PreloadBoundary } from './PreloadBoundary';
import { usePreloadedCount } from './usePreloadedCount';

const SECTION_IDS = ['home', 'urgent', ...SECTION_IDS_BY_PRIORITY];

// Every other section is a category of phrases.
const SCREENS = {
  home: HomeScreen,
  urgent: UrgentScreen,
  pain: PainScaleScreen,
  spell: SpellingScreen,
  yesno: YesNoScreen,
};

const SectionScreen = memo(function SectionScreenView({ sectionId }) {
  const Screen = SCREENS[sectionId];
  return Screen ? <Screen /> : <CategoryScreen category={sectionId} />;
});

function SectionLayer({ sectionId, isPreloaded }) {
  const isOpen = useRoutes(routes =>
    routes.some(route => route.sectionId === sectionId),
  );
  const isVisible = useIsSectionVisible(sectionId);

  return isOpen || isPreloaded ? (
    <Layer isVisible={isVisible}>
      <PreloadBoundary isOpen={isOpen}>
        <SectionScreen sectionId={sectionId} />
      </PreloadBoundary>
    </Layer>
  ) : null;
}

/** Shows the current section. The others mount hidden, ahead of their first tap. */
export function SectionLayers() {
  const preloadedCount = usePreloadedCount(SECTION_IDS.length);

  return SECTION_IDS.map((sectionId, index) => (
    <SectionLayer
      key={sectionId}
      sectionId={sectionId}
      isPreloaded={index < preloadedCount}
    />
  ));
}
