import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useServices } from '../context/ServicesContext';
import { useSetting } from '../context/useAppState';
import { useFrameLayout } from '../hooks/useFrameLayout';
import { CategoryScreen } from '../screens/Category/CategoryScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { PainScaleScreen } from '../screens/PainScale/PainScaleScreen';
import { SpellingScreen } from '../screens/Spelling/SpellingScreen';
import { UrgentScreen } from '../screens/Urgent/UrgentScreen';
import { YesNoScreen } from '../screens/YesNo/YesNoScreen';
import { SpeakerLayout } from './SpeakerLayout';

const Stack = createNativeStackNavigator();

function renderLayout(layoutProps) {
  return <SpeakerLayout {...layoutProps} />;
}

export function SpeakerNavigator() {
  const { captionStore } = useServices();
  const isLocked = useSetting('yesNoOnly');
  const { contentStart } = useFrameLayout();

  // A transition would swallow taps, and a swipe would turn a sliding tap into Back.
  const screenOptions = {
    animation: 'none',
    gestureEnabled: false,
    headerShown: false,
    contentStyle: { paddingStart: contentStart },
  };

  // Urgent opens with the help call, whose caption must stay.
  function getScreenListeners({ route }) {
    return route.name === 'Urgent' ? {} : { focus: captionStore.clear };
  }

  return (
    <Stack.Navigator
      layout={renderLayout}
      screenListeners={getScreenListeners}
      screenOptions={screenOptions}
    >
      {isLocked ? (
        <Stack.Screen name="LockedYesNo" component={YesNoScreen} />
      ) : (
        <>
          <Stack.Screen
            name="Home"
            component={HomeScreen}
            initialParams={{ sectionId: 'home', pageIndex: 0 }}
          />
          <Stack.Screen name="Category" component={CategoryScreen} />
          <Stack.Screen name="PainScale" component={PainScaleScreen} />
          <Stack.Screen name="Spelling" component={SpellingScreen} />
          <Stack.Screen name="YesNo" component={YesNoScreen} />
          <Stack.Screen
            name="Urgent"
            component={UrgentScreen}
            initialParams={{ sectionId: 'urgent' }}
          />
        </>
      )}
    </Stack.Navigator>
  );
}
