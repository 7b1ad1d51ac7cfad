import { useNavigation } from '@react-navigation/native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { SpeakerButton } from '../../components/speaker/SpeakerButton';
import { useServices } from '../../context/ServicesContext';
import { strings } from '../../i18n/strings';
import { useIsStripEmpty } from '../../context/useSpellingState';

export function SaveKey({ width, height }) {
  const navigation = useNavigation();
  const { spellingStore } = useServices();
  const isEmpty = useIsStripEmpty();

  function openEditor() {
    navigation.navigate('PhraseEditor', {
      spelledText: spellingStore.getState().text.trim(),
    });
  }

  return (
    <SpeakerButton
      Icon={BookmarkPlus}
      label={strings.speaker.spelling.saveAsPhrase}
      visibleLabel={strings.speaker.spelling.save}
      width={width}
      height={height}
      disabled={isEmpty}
      testID="spell-save"
      onPress={openEditor}
    />
  );
}
