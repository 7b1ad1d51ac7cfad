import { useCallback } from 'react';
import { Greeting } from '../components/speaker/Greeting';
import { findSection } from '../components/speaker/sections';
import { SpeakerFrame } from '../components/speaker/SpeakerFrame';
import { SpellingStrip } from '../components/speaker/SpellingStrip';
import { Toolbar } from '../components/speaker/Toolbar';
import { OpenUrgentContext } from '../context/OpenUrgentContext';
import { useServices } from '../context/ServicesContext';
import { GAP } from '../domain/layout/sizes';
import { useFrameLayout } from '../hooks/useFrameLayout';

/** Connects the speaker frame to the focused route of the speaker stack. */
export function SpeakerLayout({ state, navigation, children }) {
  const { fullWidth, readingHeight } = useFrameLayout();
  const { captionStore } = useServices();
  const route = state.routes[state.index];
  const section = findSection(route.params?.sectionId);
  const isHome = route.name === 'Home';

  const openSettings = useCallback(() => {
    captionStore.clear();
    navigation.navigate('Settings');
  }, [captionStore, navigation]);
  const openUrgent = useCallback(
    () => navigation.navigate('Urgent'),
    [navigation],
  );
  const goBack = useCallback(
    () =>
      isHome
        ? navigation.navigate('Home', { pageIndex: 0 })
        : navigation.goBack(),
    [navigation, isHome],
  );

  const readingContents = {
    Home: <Greeting height={readingHeight} />,
    Spelling: (
      <SpellingStrip width={fullWidth} height={readingHeight - 2 * GAP} />
    ),
  };

  return (
    <OpenUrgentContext value={openUrgent}>
      <SpeakerFrame
        section={section}
        readingContent={readingContents[route.name]}
        isReadingContentPinned={route.name === 'Spelling'}
        toolbar={
          section && (
            <Toolbar
              backButton={isHome ? 'home' : 'back'}
              onBack={goBack}
              onHelp={openUrgent}
            />
          )
        }
        onOpenSettings={openSettings}
      >
        {children}
      </SpeakerFrame>
    </OpenUrgentContext>
  );
}
