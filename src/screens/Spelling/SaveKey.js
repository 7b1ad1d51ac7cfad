import { useNavigation } from '@react-navigation/native';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { SpeakerButton } from '../../components/speaker/SpeakerButton';
import { useAppState } from '../../context/useAppState';
import { strings } from '../../i18n/strings';
import { useSpellingState } from '../../context/useSpellingState';

export function SaveKey({ width, height }) {
  const navigation = useNavigation();
  const text = useSpellingState(state => state.text.trim());
  const isSaved = useAppState(state =>
    state.document.customPhrases.some(phrase => phrase.textAr === text),
  );
  const { save, saveAsPhrase, saved } = strings.speaker.spelling;

  function openEditor() {
    navigation.navigate('PhraseEditor', {
      spelledText: text,
    });
  }

  return (
    <SpeakerButton
      Icon={isSaved ? BookmarkCheck : BookmarkPlus}
      label={isSaved ? saved : saveAsPhrase}
      visibleLabel={isSaved ? saved : save}
      variantName={isSaved ? 'accent' : 'tile'}
      width={width}
      height={height}
      disabled={text === '' || isSaved}
      testID="spell-save"
      onPress={openEditor}
    />
  );
}
