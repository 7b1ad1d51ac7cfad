import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { BackHandler } from 'react-native';
import { SectionLayers } from '../components/speaker/SectionLayers';
import { SpeakerFrame } from '../components/speaker/SpeakerFrame';
import { useServices } from '../context/ServicesContext';
import { useSetting } from '../context/useAppState';
import { useSectionChange } from '../hooks/useSectionChange';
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

/** The one route of the native stack that holds every speaker screen. */
export function SpeakerNavigator({ navigation }) {
  const { captionStore, routeStore } = useServices();
  const isYesNoOnly = useSetting('yesNoOnly');
  useSystemBack();
  useSectionChange(sectionId => {
    // Urgent opens with the help call, whose caption must stay.
    if (sectionId !== 'urgent') {
      captionStore.clear();
    }
  });
  // Home follows the end of the Yes/No mode, and a retry after a crash.
  useEffect(() => {
    return () => routeStore.reset();
  }, [routeStore, isYesNoOnly]);

  return (
    <SpeakerFrame
      isYesNoOnly={isYesNoOnly}
      onOpenSettings={() => navigation.navigate('Settings')}
    >
      {isYesNoOnly ? (
        <YesNoScreen />
      ) : (
        <SectionLayers Content={SectionScreen} />
      )}
    </SpeakerFrame>
  );
}
