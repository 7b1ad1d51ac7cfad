import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';

/** Saves a draft and closes the editor. After a failure the editor stays open. */
export function useDraftSave() {
  const navigation = useNavigation();
  const { phraseLibrary } = useServices();
  const [isSaved, setIsSaved] = useState(false);
  const [saveErrorCode, setSaveErrorCode] = useState(null);

  // An effect runs after the render that turns the discard prompt off.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  async function saveDraft(draft) {
    setSaveErrorCode(null);
    const { errorCode } = await phraseLibrary.savePhrase(draft);
    setSaveErrorCode(errorCode);
    setIsSaved(errorCode === null);
  }

  return { isSaved, saveErrorCode, saveDraft };
}
