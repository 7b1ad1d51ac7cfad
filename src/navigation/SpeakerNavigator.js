import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { SectionLayers } from '../components/speaker/SectionLayers';
import { findSection } from '../components/speaker/sections';
import { SpeakerFrame } from '../components/speaker/SpeakerFrame';
import { useServices } from '../context/ServicesContext';
import { useSetting } from '../context/useAppState';
import { YesNoScreen } from '../screens/YesNo/YesNoScreen';
import { SectionScreen } from './SectionScreen';

function useSystemBack() {
  const { routeStore } = useServices();

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          routeStore.goBack();
          return true;
        },
      );
      return () => subscription.remove();
    }, [routeStore]),
  );
}

/** Replaces the caption with the title of each section that opens, and announces it. */
function useSectionTitles() {
  const { captionStore, routeStore } = useServices();

  useFocusEffect(captionStore.clear);
  useEffect(
    () =>
      routeStore.subscribeToSection(sectionId => {
        // Urgent opens with the help call, which must be seen and heard.
        if (sectionId !== 'urgent') {
          captionStore.clear();
          AccessibilityInfo.announceForAccessibility(
            findSection(sectionId).title,
          );
        }
      }),
    [captionStore, routeStore],
  );
}

/** The one route of the native stack that holds every speaker screen. */
export function SpeakerNavigator({ navigation }) {
  const { captionStore, routeStore } = useServices();
  const isLocked = useSetting('yesNoOnly');
  useSystemBack();
  useSectionTitles();
  // Home follows the end of the Yes/No mode, and a retry after a crash.
  useEffect(() => routeStore.reset, [routeStore, isLocked]);

  function openSettings() {
    captionStore.clear();
    navigation.navigate('Settings');
  }

  return (
    <SpeakerFrame isLocked={isLocked} onOpenSettings={openSettings}>
      {isLocked ? <YesNoScreen /> : <SectionLayers Content={SectionScreen} />}
    </SpeakerFrame>
  );
}
