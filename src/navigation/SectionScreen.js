import { CategoryScreen } from '../screens/Category/CategoryScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { PainScaleScreen } from '../screens/PainScale/PainScaleScreen';
import { SpellingScreen } from '../screens/Spelling/SpellingScreen';
import { UrgentScreen } from '../screens/Urgent/UrgentScreen';
import { YesNoScreen } from '../screens/YesNo/YesNoScreen';

// Every other section is a category of phrases.
const SCREENS = {
  home: HomeScreen,
  urgent: UrgentScreen,
  pain: PainScaleScreen,
  spell: SpellingScreen,
  yesno: YesNoScreen,
};

export function SectionScreen({ sectionId }) {
  const Screen = SCREENS[sectionId];
  return Screen ? <Screen /> : <CategoryScreen category={sectionId} />;
}
